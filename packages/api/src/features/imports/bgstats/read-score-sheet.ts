import { limits } from "@lidlift/core/limits";
import { parseScore } from "@lidlift/core/plays/parse-score";
import {
	createRoundCategories,
	getRoundCategory,
} from "@lidlift/core/plays/round-sheet";
import { sumScores } from "@lidlift/core/plays/scores";
import type { BgStatsPlay } from "./export-shape";

type Column = Map<string, number>;

interface ScoreSheet {
	categories: string[];
	/** For each participant. Without a column, the participant keeps its plain score. */
	columns: (Column | undefined)[];
	isWhole: boolean;
}

function numberIn(text: string): number | null {
	const parsed = parseScore(text);
	return parsed.kind === "score" ? parsed.value : null;
}

function readColumns({
	groups,
	rounds,
}: NonNullable<BgStatsPlay["scoresheet"]>): [string[], Map<string, Column>] {
	const all = [...groups, ...rounds].slice(0, limits.categoriesPerPlay);
	const categories = new Set<string>();
	const columns = new Map<string, Column>();
	for (const group of all) {
		const repeats = all.filter(
			({ templateId }) => templateId === group.templateId,
		);
		const round = String(repeats.indexOf(group) + 1);
		const isNumbered = repeats.length === 1 || group.label.includes("{");
		const heading = isNumbered
			? group.label.replace(/\{\w+\}/g, round)
			: `${group.label || "Round"} ${round}`;
		for (const row of group.rows.filter(
			({ type }) => type !== "ignoredForTotal",
		)) {
			const label = row.label
				.replace(/\{row\}/g, String(row.repetition))
				.replace(/\{\w+\}/g, round);
			const parts = all.length > 1 ? [heading, label] : [label];
			const category =
				parts
					.map((part) => part.trim())
					.filter(Boolean)
					.join(": ") || "Points";
			for (const [columnId, text] of Object.entries(row.scores)) {
				const score = numberIn(text);
				if (score === null) continue;
				const column =
					columns.get(columnId.toLowerCase()) ?? new Map<string, number>();
				column.set(
					category,
					sumScores([
						column.get(category) ?? 0,
						row.negative ? -Math.abs(score) : score,
					]),
				);
				columns.set(columnId.toLowerCase(), column);
				categories.add(category);
			}
		}
	}
	return [[...categories], columns];
}

/** Scores such as "70+74+64" are by round if every player's has one term for each of the play's rounds. */
function readRoundSums({ rounds, playerScores }: BgStatsPlay): ScoreSheet {
	const termLists = playerScores.map(({ score }) =>
		score.split("+").map(numberIn),
	);
	const isByRound =
		rounds > 1 &&
		rounds <= limits.categoriesPerPlay &&
		termLists.length > 0 &&
		termLists.every(
			(terms) => terms.length === rounds && !terms.includes(null),
		);
	if (!isByRound) return { categories: [], columns: [], isWhole: true };
	return {
		categories: createRoundCategories(rounds),
		columns: termLists.map(
			(terms) =>
				new Map(
					terms.map((term, index) => [getRoundCategory(index), term as number]),
				),
		),
		isWhole: true,
	};
}

/**
 * A sheet's columns are headed by ids that only some exports repeat on the participants. Elsewhere a column
 * belongs to the one participant whose score it adds up to. A column that would change a score is not used.
 */
export function readScoreSheet(
	play: BgStatsPlay,
	playerUuid: (refId: string) => string | undefined,
): ScoreSheet {
	const { scoresheet, playerScores } = play;
	if (!scoresheet) return readRoundSums(play);
	const [categories, byId] = readColumns(scoresheet);
	if (
		categories.length >= limits.categoriesPerPlay ||
		playerScores.length > limits.playersPerPlay
	)
		return { categories: [], columns: [], isWhole: false };

	const totalOf = (column: Column) => sumScores([...column.values()]);
	const columns = playerScores.map((participant) => {
		const score = numberIn(participant.score);
		const named = byId.get(
			(
				participant.metaData?.scoreUuid ||
				playerUuid(participant.playerRefId) ||
				""
			).toLowerCase(),
		);
		if (named)
			return !participant.score || totalOf(named) === score ? named : undefined;
		const fitting = [...byId.values()].filter(
			(column) => totalOf(column) === score,
		);
		return fitting.length === 1 ? fitting[0] : undefined;
	});
	return {
		categories: categories.filter((category) =>
			columns.some((column) => column?.has(category)),
		),
		columns,
		isWhole: [...byId.values()].every((column) => columns.includes(column)),
	};
}
