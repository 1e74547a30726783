import type { Day } from "../days";
import { sittingId } from "../plays/rounds";
import type { Play } from "../plays/schemas";

export type HistoryRow =
	| { kind: "day"; day: Day | null }
	| { kind: "play"; play: Play }
	/** Heads the rounds that follow it. `play` is the latest of them. */
	| { kind: "sitting"; play: Play; rounds: number }
	| { kind: "round"; play: Play; isLast: boolean; hasOtherLogger: boolean };

/**
 * Flattens `plays`, which must be newest first, into rows grouped by day and sitting.
 * Stops after the day in which the result reaches `minRowCount`.
 */
export function buildHistoryRows(
	plays: readonly Play[],
	minRowCount = Infinity,
): HistoryRow[] {
	const rows: HistoryRow[] = [];
	const sittings = new Map<string, [Play, ...Play[]]>();
	for (const [index, play] of plays.entries()) {
		const sitting = sittings.get(sittingId(play));
		if (sitting) sitting.push(play);
		else sittings.set(sittingId(play), [play]);
		if (plays[index + 1]?.playedOn === play.playedOn) continue;

		rows.push({ kind: "day", day: play.playedOn });
		for (const rounds of sittings.values()) addSitting(rows, rounds);
		sittings.clear();
		if (rows.length >= minRowCount) break;
	}
	return rows;
}

function addSitting(rows: HistoryRow[], rounds: [Play, ...Play[]]): void {
	const [latest] = rounds;
	if (rounds.length === 1) {
		rows.push({ kind: "play", play: latest });
		return;
	}
	rows.push({ kind: "sitting", play: latest, rounds: rounds.length });
	for (const play of [...rounds].reverse())
		rows.push({
			kind: "round",
			play,
			isLast: play === latest,
			hasOtherLogger: play.createdBy !== latest.createdBy,
		});
}
