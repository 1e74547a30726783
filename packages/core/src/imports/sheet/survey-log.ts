import { guestKey } from "../../guests/guest-index";
import { takeLazily } from "../../iterables";
import { MAX_LISTED_PEOPLE } from "../mapping-schemas";
import type { NamedParticipant, PlayRows } from "./participants";
import { NumberSurvey } from "./player-numbers";
import type { RowReader } from "./row-reader";
import {
	findBestScorers,
	hasLost,
	isDecidedByScores,
	readStatedResult,
} from "./settle-result";

const MAX_SURVEYED_PLAYS = 3_000;

/** What the first plays of a log show about all of it. */
export interface LogSurvey {
	/** By play count descending. */
	playerNames: string[];
	/** Winner cells that matched no participant of their play. */
	unmatchedWinners: string[];
	numbers: NumberSurvey;
	/** True if the rows that were grouped as one play are all marked as lost, or all ranked below first. */
	hasGroupWithoutWinner: boolean;
	/** By game name: stated wins with the highest score, minus those with the lowest. */
	highestWinsBalances: Map<string, number>;
	/** By game name, a play in which only the scores show who won. */
	scoreOnlyPlays: Map<string, PlayRows>;
	/** By game name, a play whose result is a bare "Won" or "Lost". */
	verdictOnlyPlays: Map<string, PlayRows>;
}

function countHighestWin(participants: NamedParticipant[]): number {
	const [winner, ...otherWinners] = participants.filter(
		({ isWinner, rank }) => isWinner || rank === 1,
	);
	if (!winner?.score || otherWinners.length > 0) return 0;
	const winsUnder = (rule: "highest" | "lowest"): number =>
		Number(findBestScorers(participants, rule).includes(winner));
	return winsUnder("highest") - winsUnder("lowest");
}

export function surveyLog(
	reader: RowReader,
	plays: Iterable<PlayRows>,
): LogSurvey {
	const players = new Map<string, { name: string; count: number }>();
	const unmatchedWinners = new Set<string>();
	const numbers = new NumberSurvey();
	const highestWinsBalances = new Map<string, number>();
	const scoreOnlyPlays = new Map<string, PlayRows>();
	const verdictOnlyPlays = new Map<string, PlayRows>();
	let hasGroupWithoutWinner = false;
	for (const play of takeLazily(plays, MAX_SURVEYED_PLAYS)) {
		const { participants } = play;
		const gameName = reader.getGameName(play.rows[0]);
		const stated = readStatedResult(play, () => false);
		for (const cell of stated.unreadCells) unmatchedWinners.add(cell);
		for (const { name } of participants) {
			const player = players.get(guestKey(name)) ?? { name, count: 0 };
			player.count += 1;
			players.set(guestKey(name), player);
		}
		numbers.addPlay(participants);
		hasGroupWithoutWinner ||=
			play.rows.length > 1 && participants.every(hasLost);
		highestWinsBalances.set(
			gameName,
			(highestWinsBalances.get(gameName) ?? 0) + countHighestWin(participants),
		);
		if (isDecidedByScores(participants, stated))
			scoreOnlyPlays.set(gameName, play);
		if (stated.verdict === "won" || stated.verdict === "lost")
			verdictOnlyPlays.set(gameName, play);
	}
	const playerNames = [...players.values()]
		.sort((a, b) => b.count - a.count)
		.slice(0, MAX_LISTED_PEOPLE)
		.map(({ name }) => name);
	return {
		playerNames,
		unmatchedWinners: [...unmatchedWinners],
		numbers,
		hasGroupWithoutWinner,
		highestWinsBalances,
		scoreOnlyPlays,
		verdictOnlyPlays,
	};
}
