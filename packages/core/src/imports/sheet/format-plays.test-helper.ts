import { readWholeSheet } from "./read-sheet.test-helper";

const IMPORTER = { displayName: "Ines", handle: "meeple" };
export const readLog = (lines: string[], choices = {}) =>
	readWholeSheet(lines.join("\n"), choices, IMPORTER);

/** Adds a date and a game to each of `lines`, of which the first is the header. */
export const createLog = ([header, ...rows]: string[], game = "Azul") => [
	`Date,Game,${header}`,
	...rows.map((row) => `2024-03-25,${game},${row}`),
];

/** Each play as "Ines #1 (role) 52*, Omar", where an asterisk marks a winner. */
export const formatPlays = (lines: string[], choices = {}) =>
	readLog(lines, choices).batch.plays?.map(({ participants }) =>
		participants
			.map(
				({ name, rank, role, score, isWinner }) =>
					[name || "?", rank && `#${rank}`, role && `(${role})`, score]
						.filter(Boolean)
						.join(" ") + (isWinner ? "*" : ""),
			)
			.join(", "),
	);
