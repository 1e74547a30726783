import { zip } from "es-toolkit";
import { startsWithGivenName } from "../given-names";
import { parsePlayers } from "../parse-players";
import type { NamedParticipant } from "../participants";
import type { RowReader } from "../row-reader";
import { findNamePosition, parsePlayersWithRoles } from "./names-with-roles";

/** Not "41 200", whose space can group the thousands. */
const SPACED_SCORES = /^(?!\d{1,3} \d{3}$)\d+( \d+)+$/;

/** True if most player cells are several people between spaces or dashes, such as "Ana Ben" where each of them wins or has a score. */
function hasUnmarkedLists(
	playerCells: string[],
	winnerCells: string[],
	scoreCells: string[],
): boolean {
	const hasScorePerWord = (cell: string, scoreCell = ""): boolean =>
		SPACED_SCORES.test(scoreCell) &&
		scoreCell.split(" ").length === cell.split(" ").length &&
		cell.split(" ").some(startsWithGivenName);
	const isList = (cell: string, index: number): boolean =>
		hasScorePerWord(cell, scoreCells[index]) ||
		cell.split(" ").filter((word) => winnerCells.includes(word)).length > 1 ||
		(cell.includes(" - ") && cell.split(" - ").every(startsWithGivenName));
	const lists = playerCells.filter(
		(cell, index) => parsePlayers(cell).length === 1 && isList(cell, index),
	);
	return lists.length > playerCells.length / 2;
}

/** Returns the parser for the form in which the log's player cells are written. */
export function createPlayerParser(
	reader: RowReader,
): (cell: string) => NamedParticipant[] {
	const winnerCells = reader.getSampleValues("winner");
	if (
		hasUnmarkedLists(
			reader.getSampleValues("player"),
			winnerCells,
			reader.getSampleValues("score"),
		)
	)
		return (cell) =>
			parsePlayers(cell.replaceAll(cell.includes(" - ") ? " - " : " ", ";"));
	const rows = zip(
		...reader
			.indexesOf("player")
			.map((index) => reader.columns[index]?.cells ?? []),
	);
	const position = findNamePosition(
		rows.map((cells) => cells.join(";")),
		winnerCells,
	);
	return position
		? (cell) => parsePlayersWithRoles(cell, position)
		: parsePlayers;
}
