import { isRoundSheet } from "@lidlift/core/plays/round-sheet";
import type { Play } from "@lidlift/core/plays/schemas";
import { ROLE_SEPARATOR } from "../../bgg/read-role-and-position";

function repeatsField(line: string, play: Play): boolean {
	const { variant, tags, categories, participants } = play;
	return (
		line === `Board: ${variant}` ||
		line === `Tags: ${tags.join(", ")}` ||
		(isRoundSheet(categories) && line === `Rounds: ${categories.length}`) ||
		participants
			.flatMap(({ role }) =>
				role ? [role, ...role.split(ROLE_SEPARATOR, 1)] : [],
			)
			.some((role) => line.endsWith(`: ${role}`))
	);
}

/**
 * True if the notes of `play` are those of `source`, plus lines that repeat its fields.
 * 1.0 wrote a BG Stats play's board, rounds, tags and roles as such lines.
 */
export function hasRedundantNotes(play: Play, source: Play): boolean {
	if (play.notes === null || play.notes === source.notes) return false;
	const sourceLines = new Set(source.notes?.split("\n"));
	const remainingLines = play.notes
		.split("\n")
		.filter(
			(line) => sourceLines.has(line) || !repeatsField(line.trim(), play),
		);
	return remainingLines.join("\n") === (source.notes ?? "");
}
