import { uniqBy } from "es-toolkit";
import type { Play } from "@lidlift/core/plays/schemas";
import { lockPlays, type StoredPlay } from "../../plays/repository";
import type { ChunkScope } from "../chunk-scope";
import { ROW_KEY } from "../prepare/prepare-batch";
import { likeness, LIKENESSES } from "./likeness";
import { readSameDayPlays } from "./repository";

function getGameDayKey({ gameId, playedOn }: Play): string {
	return `${gameId} ${playedOn}`;
}

interface Newcomer {
	play: Play;
	keys: string[];
}

function systemsOf(keys: string[]): string[] {
	return keys
		.filter((key) => !key.startsWith(ROW_KEY))
		.flatMap((key) => key.split(":", 1));
}

/**
 * For plays whose keys are new: the same play, where it came earlier from another source or by hand.
 * Each earlier play stands for one new play at most, and two ids in one system are two plays.
 */
export async function findTwins(
	scope: ChunkScope,
	newcomers: Newcomer[],
): Promise<{ twins: Map<Play, StoredPlay>; sameDayPlays: StoredPlay[] }> {
	const occasions = uniqBy(
		newcomers.map(({ play }) => play),
		getGameDayKey,
	);
	const sameDayPlays = (await readSameDayPlays(scope, occasions)).filter(
		({ id }) => !scope.claimedPlayIds.has(id),
	);
	const held = await lockPlays(
		scope.db,
		sameDayPlays.map(({ id }) => id),
	);
	const free = new Map<string, Map<StoredPlay, string[]>>();
	for (const { id, systems } of sameDayPlays) {
		const play = held.get(id) as StoredPlay;
		free.set(
			getGameDayKey(play),
			(free.get(getGameDayKey(play)) ?? new Map()).set(play, systems),
		);
	}

	const twins = new Map<Play, StoredPlay>();
	for (const wanted of LIKENESSES) {
		for (const { play, keys } of newcomers) {
			const others = free.get(getGameDayKey(play));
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
				scope.claimedPlayIds.add(other.id);
				break;
			}
		}
	}
	return { twins, sameDayPlays: [...held.values()] };
}
