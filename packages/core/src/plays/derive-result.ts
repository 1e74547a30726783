import {
	hasWon,
	isDecidedByScore,
	outscores,
	proposeWinners,
	type Result,
} from "./results";
import type { Participant } from "./schemas";
import { sidesOf, type ScoredParticipant } from "./sides";

export const RESULT_SOURCES = [
	"scores",
	"tieBreak",
	"manual",
	"everyone",
	"nobody",
] as const;

/** How a play's winners are determined. */
export interface ResultChoice {
	source: (typeof RESULT_SOURCES)[number];
	/** For "tieBreak" and "manual": one participant of each winning side. */
	winnerIds: string[];
}

export const BY_SCORES: ResultChoice = { source: "scores", winnerIds: [] };

/** Classifies the stored winners against the scores. It is computed, so that it also holds for imported and 1.0 plays. */
export function getResultChoice(play: Result): ResultChoice {
	const { rule, participants } = play;
	if (play.nobodyWon) return { source: "nobody", winnerIds: [] };
	const winners = participants.filter(({ isWinner }) => isWinner);
	const leaderIds = play.unfinished ? [] : proposeWinners(rule, participants);
	const areLeaders = winners.every(({ id }) => leaderIds.includes(id));
	if (areLeaders && winners.length === leaderIds.length) return BY_SCORES;
	if (rule === "cooperative" && winners.length === participants.length)
		return { source: "everyone", winnerIds: [] };
	return {
		source: areLeaders && winners.length > 0 ? "tieBreak" : "manual",
		winnerIds: sidesOf(winners).flatMap(({ seats }) => seats[0]?.id ?? []),
	};
}

/** True if a winner does not have the best total. */
export function isOverruled(play: Result): boolean {
	const { source, winnerIds } = getResultChoice(play);
	return (
		source === "manual" &&
		winnerIds.length > 0 &&
		!play.unfinished &&
		isDecidedByScore(play.rule, play.participants) &&
		sidesOf(play.participants).length > 1
	);
}

/** True if only some of the sides with the best total won. */
export function isTieBroken(play: Result): boolean {
	return getResultChoice(play).source === "tieBreak";
}

/**
 * Adapts `choice` to changed participants or teams. A win stays with its team, or moves with all of its players
 * into a new side. It lapses if they are split up, removed or absorbed by an opponent.
 */
export function transferChoice(
	choice: ResultChoice,
	before: readonly ScoredParticipant[],
	after: readonly ScoredParticipant[],
): ResultChoice {
	if (choice.winnerIds.length === 0) return choice;
	const oldSides = sidesOf(before);
	const newSides = sidesOf(after);
	const winnerIds = oldSides
		.filter(({ seats }) => includesAny(seats, choice.winnerIds))
		.flatMap((oldSide) => {
			const sameSide = newSides.find(({ key }) => key === oldSide.key);
			if (sameSide) return sameSide;
			const memberIds = oldSide.seats.map(({ id }) => id);
			const successors = newSides.filter(({ seats }) =>
				includesAny(seats, memberIds),
			);
			const isOpponent = oldSides.some(({ key }) => key === successors[0]?.key);
			return successors.length === 1 && !isOpponent ? successors : [];
		})
		.flatMap(({ seats }) => seats[0]?.id ?? []);
	return winnerIds.length > 0 ? { ...choice, winnerIds } : BY_SCORES;
}

function includesAny(
	seats: readonly ScoredParticipant[],
	ids: string[],
): boolean {
	return seats.some(({ id }) => ids.includes(id));
}

function listWinnerIds(
	{ rule, unfinished, participants }: Result,
	{ source, winnerIds }: ResultChoice,
): string[] {
	if (source === "nobody") return [];
	if (source === "everyone") return participants.map(({ id }) => id);
	const leaderIds = unfinished ? [] : proposeWinners(rule, participants);
	const chosenIds = sidesOf(participants)
		.filter(({ seats }) => includesAny(seats, winnerIds))
		.flatMap(({ seats }) => seats.map(({ id }) => id));
	const wereWinnersRemoved = winnerIds.length > 0 && chosenIds.length === 0;
	if (source === "scores" || wereWinnersRemoved) return leaderIds;
	const hasTieLapsed =
		source === "tieBreak" && chosenIds.some((id) => !leaderIds.includes(id));
	return hasTieLapsed ? leaderIds : chosenIds;
}

/** Returns `play` with `nobodyWon` and each `isWinner` set from `choice`. Teammates get the same result. */
export function deriveResult<Play extends Result>(
	play: Play,
	choice: ResultChoice,
): Play {
	const winnerIds = listWinnerIds(play, choice);
	return {
		...play,
		nobodyWon: choice.source === "nobody",
		participants: play.participants.map((participant) => ({
			...participant,
			isWinner: winnerIds.includes(participant.id),
		})),
	};
}

/** Returns the participants, without their entered ranks if those contradict the winners or the totals. */
export function dropStaleRanks({ rule, participants }: Result): Participant[] {
	const sides = sidesOf(participants).filter(({ rank }) => rank !== null);
	const usesScores = isDecidedByScore(rule, participants);
	const isStale = sides.some((side) =>
		sides.some((other) => {
			const isAhead =
				!hasWon(other) &&
				(hasWon(side) || (usesScores && outscores(side, other, rule)));
			return isAhead && Number(side.rank) >= Number(other.rank);
		}),
	);
	return isStale
		? participants.map((participant) => ({ ...participant, rank: null }))
		: participants;
}
