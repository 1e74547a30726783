import { id } from "@lidlift/core/field-schemas";
import { playKey } from "@lidlift/core/imports/batch";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import type { StoredPlay } from "../../plays/repository";
import { CHUNK_SIZE, type ChunkScope, type JobScope } from "../chunk-scope";

const OWN_KEY = playKey("lidlift", "");

export interface KeyedPlay {
	key: string;
	playId: string;
	/** This job made the play, perhaps in an earlier attempt. */
	made: boolean;
}

/** Deleted plays count. */
export async function hasLoggedPlays(
	db: Database,
	profileId: string,
): Promise<boolean> {
	// With the order, the planner uses the history index instead of scanning for a first match.
	const rows = await db.query(
		"SELECT id FROM plays WHERE created_by = $profileId ORDER BY sort_day LIMIT 1",
		{ profileId },
	);
	return rows.length > 0;
}

/** The plays that the person's imports have filed under these keys. */
export async function readKeyedPlays(
	{ db, viewer, jobId }: JobScope,
	keys: string[],
): Promise<Map<string, KeyedPlay>> {
	const rows = await db.query<KeyedPlay>(
		`SELECT source_key AS key, play_id AS "playId", (made AND job_id = $jobId) IS TRUE AS made
		FROM imported_plays WHERE source_key = ANY ($keys::text[]) AND profile_id = $viewerId`,
		{ keys, jobId, viewerId: viewer.id },
	);
	return new Map(rows.map((row) => [row.key, row]));
}

export async function saveKeyedPlays(
	{ db, viewer, jobId }: JobScope,
	keyed: KeyedPlay[],
): Promise<void> {
	await db.query(
		`INSERT INTO imported_plays (profile_id, job_id, source_key, play_id, made)
		SELECT $viewerId, $jobId, * FROM json_to_recordset($keyed) AS given (key text, "playId" uuid, made boolean)`,
		{ viewerId: viewer.id, jobId, keyed: JSON.stringify(keyed) },
	);
}

/** For keys from our own exports: the very plays, where this account has, had or was tagged in them. */
export async function readOriginals(
	{ db, viewer }: ChunkScope,
	keys: string[],
): Promise<Map<string, { playId: string; isGone: boolean }>> {
	const ids = keys
		.filter((key) => key.startsWith(OWN_KEY))
		.flatMap((key) => id.safeParse(key.slice(OWN_KEY.length)).data ?? []);
	if (ids.length === 0) return new Map();
	const rows = await db.query<{ playId: string; isGone: boolean }>(
		`SELECT p.id AS "playId", p.deleted OR departure.play_id IS NOT NULL AS "isGone"
		FROM plays p LEFT JOIN play_departures departure ON departure.play_id = p.id AND departure.profile_id = $viewerId
		WHERE p.id = ANY ($ids::uuid[]) AND (
			p.created_by = $viewerId OR departure.play_id IS NOT NULL
			OR EXISTS (SELECT FROM play_participants WHERE play_id = p.id AND profile_id = $viewerId)
		)`,
		{ ids, viewerId: viewer.id },
	);
	return new Map(rows.map((row) => [OWN_KEY + row.playId, row]));
}

interface SameDayPlay {
	id: string;
	/** The systems, such as "bgg", in which it already has an id. */
	systems: string[];
}

/** The person's plays of the same games on the same days, which this job has not accounted for. */
export function readSameDayPlays(
	{ db, viewer, jobId }: ChunkScope,
	occasions: Pick<Play, "gameId" | "playedOn">[],
): Promise<SameDayPlay[]> {
	return db.query<SameDayPlay>(
		`SELECT same_day.*
		FROM unnest($gameIds::uuid[], $days::date[]) AS occasion (game_id, day), LATERAL (
			SELECT p.id, coalesce(filed.systems, '{}') AS systems
			FROM plays p, LATERAL (
				SELECT array_agg(split_part(source_key, ':', 1)) AS systems, bool_or(job_id = $jobId) AS by_this_job
				FROM imported_plays WHERE play_id = p.id
			) filed
			WHERE p.created_by = $viewerId AND p.game_id = occasion.game_id
				AND p.sort_day = coalesce(occasion.day, '0001-01-01')
				AND filed.by_this_job IS NOT TRUE AND (filed.systems IS NOT NULL OR NOT p.deleted)
			ORDER BY p.logged_at LIMIT ${CHUNK_SIZE}
		) same_day`,
		{
			gameIds: occasions.map((play) => play.gameId),
			days: occasions.map((play) => play.playedOn),
			viewerId: viewer.id,
			jobId,
		},
	);
}

/** Those of `keys` whose play was deleted, and has since been erased. */
export async function readErasedKeys(
	{ db, viewer }: ChunkScope,
	keys: string[],
): Promise<Set<string>> {
	const rows = await db.query<{ key: string }>(
		`SELECT source_key AS key FROM erased_play_keys WHERE profile_id = $viewerId AND source_key = ANY ($keys::text[])`,
		{ keys, viewerId: viewer.id },
	);
	return new Set(rows.map(({ key }) => key));
}

/** Maps each of `playIds` to the job that created the play. A play that was logged here has none. */
export async function readCreatingJobIds(
	{ db }: JobScope,
	playIds: string[],
): Promise<Map<string, string | null>> {
	if (playIds.length === 0) return new Map();
	const rows = await db.models.ImportedPlay.findAll({
		attributes: ["playId", "jobId"],
		where: { playId: playIds, made: true },
		transaction: db.transaction,
		raw: true,
	});
	return new Map(rows.map(({ playId, jobId }) => [playId, jobId]));
}

export async function listCreatedPlayIds(
	{ db }: JobScope,
	jobId: string,
): Promise<string[]> {
	const rows = await db.models.ImportedPlay.findAll({
		attributes: ["playId"],
		where: { jobId, made: true },
		transaction: db.transaction,
		raw: true,
	});
	return rows.map(({ playId }) => playId);
}

/** Stores `plays` as they were before the job first changed them. */
export async function saveUndoSnapshots(
	{ db, jobId }: JobScope,
	plays: StoredPlay[],
): Promise<void> {
	await db.models.FilledPlay.bulkCreate(
		plays.map((before) => ({ playId: before.id, jobId, before })),
		{ ignoreDuplicates: true, returning: false, transaction: db.transaction },
	);
}
