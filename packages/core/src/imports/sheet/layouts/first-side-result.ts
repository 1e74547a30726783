import { parseDecimal } from "../../../csv/number-cells";
import { markWinners, type PlayDraft } from "../participants";
import type { RowReader } from "../row-reader";

export const SIDE_RESULT = /^(-?1|0|0[.,]5)([.,]?0)?$/;

/** True if several columns name players, and a single column gives the result as 1, 0.5, 0 or -1. */
export function hasSideResults(reader: RowReader): boolean {
	return (
		reader.indexesOf("player").length > 1 &&
		reader.indexesOf("winner").length === 1 &&
		reader.getSampleValues("winner").every((value) => SIDE_RESULT.test(value))
	);
}

/** In a play of two sides, reads a numeric result as the first side's. Returns false if `draft` is no such play. */
export function applyFirstSideResult(
	reader: RowReader,
	draft: PlayDraft,
): boolean {
	const { participants } = draft;
	const sides = [...new Set(participants.map((one) => one.team || one))];
	const result = parseDecimal(draft.results[0]);
	if (result === null || sides.length !== 2) return false;
	const tieValue = reader.getSampleValues("winner").includes("-1") ? 0 : 0.5;
	const winningSide = sides[result > tieValue ? 0 : 1];
	markWinners(
		participants.filter(
			(one) => result === tieValue || (one.team || one) === winningSide,
		),
	);
	draft.results = [];
	return true;
}
