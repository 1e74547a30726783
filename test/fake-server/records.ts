import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import { getOwnerId } from "@lidlift/core/collections/records";
import type { Caller } from "./handle";

/** The viewer's undeleted records. */
export function listRecords(
	{ world, viewer }: Caller,
	collection: Collection,
): RecordFields[] {
	return [...world.personal.of(getOwnerId(collection, viewer)).values()].map(
		({ value }) => value,
	);
}
