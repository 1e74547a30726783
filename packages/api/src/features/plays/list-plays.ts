import { Readable } from "node:stream";
import { z } from "zod";
import { day, id, instant } from "@lidlift/core/field-schemas";
import { invalid } from "@lidlift/core/http/api-error";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { isoTime, jsonRows, selectJson } from "../../sql/json";
import { publicProfileJson, visiblePlays } from "../visibility/repository";
import { NEWEST_FIRST, NO_DAY, PLAY_COLUMNS } from "./repository";

interface PlayPage {
	/** Play ids, newest first, in batches of BATCH_SIZE. */
	idBatches: string[][];
	nextCursor: string | null;
}

/** The plays that one query reads. It bounds heap growth and event loop delay. */
const BATCH_SIZE = 100;
const BATCHES_PER_PAGE = 50;
const CONCURRENT_BATCH_COUNT = 3;

const cursorParts = z.tuple([day.or(z.literal(NO_DAY)), instant, id]);

const CURSOR = `concat_ws('_', to_char(sort_day, 'YYYY-MM-DD'), ${isoTime("logged_at")}, id)`;

// A lookup for each id. With `id = ANY`, the planner also scans the index of all the viewer's plays for every batch.
const BATCH_JSON = jsonRows(`
	SELECT ${PLAY_COLUMNS},
		CASE WHEN p.created_by <> $viewerId THEN ${publicProfileJson("p.created_by")} END AS "taggedBy"
	FROM unnest($ids::uuid[]) WITH ORDINALITY AS batch (play_id, play_index),
		LATERAL (${visiblePlays("AND p.id = batch.play_id")}) p
	ORDER BY play_index`);

function parseCursor(cursor: string): Record<string, string> {
	const parts = cursorParts.safeParse(cursor.split("_"));
	if (!parts.success) throw invalid("That cursor is not valid");
	const [sortDay, loggedAt, playId] = parts.data;
	return { sortDay, loggedAt, playId };
}

export async function findPlayPage(
	db: Database,
	viewerId: string,
	cursor?: string | null,
): Promise<PlayPage> {
	const afterCursor = cursor
		? "AND (p.sort_day, p.logged_at, p.id) < ($sortDay, $loggedAt, $playId)"
		: "";
	// One extra play forms an extra batch, which indicates that another page follows.
	const pageLimit = `${NEWEST_FIRST} LIMIT ${BATCH_SIZE * BATCHES_PER_PAGE + 1}`;
	const batches = await db.query<{ ids: string[]; cursor: string }>(
		`SELECT to_json(ids) AS ids, (SELECT ${CURSOR} FROM plays WHERE id = ids[cardinality(ids)]) AS cursor
		FROM (
			SELECT row_index / ${BATCH_SIZE} AS batch_index, array_agg(id ORDER BY row_index) AS ids
			FROM (
				SELECT p.id, row_number() OVER (${NEWEST_FIRST}) - 1 AS row_index
				FROM (${visiblePlays(`${afterCursor} ${pageLimit}`)}) p ${pageLimit}
			) page GROUP BY batch_index
		) batch ORDER BY batch_index`,
		{ viewerId, ...(cursor && parseCursor(cursor)) },
	);
	const hasNextPage = batches.length > BATCHES_PER_PAGE;
	return {
		idBatches: batches.slice(0, BATCHES_PER_PAGE).map(({ ids }) => ids),
		nextCursor: hasNextPage ? (batches.at(-2)?.cursor ?? null) : null,
	};
}

/** One JSON array for each batch, in order. PostgreSQL builds the next batches while the caller consumes one. */
function readJsonBatches(
	db: Database,
	viewerId: string,
	{ idBatches }: PlayPage,
): AsyncIterable<string> {
	return Readable.from(idBatches).map(
		(ids: string[]) => selectJson(db.prepared, BATCH_JSON, { viewerId, ids }),
		{ concurrency: CONCURRENT_BATCH_COUNT },
	);
}

/** The chunks of the JSON document `{plays, nextCursor}`. */
export async function* streamPlayPageJson(
	db: Database,
	viewerId: string,
	page: PlayPage,
): AsyncGenerator<string> {
	yield `{"nextCursor":${JSON.stringify(page.nextCursor)},"plays":[`;
	let separator = "";
	for await (const json of readJsonBatches(db, viewerId, page)) {
		const elements = json.slice(1, -1);
		// A batch is empty when its plays were deleted after `page` was read.
		if (!elements) continue;
		yield separator + elements;
		separator = ",";
	}
	yield "]}";
}

/** All of the viewer's own and tagged plays, newest first, with only a few batches in memory. */
export async function* readPlayBatches(
	db: Database,
	viewerId: string,
): AsyncGenerator<Play[]> {
	let cursor: string | null = null;
	do {
		const page = await findPlayPage(db, viewerId, cursor);
		for await (const json of readJsonBatches(db, viewerId, page))
			yield JSON.parse(json) as Play[];
		cursor = page.nextCursor;
	} while (cursor);
}
