import type { Play } from "@lidlift/core/plays/schemas";
import { ROW_KEY } from "../prepare/prepare-batch";
import { CHUNK_SIZE, type Turn } from "../turn";
import { lockPlays, type HeldPlay } from "./held-plays";
import { likeness, LIKENESSES } from "./likeness";

function occasionOf({ gameId, playedOn }: Play): string {
	return `${gameId} ${playedOn}`;
}

interface Newcomer {
	play: Play;
	keys: string[];
}

interface Neighbour {
	id: string;
	/** The systems, such as "bgg", in which it already has an id. */
	systems: string[];
}

function systemsOf(keys: string[]): string[] {
	return keys
		.filter((key) => !key.startsWith(ROW_KEY))
		.flatMap((key) => key.split(":", 1));
}

/** The person's plays of the same games on the same days, which this job has not accounted for. */
function readNeighbours(
	{ db, viewer, jobId }: Turn,
	newcomers: Newcomer[],
): Promise<Neighbour[]> {
	const occasions = [
		...new Map(newcomers.map(({ play }) => [occasionOf(play), play])).values(),
	];
	return db.query<Neighbour>(
		`SELECT neighbour.*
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
		) neighbour`,
		{
			gameIds: occasions.map((play) => play.gameId),
			days: occasions.map((play) => play.playedOn),
			viewerId: viewer.id,
			jobId,
		},
	);
}

/**
 * For plays whose keys are new: the same play, where it came earlier from another source or by hand.
 * Each earlier play stands for one new play at most, and two ids in one system are two plays.
 */
export async function findTwins(
	turn: Turn,
	newcomers: Newcomer[],
): Promise<Map<Play, HeldPlay>> {
	const neighbours = (await readNeighbours(turn, newcomers)).filter(
		({ id }) => !turn.claimedPlayIds.has(id),
	);
	const held = await lockPlays(
		turn.db,
		neighbours.map(({ id }) => id),
	);
	const free = new Map<string, Map<HeldPlay, string[]>>();
	for (const { id, systems } of neighbours) {
		const play = held.get(id) as HeldPlay;
		free.set(
			occasionOf(play),
			(free.get(occasionOf(play)) ?? new Map()).set(play, systems),
		);
	}

	const twins = new Map<Play, HeldPlay>();
	for (const wanted of LIKENESSES) {
		for (const { play, keys } of newcomers) {
			const others = free.get(occasionOf(play));
			if (!others || twins.has(play)) continue;
			const own = systemsOf(keys);
			for (const [other, systems] of others) {
				if (
					systems.some((system) => own.includes(system)) ||
					likeness(play, other) !== wanted
				)
					continue;
				others.delete(other);
				twins.set(play, other);
				break;
			}
		}
	}
	return twins;
}
