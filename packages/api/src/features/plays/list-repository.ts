import { Readable } from "node:stream";
import { z } from "zod";
import { day, id, instant } from "@lidlift/core/field-schemas";
import { invalid } from "@lidlift/core/http/api-error";
import { limits } from "@lidlift/core/limits";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { isoTime, jsonRows, selectJson } from "../../sql/json";
import { ENVELOPE_BYTES, MAX_RESPONSE_BYTES } from "../../sql/page-repository";
import { selectCurrentGameId } from "../games/redirect-repository";
import { publicProfileJson, visiblePlays } from "../visibility/repository";
import { NEWEST_FIRST, NO_DAY, NON_GAME_COLUMNS } from "./repository";

interface PlayPage {
	/** Play ids, newest first, in batches of at most BATCH_SIZE. Each is a PostgreSQL array literal, which is sent back unparsed. */
	idBatches: string[];
	nextCursor: string | null;
}

/** The plays that one query reads. It bounds heap growth and event loop delay. */
const BATCH_SIZE = 125;
/** A page of typical plays fits in a response. The batches that were read beyond a full response are wasted. */
const BATCHES_PER_PAGE = 16;
const LIST_CONCURRENCY = 4;
/** Formatting a batch takes longer than reading it, so further batches would only wait in memory. */
const EXPORT_CONCURRENCY = 2;

// Scores repeat the category names for each participant. A play counts as several in its batch if that could make it large.
const BATCH_WEIGHT = `1 + (octet_length(p.categories::text) * ${limits.playersPerPlay} + coalesce(octet_length(p.notes), 0))
	/ ${Math.round(MAX_RESPONSE_BYTES / BATCH_SIZE)}`;

const cursorParts = z.tuple([day.or(z.literal(NO_DAY)), instant, id]);

const CURSOR = `concat_ws('_', to_char(sort_day, 'YYYY-MM-DD'), ${isoTime("logged_at")}, id)`;

/** Core's `redirectPlay` for tagged plays. A link rewrites only the viewer's own. */
const CURRENT_GAME_COLUMNS = `
	CASE WHEN p.created_by = $viewerId THEN p.game_id ELSE ${selectCurrentGameId("p.game_id")} END AS "gameId",
	CASE WHEN p.created_by = $viewerId OR p.expansion_ids = '{}' THEN p.expansion_ids ELSE ARRAY(
		SELECT ${selectCurrentGameId("expansion.id")} AS current_id
		FROM unnest(p.expansion_ids) WITH ORDINALITY AS expansion (id, expansion_index)
		GROUP BY current_id ORDER BY min(expansion_index)
	) END AS "expansionIds"`;

// A lookup for each id. With `id = ANY`, the planner also scans the index of all the viewer's plays for every batch.
const BATCH_JSON = jsonRows(`
	SELECT ${NON_GAME_COLUMNS}, ${CURRENT_GAME_COLUMNS}, p.is_overruled AS "isOverruled",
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
	const batches = await db.prepared.query<{ ids: string; cursor: string }>(
		`SELECT ids::text, (SELECT ${CURSOR} FROM plays WHERE id = ids[cardinality(ids)]) AS cursor
		FROM (
			SELECT row_index / ${BATCH_SIZE} AS batch_index, array_agg(id ORDER BY row_index) AS ids
			FROM (
				SELECT p.id, sum(${BATCH_WEIGHT}) OVER (${NEWEST_FIRST}) - 1 AS row_index
				FROM (${visiblePlays(`${afterCursor} ${pageLimit}`)}) p ${pageLimit}
			) page GROUP BY batch_index
		) batch ORDER BY batch_index`,
		{ viewerId, ...(cursor && parseCursor(cursor)) },
	);
	const hasNextPage = batches.length > BATCHES_PER_PAGE;
	return {
		idBatches: batches.slice(0, BATCHES_PER_PAGE).map(({ ids }) => ids),
		nextCursor: hasNextPage
			? (batches[BATCHES_PER_PAGE - 1]?.cursor ?? null)
			: null,
	};
}

/**
 * Each batch's JSON array after `convert`, in order. PostgreSQL builds the next batches while the caller consumes one.
 * They are converted before they wait, because V8 keeps a large string that survives one scavenge until a full collection.
 */
function readBatches<Batch>(
	db: Database,
	viewerId: string,
	{ idBatches }: PlayPage,
	concurrency: number,
	convert: (json: string) => Batch,
): AsyncIterable<Batch> {
	return Readable.from(idBatches).map(
		(ids: string) =>
			selectJson(db.prepared, BATCH_JSON, { viewerId, ids }).then(convert),
		{ concurrency },
	);
}

/** The longest prefix of a JSON array that fits in `maxBytes`, or else its first `minCount` elements. */
function truncateJsonArray(
	json: Buffer,
	maxBytes: number,
	minCount: number,
): Buffer {
	let byteCount = 0;
	const elements = (JSON.parse(json.toString()) as unknown[]).filter(
		(element, index) => {
			byteCount += Buffer.byteLength(JSON.stringify(element)) + 1;
			return index < minCount || byteCount <= maxBytes;
		},
	);
	return Buffer.from(JSON.stringify(elements));
}

function getCursorAfter(elements: Buffer): string {
	const { playedOn, loggedAt, id } = (JSON.parse(`[${elements}]`) as Play[]).at(
		-1,
	) as Play;
	return [playedOn ?? NO_DAY, loggedAt, id].join("_");
}

/** The chunks of the JSON document `{plays, nextCursor}`. It ends before `page` does if it reaches the response limit. */
export async function* streamPlayPageJson(
	db: Database,
	viewerId: string,
	page: PlayPage,
): AsyncGenerator<string | Buffer> {
	yield '{"plays":[';
	let { nextCursor } = page;
	let remainingBytes = MAX_RESPONSE_BYTES - ENVELOPE_BYTES;
	let lastElements: Buffer | undefined;
	const batches = readBatches(db, viewerId, page, LIST_CONCURRENCY, (json) =>
		Buffer.from(json),
	);
	for await (const json of batches) {
		const isFull = json.length > remainingBytes;
		const batch = isFull
			? truncateJsonArray(json, remainingBytes, lastElements ? 0 : 1)
			: json;
		const elements = batch.subarray(1, -1);
		// A batch is also empty when its plays were deleted after `page` was read.
		if (elements.length > 0) {
			// The separator replaces the batch's "[", which saves copying the batch.
			yield lastElements ? batch.fill(",", 0, 1).subarray(0, -1) : elements;
			lastElements = elements;
		}
		if (isFull && lastElements) {
			nextCursor = getCursorAfter(lastElements);
			break;
		}
		remainingBytes -= json.length;
	}
	yield `],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** All of the viewer's own and tagged plays, newest first, with only a few batches in memory. */
export async function* readPlayBatches(
	db: Database,
	viewerId: string,
): AsyncGenerator<Play[]> {
	let cursor: string | null = null;
	do {
		const page = await findPlayPage(db, viewerId, cursor);
		yield* readBatches<Play[]>(
			db,
			viewerId,
			page,
			EXPORT_CONCURRENCY,
			JSON.parse,
		);
		cursor = page.nextCursor;
	} while (cursor);
}
