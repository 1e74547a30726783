import { memoizeByIdentity } from "../memoize-by-identity";
import type { Play } from "../plays/schemas";
import type { ChallengeFields } from "./collection";
import { getGridRules, type ChallengeSource } from "./grid-rules";

export interface ChallengeRow {
	/** A game id, or a letter for the alphabet. */
	key: string;
	/** Oldest first, and at most `targetCount`. */
	plays: Play[];
	targetCount: number;
}

export interface ChallengeProgress {
	/** The most complete first. */
	rows: ChallengeRow[];
	/** The open rows that no game has filled yet. */
	emptyRowCount: number;
	/** The play that earned each point of progress, oldest first. Its length is the progress. */
	steps: Play[];
	targetCount: number;
	/** Whether another play of `gameId` would earn a point. */
	isAdvancedBy: (gameId: string) => boolean;
}

export function countRemainingPlays(row: ChallengeRow): number {
	return row.targetCount - row.plays.length;
}

function compareCompletion(a: ChallengeRow, b: ChallengeRow): number {
	return b.plays.length / b.targetCount - a.plays.length / a.targetCount;
}

function computeProgress(
	challenge: ChallengeFields,
	source: ChallengeSource,
): ChallengeProgress {
	const {
		fixedRows,
		openRowCount,
		openRowTarget,
		getRowKey,
		includesEarlierPlays,
	} = getGridRules(challenge, source);
	const chosenIds = new Set(challenge.gameIds);
	const firstDay = includesEarlierPlays ? "" : challenge.startsOn;
	const rowsByKey = new Map<string, ChallengeRow>();
	// At index n, the open rows with more than n plays, in the order in which they got there.
	const openRowsByLevel: ChallengeRow[][] = [];
	const steps: Play[] = [];

	function getRow(key: string): ChallengeRow {
		const targetCount = fixedRows.get(key) ?? openRowTarget;
		return rowsByKey.get(key) ?? { key, plays: [], targetCount };
	}

	// A play raises the sum of the best `openRowCount` rows only if fewer than that many rows are ahead of its row.
	function earnsPoint({ key, plays, targetCount }: ChallengeRow): boolean {
		const aheadCount = openRowsByLevel[plays.length]?.length ?? 0;
		return (
			plays.length < targetCount &&
			(fixedRows.has(key) || aheadCount < openRowCount)
		);
	}

	function countPlay(play: Play, gameId: string): void {
		const key = getRowKey(gameId);
		if (key === undefined) return;
		const row = getRow(key);
		if (countRemainingPlays(row) === 0 || row.plays.at(-1) === play) return;
		if (earnsPoint(row)) steps.push(play);
		if (!fixedRows.has(key))
			(openRowsByLevel[row.plays.length] ??= []).push(row);
		row.plays.push(play);
		rowsByKey.set(key, row);
	}

	for (const play of [...source.plays].reverse()) {
		const playedOn = play.playedOn ?? "";
		if (playedOn < firstDay || playedOn > challenge.endsOn) continue;
		countPlay(play, play.gameId);
		for (const expansionId of play.expansionIds)
			if (chosenIds.has(expansionId)) countPlay(play, expansionId);
	}

	const rankedOpenRows = new Set([...openRowsByLevel].reverse().flat());
	const openRows = [...rankedOpenRows].slice(0, openRowCount);
	return {
		rows: [...[...fixedRows.keys()].map(getRow), ...openRows].sort(
			compareCompletion,
		),
		emptyRowCount: openRowCount - openRows.length,
		steps,
		targetCount: [...fixedRows.values()].reduce(
			(sum, targetCount) => sum + targetCount,
			openRowCount * openRowTarget,
		),
		isAdvancedBy(gameId) {
			const key = getRowKey(gameId);
			return key !== undefined && earnsPoint(getRow(key));
		},
	};
}

const getProgressCache = memoizeByIdentity((source: ChallengeSource) =>
	memoizeByIdentity((challenge: ChallengeFields) =>
		computeProgress(challenge, source),
	),
);

export function getChallengeProgress(
	challenge: ChallengeFields,
	source: ChallengeSource,
): ChallengeProgress {
	return getProgressCache(source)(challenge);
}
