import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import { partQueries } from "./part-queries";
import { MONTH_DIGESTS } from "./read-months";

const PART_DIGESTS = Object.entries(partQueries)
	.map(([name, { digest }]) => `'${name}', (${digest})`)
	.join(", ");

export function readManifestJson(
	db: Database,
	viewer: Profile,
): Promise<string> {
	return selectJson(
		db.prepared,
		`json_build_object('parts', json_build_object(${PART_DIGESTS}), 'months', ${jsonRows(MONTH_DIGESTS)})`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
}
