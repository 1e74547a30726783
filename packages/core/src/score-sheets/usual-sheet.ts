import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { isOverruled } from "../plays/derive-result";
import { isDecidedByScore } from "../plays/results";
import { createRoundCategories, isRoundSheet } from "../plays/round-sheet";
import type { Play, PlayRule } from "../plays/schemas";
import { PLAIN_SCORE, scoreIn } from "../plays/scores";
import type { findReadySheet, ReadySheet } from "./find-ready-sheet";

export type ScoreSheet = Pick<Play, "rule" | "categories">;

/** Passed in, because the app loads the ready sheets on demand. */
export type FindReadySheet = typeof findReadySheet;

/** The rows of the play's sheet, without a last `PLAIN_SCORE` category that only holds directly entered totals. */
export function getSheetCategories({
	categories,
	participants,
}: Play): string[] {
	if (categories.length === 0) return [PLAIN_SCORE];
	const endsWithTotals =
		categories.length > 1 &&
		categories.at(-1) === PLAIN_SCORE &&
		participants.every(
			({ categoryScores }) =>
				scoreIn(categoryScores, PLAIN_SCORE) === null ||
				Object.keys(categoryScores).length === 1,
		);
	return endsWithTotals ? categories.slice(0, -1) : categories;
}

export function isPlainSheet(categories: readonly string[]): boolean {
	return categories.every((name, row) => row === 0 && name === PLAIN_SCORE);
}

export function isCategorySheet(categories: readonly string[]): boolean {
	return !isPlainSheet(categories) && !isRoundSheet(categories);
}

/** "highest" is also the default of imports and 1.0 plays, so it counts only if it decided the play. */
function getConfirmedRule(play: Play): PlayRule | undefined {
	const isConfirmed =
		play.rule !== "highest" ||
		(isDecidedByScore(play.rule, play.participants) &&
			!play.nobodyWon &&
			!isOverruled(play) &&
			play.participants.some(({ isWinner }) => !isWinner));
	return isConfirmed ? play.rule : undefined;
}

function getReadyCategories(readySheet: ReadySheet | undefined): string[] {
	if (readySheet?.rounds) return createRoundCategories(1);
	return readySheet?.categories.length ? readySheet.categories : [PLAIN_SCORE];
}

/** The sheet for a new play: the user's last one, else that of a friend who tagged them, else the game's ready sheet. */
export function getUsualSheet(
	{ account, plays, games }: Pick<Library, "account" | "plays" | "games">,
	game: Game,
	expansions: readonly Game[],
	findReady?: FindReadySheet,
): ScoreSheet {
	const gamePlays = plays.filter(({ gameId }) => gameId === game.id);
	const ownPlays = gamePlays.filter(
		({ createdBy }) => createdBy === account.profile.id,
	);
	const history = ownPlays.length > 0 ? ownPlays : gamePlays;
	const readySheet = findReady?.(game, expansions);
	const rule =
		(history[0] && getConfirmedRule(history[0])) ??
		readySheet?.rule ??
		"highest";

	// Entering only totals does not change the sheet.
	const template = history.find(
		(play) => play.hasCustomCategories || !isPlainSheet(play.categories),
	);
	const templateExpansions = template?.expansionIds.flatMap(
		(id) => games.get(id) ?? [],
	);
	const oldExpansionRows =
		findReady?.(game, templateExpansions)?.expansionCategories ?? [];
	const rememberedRows =
		template &&
		getSheetCategories(template).filter(
			(name) => !oldExpansionRows.includes(name),
		);
	const rows = rememberedRows?.length
		? rememberedRows
		: getReadyCategories(readySheet);

	if (isRoundSheet(rows))
		return {
			rule,
			categories: createRoundCategories(readySheet?.rounds?.count ?? 1),
		};
	const expansionRows = isPlainSheet(rows)
		? []
		: (readySheet?.expansionCategories ?? []);
	return { rule, categories: [...new Set([...rows, ...expansionRows])] };
}
