import type { Game } from "@lidlift/core/games/schemas";
import {
	getRoundCategory,
	isRoundSheet,
} from "@lidlift/core/plays/round-sheet";
import { formatScore, PLAIN_SCORE } from "@lidlift/core/plays/scores";
import {
	isCategorySheet,
	isPlainSheet,
	type ScoreSheet,
} from "@lidlift/core/score-sheets/usual-sheet";
import { hasScores, TOTAL_ROW, type Cell } from "./cells";
import type { PlayStep, PlayValues } from "./play-values";
import { updateParticipant } from "./player-steps";
import { readParticipants } from "./read-play";
import { chooseRule } from "./result-steps";

type SheetValues = Pick<PlayValues, "categories" | "seats">;

function appendRow(
	{ categories, seats }: SheetValues,
	name: string,
): SheetValues {
	return {
		categories: [...categories, name],
		seats: seats.map((seat) => ({ ...seat, scores: [...seat.scores, ""] })),
	};
}

function filterRows(
	{ categories, seats }: SheetValues,
	isKept: (row: number) => boolean,
): SheetValues {
	const filter = (texts: string[]) => texts.filter((_, row) => isKept(row));
	return {
		categories: filter(categories),
		seats: seats.map((seat) => ({ ...seat, scores: filter(seat.scores) })),
	};
}

const PENALTY_SUFFIX = "(−)";

/** In a penalty row, a number without a sign is negative, and so is each one that is added to it. */
function addPenaltySign(typed: string, category = ""): string {
	if (!category.endsWith(PENALTY_SUFFIX) || typed.startsWith("+")) return typed;
	return typed.replace(/(^|\+\s*)(?=[1-9])/g, "−");
}

/** Typing in the row after the last one adds a round. */
export function typeScore({ seatId, row }: Cell, typed: string): PlayStep {
	if (row === TOTAL_ROW)
		return updateParticipant(seatId, { typedTotal: typed });
	return (values) => {
		const isNewRound = row === values.categories.length;
		const { categories, seats } = isNewRound
			? appendRow(values, getRoundCategory(row))
			: values;
		return {
			...(isNewRound && { categories }),
			seats: seats.map((seat) => {
				if (seat.id !== seatId) return seat;
				const scores = seat.scores.map((text, index) =>
					index === row ? addPenaltySign(typed, categories[row]) : text,
				);
				return { ...seat, scores };
			}),
		};
	};
}

/** The first category takes the place of a plain score that nobody has filled in. */
export function addCategory(name: string): PlayStep {
	return (values) => ({
		hasCustomCategories: true,
		...(isPlainSheet(values.categories) && !values.seats.some(hasScores)
			? { categories: [name] }
			: appendRow(values, name)),
	});
}

export function renameCategory(row: number, name: string): PlayStep {
	return ({ categories }) => ({
		hasCustomCategories: true,
		categories: categories.map((was, at) => (at === row ? name : was)),
	});
}

/** The last category turns back into the plain score, and keeps its figures. */
export function removeCategory(row: number): PlayStep {
	return (values) =>
		values.categories.length === 1
			? replaceSheet([PLAIN_SCORE])(values)
			: {
					hasCustomCategories: true,
					...filterRows(values, (index) => index !== row),
				};
}

/** Replaces all rows. Each player keeps their total: in the first round or the plain score, or else as a typed total. */
export function replaceSheet(categories: string[]): PlayStep {
	return (values) => {
		const totals = readParticipants(values).map(({ total }) =>
			total === null ? "" : formatScore(total),
		);
		const usesFirstRow = isPlainSheet(categories) || isRoundSheet(categories);
		return {
			categories,
			hasCustomCategories: true,
			seats: values.seats.map((seat, index) => {
				const total = totals[index] ?? "";
				return {
					...seat,
					scores: categories.map((_, row) =>
						usesFirstRow && row === 0 ? total : "",
					),
					typedTotal: usesFirstRow ? "" : total,
				};
			}),
		};
	};
}

/** Also adds the rows of the new expansions to a category sheet, and removes the unused rows of the old ones. */
export function setExpansions(
	expansions: Game[],
	getExpansionRows: (expansions: Game[]) => string[],
): PlayStep {
	return (values) => {
		if (!isCategorySheet(values.categories)) return { expansions };
		const oldRows = getExpansionRows(values.expansions);
		const newRows = getExpansionRows(expansions);
		const sheet = filterRows(values, (row) => {
			const name = values.categories[row] ?? "";
			const isObsolete =
				row > 0 && oldRows.includes(name) && !newRows.includes(name);
			return !isObsolete || values.seats.some(({ scores }) => scores[row]);
		});
		const addedRows = newRows.filter(
			(name) => !oldRows.includes(name) && !sheet.categories.includes(name),
		);
		return { expansions, ...addedRows.reduce(appendRow, sheet) };
	};
}

/** Sets the rule and rows of a form that has no scores. */
export function applySheet({ rule, categories }: ScoreSheet): PlayStep {
	const scores = categories.map(() => "");
	return (values) => ({
		categories,
		hasCustomCategories: false,
		seats: values.seats.map((participant) => ({ ...participant, scores })),
		...chooseRule(rule)(values),
	});
}

/** Brings the game's own score sheet along, unless scores have been typed into this one. */
export function chooseGame(game: Game, sheet: ScoreSheet): PlayStep {
	return (values) => {
		if (game.id === values.game.id) return {};
		if (values.seats.some(hasScores)) return { game, expansions: [] };
		return { game, expansions: [], ...applySheet(sheet)(values) };
	};
}
