import type { CsvRow } from "../../csv/read-table";
import type { SourcePlay } from "../batch";
import type { Field } from "../mapping-schemas";
import type { PlayRows } from "./participants";
import type { RowReader } from "./row-reader";
import type { StatedResult } from "./settle-result";

const NOTE_LABELS = {
	score: "Score",
	rank: "Position",
	role: "Role",
	team: "Team",
	turnOrder: "Turn order",
	isNewPlayer: "New player",
};

function getDistinctTexts(
	reader: RowReader,
	rows: CsvRow[],
	field: Field,
): string[] {
	if (!reader.has(field)) return [];
	return [...new Set(rows.map((row) => reader.text(row, field)))].filter(
		Boolean,
	);
}

/** The note columns, then each cell that has no field to go to. */
function readNotes(
	reader: RowReader,
	{ rows, participants, results, unassigned, notes }: PlayRows,
	{ unreadCells }: StatedResult,
	hasDate: boolean,
): string {
	const commentedResults = new Set([
		...unreadCells,
		...results.filter(
			(cell) => participants.length === 0 || /\s\(\D/.test(cell),
		),
	]);
	return [
		...getDistinctTexts(reader, rows, "note"),
		...[...commentedResults].map((cell) => `Result: ${cell}`),
		...notes,
		...unassigned.map(({ field, cell }) => `${NOTE_LABELS[field]}: ${cell}`),
		...(hasDate
			? []
			: getDistinctTexts(reader, rows, "date").map((date) => `Date: ${date}`)),
	].join("\n");
}

/** The free-text fields of the play in `draft`. Without `hasDate`, the date cells go into the notes. */
export function readPlayTexts(
	reader: RowReader,
	draft: PlayRows,
	stated: StatedResult,
	hasDate: boolean,
): Pick<SourcePlay, "place" | "variant" | "notes"> {
	return {
		place: getDistinctTexts(reader, draft.rows, "place")[0],
		variant: getDistinctTexts(reader, draft.rows, "variant").join(", ") || null,
		notes: readNotes(reader, draft, stated, hasDate),
	};
}
