import { parseWhole } from "../../../csv/number-cells";
import type { CsvRow } from "../../../csv/read-table";
import { limits } from "../../../limits";
import type { NamedParticipant, PlayDraft } from "../participants";
import { isPersonField } from "../person-headings";
import type { RowReader } from "../row-reader";
import { assignValues } from "./assign-values";

const SIDE_COLUMNS = [
	{ column: "winnerScore", field: "score", isWinner: true },
	{ column: "winnerRole", field: "role", isWinner: true },
	{ column: "loserScore", field: "score", isWinner: false },
	{ column: "loserRole", field: "role", isWinner: false },
] as const;

/** True if no column lists the players who lost. */
export function namesOnlyWinners({ mapping }: RowReader): boolean {
	return !mapping.columns.some(
		(field) =>
			field === "player" || field === "opponent" || isPersonField(field),
	);
}

/** For a log that names only winners: adds anonymous players up to the row's player count, or the implied loser. */
export function addUnnamedPlayers(
	reader: RowReader,
	row: CsvRow,
	participants: NamedParticipant[],
	isCooperative: boolean,
): void {
	const hasEveryoneWon =
		participants.length > 0 && participants.every(({ isWinner }) => isWinner);
	const impliesLoser =
		!isCooperative &&
		hasEveryoneWon &&
		(reader.has("loserScore") || reader.has("loserRole"));
	const playerCount =
		parseWhole(reader.text(row, "players")) ?? (impliesLoser ? 2 : 0);
	while (participants.length < Math.min(playerCount, limits.playersPerPlay))
		participants.push({
			who: "anonymous",
			name: "",
			isWinner: isCooperative && hasEveryoneWon,
		});
}

/** Columns such as "Winning score" and "Losing character". Call it once the winners are marked. */
export function addWinnerAndLoser(
	reader: RowReader,
	row: CsvRow,
	{ participants, unassigned }: PlayDraft,
): void {
	const winners = participants.filter(({ isWinner }) => isWinner);
	const hasWinner = winners.length > 0;
	// In a tie of two, the columns are those of the first and the second player.
	const isTie =
		winners.length === 2 &&
		participants.length === 2 &&
		reader.text(row, "winnerScore") === reader.text(row, "loserScore") &&
		reader.text(row, "loserScore") !== "";
	const firstSide = isTie ? winners.slice(0, 1) : winners;
	for (const { column, field, isWinner } of SIDE_COLUMNS) {
		const cell = reader.text(row, column);
		if (!cell) continue;
		const side = participants.filter(
			(participant) => firstSide.includes(participant) === isWinner,
		);
		if (!hasWinner || !assignValues(side, field, cell, { isOneSide: isWinner }))
			unassigned.push({ field, cell });
	}
}
