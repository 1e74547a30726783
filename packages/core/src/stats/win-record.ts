import { outcomeFor } from "../plays/results";
import type { Play } from "../plays/schemas";

export interface WinRecord {
	wins: number;
	losses: number;
}

export function winRecord(
	plays: readonly Play[],
	profileId: string,
): WinRecord {
	const record = { wins: 0, losses: 0 };
	for (const play of plays) {
		const outcome = outcomeFor(play, profileId);
		if (outcome) record[outcome === "win" ? "wins" : "losses"]++;
	}
	return record;
}

/** A dash while no play has a result: that is not 0%. */
export function describeWinRate({ wins, losses }: WinRecord): string {
	return wins + losses === 0
		? "–"
		: `${Math.round((100 * wins) / (wins + losses))}%`;
}
