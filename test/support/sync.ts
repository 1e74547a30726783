import type { RecordSets, SetName } from "@lidlift/core/sync/record-sets";
import { syncRoutes } from "@lidlift/core/sync/routes";
import type { ApiClient } from "@lidlift/sync/api-client";

/** The records of a set that fits in one page. */
export async function readSet<Name extends SetName>(
	person: ApiClient,
	name: Name,
) {
	const { records } = await person.call(syncRoutes.getChanges, {
		params: { name },
		body: {},
	});
	return records.map(([, data]) => data) as NonNullable<RecordSets[Name]>;
}
