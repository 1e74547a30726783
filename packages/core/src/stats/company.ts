import { playerKey, type Player } from "../plays/seats";
import type { Play } from "../shapes/play";

export interface Companion {
	key: string;
	player: Player;
	playCount: number;
}

/** Everyone else who sat in these plays, the most frequent first. */
export function companyIn(
	plays: readonly Play[],
	profileId: string,
): Companion[] {
	const company = new Map<string, Companion>();
	for (const play of plays) {
		for (const player of play.participants) {
			const key = playerKey(player);
			if (key === null || key === profileId) continue;
			const companion = company.get(key);
			if (companion) companion.playCount++;
			else company.set(key, { key, player, playCount: 1 });
		}
	}
	return [...company.values()].sort((a, b) => b.playCount - a.playCount);
}
