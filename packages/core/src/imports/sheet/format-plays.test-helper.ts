import type { SourceParticipant } from "../batch";
import { readWholeSheet } from "./read-sheet.test-helper";

const IMPORTER = { displayName: "Ines", handle: "meeple" };

export function readLog(
	lines: string[],
	choices = {},
): ReturnType<typeof readWholeSheet> {
	return readWholeSheet(lines.join("\n"), choices, IMPORTER);
}

/** Adds a date and a game to each of `lines`, of which the first is the header. */
export function createLog(
	[header, ...rows]: string[],
	game = "Azul",
): string[] {
	return [
		`Date,Game,${header}`,
		...rows.map((row) => `2024-03-25,${game},${row}`),
	];
}

function formatParticipant({
	name,
	rank,
	role,
	score,
	isWinner,
}: SourceParticipant): string {
	const parts = [name || "?", rank && `#${rank}`, role && `(${role})`, score];
	return parts.filter(Boolean).join(" ") + (isWinner ? "*" : "");
}

/** Each play as "Ines #1 (role) 52*, Omar", where an asterisk marks a winner. */
export function formatPlays(
	lines: string[],
	choices = {},
): string[] | undefined {
	return readLog(lines, choices).batch.plays?.map(({ participants }) =>
		participants.map(formatParticipant).join(", "),
	);
}
