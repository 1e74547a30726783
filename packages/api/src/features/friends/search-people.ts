import {
	handlePrefix,
	PEOPLE_PER_SEARCH,
} from "@lidlift/core/friends/friendships";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { PUBLIC_COLUMNS } from "../visibility/repository";

export async function searchPeople(
	db: Database,
	typed: string,
): Promise<PublicProfile[]> {
	const prefix = handlePrefix(typed);
	if (!prefix) return [];
	return db.query<PublicProfile>(
		`SELECT ${PUBLIC_COLUMNS} FROM profiles WHERE starts_with(handle COLLATE "C", $prefix)
		ORDER BY handle COLLATE "C" LIMIT ${PEOPLE_PER_SEARCH}`,
		{ prefix },
	);
}
