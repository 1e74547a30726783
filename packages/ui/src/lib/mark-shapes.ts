import { colors, type Scheme } from "./colors";

export const MARK_SIDE = 3;

/** Two overlapping squares: a lid lifted off its box, and what two shelves share. */
export function markSquares(
	scheme: Scheme,
): { x: number; y: number; side: number; fill: string }[] {
	return [
		{ x: 0, y: 1, side: 2, fill: colors.dark.primary },
		{ x: 1, y: 0, side: 2, fill: colors.dark.friend },
		{ x: 1, y: 1, side: 1, fill: colors[scheme].text },
	];
}
