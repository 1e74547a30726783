import { findReadySheet } from "../../score-sheets/find-ready-sheet";
import type { SourceGame } from "../batch";
import type { MappingChoices } from "../mapping-schemas";
import type { ImportProblem } from "../preview-schemas";
import { hasMostly, hasRepeats, isKnownGame } from "./columns";
import { startsWithGivenName } from "./given-names";
import { hasSideResults } from "./layouts/first-side-result";
import type { RowReader } from "./row-reader";
import { STANDINGS_HEADING } from "./side-tables";
import type { LogSurvey } from "./survey-log";

const UNGROUPED_ROWS =
	'Nothing in this file shows where one play ends and the next begins. Add a "Play number" column, or an empty row between plays, and choose the file again.';
const NO_HEADINGS =
	'This log has no headings, so nothing says who won or who played together. Choose what each column holds, or add headings such as "Winner 1, Winner 2, Loser 1, Loser 2" or "Team 1 player 1, Team 1 score".';
const STANDINGS =
	"This looks like a table of standings, with a row for each person. Choose the file or sheet that lists the plays.";
const NUMBERED_WINNERS =
	'The winner column holds only 0 and 1, which could stand for either player. Write the names in it, or head it "Result" if 1 is a win for the first player.';

function lacksHeadings(reader: RowReader): boolean {
	if (reader.mapping.headerRow > 0 || reader.has("score")) return false;
	return (
		reader.has("player") ||
		reader.columns.some(
			(column, index) =>
				!reader.mapping.columns[index] &&
				column.values.length > 0 &&
				hasMostly(column, startsWithGivenName),
		)
	);
}

function isStandings(reader: RowReader): boolean {
	const [playerIndex = -1, otherPlayerIndex] = reader.indexesOf("player");
	const players = reader.columns[playerIndex];
	return (
		players !== undefined &&
		otherPlayerIndex === undefined &&
		!reader.has("date") &&
		!hasRepeats(players) &&
		reader.columns.some(({ heading }) => STANDINGS_HEADING.test(heading))
	);
}

function hasZeroBasedWinners(reader: RowReader): boolean {
	const values = new Set(reader.getSampleValues("winner"));
	return (
		hasSideResults(reader) &&
		/^winner$/i.test(reader.headings("winner").join()) &&
		values.size === 2 &&
		values.has("0") &&
		values.has("1")
	);
}

/** Non-null for a table of people's wins that was guessed to be a collection. */
export function findTotalsProblem(
	reader: RowReader,
	choices: MappingChoices,
): ImportProblem | null {
	const names = reader.columns[reader.indexesOf("name")[0] ?? 0];
	if (!names?.values.length || choices.kind || choices.columns) return null;
	const isTotals =
		reader.columns.some(({ heading }) => STANDINGS_HEADING.test(heading)) &&
		hasMostly(names, startsWithGivenName) &&
		!names.values.some(isKnownGame);
	return isTotals ? { code: "ambiguous_plays", message: STANDINGS } : null;
}

/** Why the results of a play log cannot be read without guessing. Null if they can. */
export function findLayoutProblem(
	reader: RowReader,
	survey: LogSurvey,
	game: SourceGame,
	choices: MappingChoices,
): ImportProblem | null {
	const code = "ambiguous_plays";
	const isUngrouped =
		survey.hasGroupWithoutWinner &&
		!(["date", "playId", "name"] as const).some((field) => reader.has(field)) &&
		findReadySheet(game)?.rule !== "cooperative";
	if (isUngrouped) return { code, message: UNGROUPED_ROWS };
	if (!choices.columns && lacksHeadings(reader))
		return { code, message: NO_HEADINGS };
	if (!choices.columns && isStandings(reader))
		return { code, message: STANDINGS };
	if (hasZeroBasedWinners(reader)) return { code, message: NUMBERED_WINNERS };
	return null;
}
