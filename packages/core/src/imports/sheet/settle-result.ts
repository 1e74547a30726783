import { parseScoreCell } from "../../csv/score-cells";
import { limits } from "../../limits";
import { proposeWinners } from "../../plays/results";
import type { PlayRule } from "../../plays/schemas";
import type { SourcePlay } from "../batch";
import {
	hasDifferentResults,
	matchWinners,
	parseWinnerNames,
} from "./match-winners";
import {
	findParticipant,
	markWinners,
	upsertParticipant,
	type NamedParticipant,
	type PlayDraft,
} from "./participants";
import { parseVerdict, type Verdict } from "./verdicts";

type Result = Pick<SourcePlay, "rule" | "nobodyWon" | "unfinished">;

export interface StatedResult {
	/** Applies to the whole play, or to the importer. */
	verdict: Verdict | null;
	/** Cells that name neither a participant nor a verdict. */
	unreadCells: string[];
}

/** Marks the winners whom `results` name. A winner who is no participant is added only if `isKnownPerson`. */
export function readStatedResult(
	{ participants, results }: PlayDraft,
	isKnownPerson: (name: string) => boolean,
): StatedResult {
	const stated: StatedResult = { verdict: null, unreadCells: [] };
	for (const cell of new Set(results)) {
		const isSide =
			findParticipant(participants, cell) ||
			participants.some(({ team }) => team === cell);
		const verdict = isSide ? null : parseVerdict(cell);
		stated.verdict ??= verdict;
		if (verdict && verdict !== "tie") continue;
		let winners = matchWinners(participants, cell);
		if (winners.length === 0) {
			const players = parseWinnerNames(cell);
			if (
				!hasDifferentResults(players) &&
				players.every(({ name }) => isKnownPerson(name))
			)
				winners = players.map((player) =>
					upsertParticipant(participants, player),
				);
		}
		markWinners(winners);
		if (winners.length === 0 && !verdict) stated.unreadCells.push(cell);
	}
	return stated;
}

export function findBestScorers(
	participants: NamedParticipant[],
	rule: PlayRule,
): NamedParticipant[] {
	if (participants.length > limits.playersPerPlay) return [];
	const totals = participants.map(({ score, team }, index) => ({
		id: `${index}`,
		team: team || null,
		total: parseScoreCell(score ?? ""),
	}));
	// An unreadable number, such as "about 60", may be the best score.
	const hasUnreadScore = participants.some(
		({ score }, index) =>
			totals[index]?.total === null && /\d/.test(score ?? ""),
	);
	if (hasUnreadScore) return [];
	// One score among several players says nothing about the others.
	if (totals.filter(({ total }) => total !== null).length < 2) return [];
	const winnerIds = proposeWinners(rule, totals);
	return participants.filter((_, index) => winnerIds.includes(`${index}`));
}

export function hasLost({ isWinner, rank }: NamedParticipant): boolean {
	return !isWinner && (isWinner === false || (rank ?? 0) > 1);
}

/** False if `rule` doesn't say what scores mean. Logs keep scores of games without points too, such as Phase 10's penalties. */
export function isScoringRule(rule: PlayRule | undefined): boolean {
	return rule !== undefined && rule !== "noPoints";
}

/** True if nothing but the scores can show who won. */
export function isDecidedByScores(
	participants: NamedParticipant[],
	{ verdict, unreadCells }: StatedResult,
): boolean {
	return (
		verdict === null &&
		unreadCells.length === 0 &&
		participants.filter(({ score }) => score).length > 1 &&
		// Zeros all round fill a row whose scores were not kept.
		participants.some(({ score }) => score && parseScoreCell(score) !== 0) &&
		!participants.some(({ isWinner, rank }) => isWinner || rank) &&
		!participants.every(({ isWinner }) => isWinner === false)
	);
}

/** A team that is named by one of its players wins together, unless the log says that another of them lost. */
function markTeammates(participants: NamedParticipant[]): void {
	const winningTeams = participants
		.filter(({ isWinner, team }) => isWinner && team)
		.map(({ team }) => team);
	markWinners(
		participants.filter(
			(participant) =>
				winningTeams.includes(participant.team) && !hasLost(participant),
		),
	);
}

function settleTogether(
	participants: NamedParticipant[],
	hasWon: boolean,
	rule: PlayRule,
): Result {
	if (hasWon) markWinners(participants);
	return { rule, nobodyWon: !hasWon };
}

/** A bare "Won" or "Lost" in a competitive game is the importer's own result. */
function settleOwnVerdict(
	participants: NamedParticipant[],
	hasWon: boolean,
	rule: PlayRule,
): Result {
	const me = participants.find(({ who }) => who === "me");
	const isMySide = (participant: NamedParticipant): boolean =>
		participant === me || (Boolean(me?.team) && participant.team === me?.team);
	const others = participants.filter((participant) => !isMySide(participant));
	const isOneOpposingSide =
		new Set(others.map((other) => other.team || other)).size === 1;
	if (me && hasWon) markWinners(participants.filter(isMySide));
	else if (me && isOneOpposingSide) markWinners(others);
	else
		markWinners(
			findBestScorers(participants, rule).filter(
				(participant) => !isMySide(participant),
			),
		);
	return {
		rule,
		nobodyWon: Boolean(me) && !participants.some(({ isWinner }) => isWinner),
	};
}

/** Marks the winners from the first of: names, ranks, a verdict, the scores. `gameRule` is undefined for an unknown game. */
export function settleResult(
	participants: NamedParticipant[],
	stated: StatedResult,
	gameRule: PlayRule | undefined,
): Result {
	const { verdict } = stated;
	const hasScores = participants.some(({ score }) => score);
	const competitiveRule =
		gameRule === "lowest" || (gameRule === "noPoints" && !hasScores)
			? gameRule
			: "highest";
	const rule = gameRule === "cooperative" ? gameRule : competitiveRule;
	if (verdict === "unfinished") return { rule, unfinished: true };

	if (!participants.some(({ isWinner }) => isWinner))
		markWinners(participants.filter(({ rank }) => rank === 1));
	markTeammates(participants);
	if (participants.some(({ isWinner }) => isWinner))
		// With a traitor, a cooperative game has winners and losers.
		return {
			rule: participants.every(({ isWinner }) => isWinner)
				? rule
				: competitiveRule,
		};

	if (verdict === "allWon" || verdict === "allLost")
		return settleTogether(
			participants,
			verdict === "allWon",
			gameRule ? rule : "cooperative",
		);
	if (verdict === "won" || verdict === "lost")
		return (rule === "cooperative" ? settleTogether : settleOwnVerdict)(
			participants,
			verdict === "won",
			rule,
		);
	if (verdict === "tie") {
		const contenders = participants.filter(
			(participant) => !hasLost(participant),
		);
		const bestScorers = findBestScorers(contenders, competitiveRule);
		markWinners(bestScorers.length > 1 ? bestScorers : contenders);
		return { rule: competitiveRule };
	}
	const unbeaten = participants.filter(({ isWinner }) => isWinner !== false);
	// "Lost" on one of two players names the winner.
	if (
		participants.length === 2 &&
		unbeaten.length === 1 &&
		rule !== "cooperative"
	)
		markWinners(unbeaten);
	else if (isDecidedByScores(participants, stated))
		markWinners(findBestScorers(participants, rule));
	return {
		rule,
		nobodyWon:
			stated.unreadCells.length === 0 &&
			participants.length > 0 &&
			participants.every(hasLost),
	};
}
