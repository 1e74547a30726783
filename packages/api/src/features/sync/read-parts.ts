import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { PartName, Parts } from "@lidlift/core/sync/schemas";
import type { Database } from "@lidlift/db/database";
import { selectJson } from "../../sql/json";
import { partQueries } from "./part-queries";

/** One statement sees one moment, so each digest is that of the data beside it. */
export function readPartsJson(
	db: Database,
	viewer: Profile,
	names: readonly PartName[],
): Promise<string> {
	const parts = names.map((name) => {
		const { digest, data } = partQueries[name];
		return `'${name}', json_build_object('digest', (${digest}), 'data', (${data}))`;
	});
	return selectJson(db, `json_build_object(${parts.join(", ")})`, {
		viewerId: viewer.id,
		shelfId: getShelfId(viewer),
	});
}

export async function readParts<Name extends PartName>(
	db: Database,
	viewer: Profile,
	names: readonly Name[],
): Promise<Pick<Parts, Name>> {
	return JSON.parse(await readPartsJson(db, viewer, names)) as Pick<
		Parts,
		Name
	>;
}
