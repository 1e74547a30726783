import type { Game, GameFacts } from "./schemas";
import { PLAYER_RANGE_FIELDS, type ShelfDetails } from "./shelf-details";

interface DetailsEdit {
	/** Every value of the form. */
	facts: GameFacts;
	changes: Partial<GameFacts>;
	originalGame: Game;
	details: Partial<ShelfDetails> | undefined;
	/** Whether the user may change the game itself. */
	isGameEditable: boolean;
}

/**
 * Splits a form's changes between a manual game and the shelf's details.
 * A value that equals the catalog's is stored as null, so that it follows the catalog again.
 */
export function planDetailsEdit({
	facts,
	changes,
	originalGame,
	details,
	isGameEditable,
}: DetailsEdit): {
	gameChange: Partial<GameFacts>;
	detailsChange: Partial<ShelfDetails>;
} {
	const gameChange: Record<string, unknown> = {};
	const detailsChange: Record<string, unknown> = {};
	for (const changedField of Object.keys(changes) as (keyof GameFacts)[]) {
		const fields = PLAYER_RANGE_FIELDS.some((field) => field === changedField)
			? PLAYER_RANGE_FIELDS
			: [changedField];
		const isOriginal = fields.every(
			(field) =>
				JSON.stringify(facts[field]) === JSON.stringify(originalGame[field]),
		);
		for (const field of fields) {
			if (!isGameEditable) {
				detailsChange[field] = isOriginal ? null : facts[field];
				continue;
			}
			const isOverridden = Boolean(details?.[field]);
			if (isOverridden) detailsChange[field] = null;
			if (isOverridden || field === changedField)
				gameChange[field] = facts[field];
		}
	}
	return { gameChange, detailsChange };
}
