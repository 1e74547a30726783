import { PLAIN_SCORE, scoreIn } from "@lidlift/core/plays/scores";
import type { EnteredPlay } from "./read-play";

/** The plain score is left out, because a total is never one category's score. */
function listMissingRows(play: EnteredPlay, other: EnteredPlay): string[] {
	return play.categories.filter(
		(name) => name !== PLAIN_SCORE && !other.categories.includes(name),
	);
}

/** Rows have no ids. A new row is a renamed one if it kept one of its scores or, without scores, its index. */
export function findRenamedCategories(
	before: EnteredPlay,
	after: EnteredPlay,
): { from: string; to: string }[] {
	const newScores = new Map(
		after.participants.map(({ id, categoryScores }) => [id, categoryScores]),
	);
	function isSameRow(from: string, to: string): boolean {
		const scorers = before.participants.filter(
			({ categoryScores }) => scoreIn(categoryScores, from) !== null,
		);
		if (scorers.length === 0)
			return before.categories.indexOf(from) === after.categories.indexOf(to);
		return scorers.some(
			({ id, categoryScores }) =>
				scoreIn(categoryScores, from) === scoreIn(newScores.get(id) ?? {}, to),
		);
	}

	const addedRows = new Set(listMissingRows(after, before));
	return listMissingRows(before, after).flatMap((from) => {
		const to = [...addedRows].find((name) => isSameRow(from, name));
		if (to === undefined) return [];
		addedRows.delete(to);
		return { from, to };
	});
}
