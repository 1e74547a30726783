import { parseDecimal } from "../../csv/number-cells";
import type { NumberMeaning } from "../mapping-schemas";
import type { NamedParticipant } from "./participants";

const MIN_CERTAIN_SHARE = 0.8;
const MIN_POSSIBLE_SHARE = 0.25;
const MIN_CERTAIN_PLAY_COUNT = 3;
/** A play can have players whom the log does not track, so a rank can exceed its participant count. */
const MAX_UNTRACKED_RANK = 8;

function getNumbers(participants: NamedParticipant[]): number[] {
	return participants.flatMap(({ score }) =>
		score ? Number(score) || (parseDecimal(score) ?? []) : [],
	);
}

/** True for 1, 2, 3, and with ties for 1, 1, 3, for 1, 2, 2 and for 1.5, 1.5, 3. */
function isRanking(numbers: number[]): boolean {
	const sorted = [...numbers].sort((a, b) => a - b);
	const [first = 0] = sorted;
	return (
		sorted.length > 1 &&
		Math.floor(first) === 1 &&
		sorted.every((number) => number <= sorted.length)
	);
}

function couldBeRanks(numbers: number[]): boolean {
	const maxRank = Math.max(numbers.length, MAX_UNTRACKED_RANK);
	return numbers.every((number) => number >= 0 && number <= maxRank);
}

/** Whether the ranks agree with the stated winners, or else with the scores in either direction. Undefined without evidence. */
function checkRanks(participants: NamedParticipant[]): boolean | undefined {
	const sorted = participants
		.filter(({ rank }) => typeof rank === "number")
		.sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0));
	if (sorted.some(({ isWinner }) => isWinner))
		return sorted[0]?.isWinner === true;
	const scores = getNumbers(sorted);
	if (scores.length < 3) return undefined;
	const steps = scores.map(
		(score, index) => score - (scores[index - 1] ?? score),
	);
	return steps.every((step) => step <= 0) || steps.every((step) => step >= 0);
}

/** Collects evidence on whether the numbers that were read as scores are scores, ranks or win marks. */
export class NumberSurvey {
	private playCount = 0;
	private rankingCount = 0;
	private smallNumberCount = 0;
	private winMarkCount = 0;
	private undecidedCount = 0;
	private rankedPlayCount = 0;
	private zeroBasedCount = 0;
	private zeroScoreCount = 0;
	private readonly participantCounts = new Set<number>();
	/** Plays whose ranks contradict their result, minus those whose ranks agree. */
	private contradictionBalance = 0;

	addPlay(participants: NamedParticipant[]): void {
		const ranks = participants.flatMap(({ rank }) => rank ?? []);
		if (ranks.length > 1) {
			this.rankedPlayCount += 1;
			if (ranks.includes(0)) this.zeroBasedCount += 1;
			const isConsistent = checkRanks(participants);
			if (isConsistent !== undefined)
				this.contradictionBalance += isConsistent ? -1 : 1;
		}
		const numbers = getNumbers(participants);
		if (ranks.length > 0 || numbers.length < 2) return;
		const winnerNumbers = getNumbers(
			participants.filter(({ isWinner }) => isWinner),
		);
		this.playCount += 1;
		this.participantCounts.add(participants.length);
		if (numbers.length > 2 && numbers.includes(0) && !couldBeRanks(numbers))
			this.zeroScoreCount += 1;
		if (winnerNumbers.length === 0) this.undecidedCount += 1;
		if (!couldBeRanks(numbers) || winnerNumbers.some((number) => number !== 1))
			return;
		if (numbers.includes(1)) this.smallNumberCount += 1;
		if (isRanking(numbers.filter(Boolean))) this.rankingCount += 1;
		if (numbers.every((number) => number === 0 || number === 1))
			this.winMarkCount += 1;
	}

	/** True if a "Position" or "Rank" column mostly contradicts the results, and so holds the order of play. */
	get isTurnOrder(): boolean {
		return this.contradictionBalance >= MIN_CERTAIN_PLAY_COUNT;
	}

	/** True if no cell is ever blank and most plays have a score of 0, which may then stand for an absence. */
	get isZeroFilled(): boolean {
		return (
			this.participantCounts.size === 1 &&
			this.zeroScoreCount >=
				Math.max(this.playCount / 2, MIN_CERTAIN_PLAY_COUNT)
		);
	}

	/** True if the log's ranks start at 0. */
	get isZeroBased(): boolean {
		return this.zeroBasedCount > this.rankedPlayCount * MIN_CERTAIN_SHARE;
	}

	/** `guess` is null if the user must choose between `candidates`. A heading that says "score" is never overruled without asking. */
	guessMeaning(hasScoreHeading: boolean): {
		guess: NumberMeaning | null;
		candidates: NumberMeaning[];
	} {
		const { playCount } = this;
		const isWinMarks = this.winMarkCount === playCount;
		const share = isWinMarks ? 1 : this.rankingCount / playCount;
		const isPossible =
			share >= MIN_POSSIBLE_SHARE ||
			this.smallNumberCount >= playCount * MIN_CERTAIN_SHARE;
		const isCertain =
			share >= MIN_CERTAIN_SHARE &&
			(playCount >= MIN_CERTAIN_PLAY_COUNT || this.undecidedCount === 0);
		const isDoubtful = hasScoreHeading
			? isCertain && !isWinMarks && this.undecidedCount > 0
			: isPossible;
		if (playCount === 0 || !isDoubtful)
			return { guess: "scores", candidates: [] };
		const alternative = isWinMarks ? "wins" : "ranks";
		return {
			guess: isCertain && !hasScoreHeading ? alternative : null,
			candidates: [alternative, "scores"],
		};
	}
}

/** Moves the participants' numbers from `score` to the field that `meaning` names. A play with larger numbers keeps its scores. */
export function applyNumberMeaning(
	participants: NamedParticipant[],
	meaning: NumberMeaning | null,
): void {
	if (
		meaning === null ||
		meaning === "scores" ||
		!couldBeRanks(getNumbers(participants))
	)
		return;
	for (const participant of participants) {
		const [number] = getNumbers([participant]);
		if (number === undefined) continue;
		participant.score = null;
		if (meaning === "wins") participant.isWinner = number > 0;
		else participant.rank = Math.floor(number);
	}
}
