import { id } from "@lidlift/core/field-schemas";
import { playKey } from "@lidlift/core/imports/batch";
import type { Turn } from "../turn";

const OWN_KEY = playKey("lidlift", "");

export interface KeyedPlay {
	key: string;
	playId: string;
	/** This job made the play, perhaps in an earlier attempt. */
	made: boolean;
}

/** The plays that the person's imports have filed under these keys. */
export async function readKeyedPlays(
	{ db, viewer, jobId }: Turn,
	keys: string[],
): Promise<Map<string, KeyedPlay>> {
	const rows = await db.query<KeyedPlay>(
		`SELECT source_key AS key, play_id AS "playId", made AND job_id IS NOT DISTINCT FROM $jobId AS made
		FROM imported_plays WHERE source_key = ANY ($keys::text[]) AND profile_id = $viewerId`,
		{ keys, viewerId: viewer.id, jobId },
	);
	return new Map(rows.map((row) => [row.key, row]));
}

export async function saveKeyedPlays(
	{ db, viewer, jobId }: Turn,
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
	{ db, viewer }: Turn,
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

/** Sets aside the plays that rows further down already stand for, so that no new row above is taken for one of them. */
export async function claimKeyedPlays(
	turn: Turn,
	keys: string[],
): Promise<void> {
	for (const { playId } of (await readKeyedPlays(turn, keys)).values())
		turn.claimedPlayIds.add(playId);
}
