import { invalid } from "@lidlift/core/refusal";
import { day, id, instant } from "@lidlift/core/shapes/fields";
import type { Play } from "@lidlift/core/shapes/play";
import type { PublicProfile } from "@lidlift/core/shapes/profile";
import type { Database } from "@lidlift/db/database";
import { z } from "zod";
import { isoTime, jsonRows, selectJson } from "../../sql/json";
import { publicProfileJson } from "../friends/public-profile";
import {
	NEWEST_FIRST,
	NO_DAY,
	PLAY_COLUMNS,
	visiblePlays,
} from "./visible-plays";

interface Page {
	plays: (Play & { taggedBy: PublicProfile | null })[];
	nextCursor: string | null;
}

const PAGE_SIZE = 1000;
/** For pages that the server parses: their size bounds its heap growth and event loop delay. */
const PARSED_PAGE_SIZE = 400;

const cursorParts = z.tuple([day.or(z.literal(NO_DAY)), instant, id]);

const TAGGED_BY = publicProfileJson("nullif(p.created_by, $viewerId)");

function readCursor(cursor: string): Record<string, string> {
	const parts = cursorParts.safeParse(cursor.split("_"));
	if (!parts.success) throw invalid("That cursor is not valid");
	const [sortDay, loggedAt, playId] = parts.data;
	return { sortDay, loggedAt, playId };
}

export function listPlaysJson(
	db: Database,
	viewerId: string,
	cursor?: string,
	pageSize = PAGE_SIZE,
): Promise<string> {
	const after = cursor
		? "AND (p.sort_day, p.logged_at, p.id) < ($sortDay, $loggedAt, $playId)"
		: "";
	// One play more than a page tells whether another page follows.
	const reach = `${NEWEST_FIRST} LIMIT ${pageSize + 1}`;
	return selectJson(
		db,
		`WITH page AS (SELECT * FROM (${visiblePlays(`${after} ${reach}`)}) p ${reach})
		SELECT json_build_object(
			'plays', ${jsonRows(`SELECT ${PLAY_COLUMNS}, ${TAGGED_BY} AS "taggedBy" FROM page p ${NEWEST_FIRST} LIMIT ${pageSize}`)},
			'nextCursor', (
				SELECT concat_ws('_', to_char(p.sort_day, 'YYYY-MM-DD'), ${isoTime("p.logged_at")}, p.id) FROM page p
				WHERE (SELECT count(*) FROM page) > ${pageSize} ${NEWEST_FIRST} OFFSET ${pageSize - 1} LIMIT 1
			)
		)`,
		{ viewerId, ...(cursor && readCursor(cursor)) },
	);
}

/** A person's own and tagged plays, newest first, without holding them all at once. */
export async function* readPlayPages(
	db: Database,
	viewerId: string,
): AsyncGenerator<Page["plays"]> {
	let cursor: string | undefined;
	do {
		const page = JSON.parse(
			await listPlaysJson(db, viewerId, cursor, PARSED_PAGE_SIZE),
		) as Page;
		yield page.plays;
		cursor = page.nextCursor ?? undefined;
	} while (cursor);
}
