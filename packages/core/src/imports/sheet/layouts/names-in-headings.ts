import type { CsvRow } from "../../../csv/read-table";
import { parseFlag } from "../../../csv/word-cells";
import {
	createParticipant,
	findParticipant,
	upsertParticipant,
	type NamedParticipant,
	type PlayDraft,
} from "../participants";
import {
	expandInitial,
	listWinners,
	parsePersonHeading,
	PERSON_FIELDS,
	type PersonField,
} from "../person-headings";
import type { RowReader } from "../row-reader";
import { parseRank, parseResultWord, parseVerdict } from "../verdicts";
import { hasRemark, parseMarkedScore } from "./assign-values";
import { ScoreCategories } from "./score-categories";

const MIN_MARKS_PER_PLAY = 1.75;

function parseMark(cell: string): Partial<NamedParticipant> | null {
	return parseFlag(cell) === false ? null : {};
}

/** Null if `cell` says that the person did not play. */
function parsePersonCell(
	field: PersonField,
	cell: string,
): Partial<NamedParticipant> | null {
	if (field === "playerRole") return { role: cell };
	const score = field === "playerScore" && parseMarkedScore(cell);
	if (score) return score;
	if (field !== "playerResult") {
		const rank = parseRank(cell);
		if (rank !== null) return { rank };
		// A tick says that they played, not that they won.
		if (parseFlag(cell) !== null && !/\d/.test(cell)) return parseMark(cell);
	}
	const result = parseResultWord(cell);
	if (result) return result;
	const verdict = parseVerdict(cell);
	if (verdict) return { isWinner: verdict === "won" || verdict === "tie" };
	return /^(dnp|absent|away)$/i.test(cell) ? null : { score: cell };
}

/** True if 1 marks who played: most rows have several, and either no cell is 0 or another column names the winner. */
function marksAttendance(reader: RowReader): boolean {
	const values = reader.getSampleValues("playerScore");
	const marks = reader.has("winner") ? ["0", "1"] : ["1"];
	if (!values.every((value) => marks.includes(value))) return false;
	const rowCount = Math.max(...reader.columns.map(({ cells }) => cells.length));
	const cells = reader
		.indexesOf("playerScore")
		.flatMap((index) => reader.columns[index]?.cells ?? []);
	return (
		cells.filter((cell) => cell === "1").length > rowCount * MIN_MARKS_PER_PLAY
	);
}

/** Each person has a column, or one in each of several blocks, with their name in its heading. */
export class NamesInHeadings {
	private readonly columns: {
		index: number;
		name: string;
		field: PersonField;
		categories: ScoreCategories | undefined;
	}[];
	private readonly marksAttendance: boolean;

	constructor(private readonly reader: RowReader) {
		this.marksAttendance = marksAttendance(reader);
		const winners = listWinners(reader.getSampleValues("winner"));
		this.columns = PERSON_FIELDS.flatMap(([field]) =>
			reader.indexesOf(field).map((index) => {
				const { name } = parsePersonHeading(reader.getHeading(index));
				return {
					index,
					field,
					name: expandInitial(name, winners),
					categories:
						field === "playerScore" && reader.has("category")
							? new ScoreCategories(reader, name)
							: undefined,
				};
			}),
		);
	}

	addRow(row: CsvRow, { participants, results, notes }: PlayDraft): void {
		const { reader } = this;
		const hasNumbers = reader.has("playerScore") || reader.has("playerRank");
		for (const { index, name, field, categories } of this.columns) {
			const cell = reader.getCell(row, index);
			const isMark = this.marksAttendance && field === "playerScore";
			const details = cell
				? isMark
					? parseMark(cell)
					: parsePersonCell(field, cell)
				: null;
			const player: NamedParticipant = {
				...createParticipant(name),
				...details,
			};
			categories?.addRow(row, player);
			if (!details && !player.categoryScores) continue;
			// Where another column shows who played, this one may hold a 0 for those who did not.
			const canAdd =
				!reader.has("player") && !(field === "playerResult" && hasNumbers);
			if (canAdd || findParticipant(participants, name))
				upsertParticipant(participants, player);
			if (hasRemark(cell)) notes.push(`${name}: ${cell}`);
		}
		if (participants.length > 0 || results.length === 0) return;
		// In a log of two people, a play with a result and no scores was still played by both.
		const names = new Set(this.columns.map(({ name }) => name));
		const isLogged = reader.text(row, "name") || reader.text(row, "date");
		if (names.size === 2 && isLogged)
			for (const name of names) participants.push({ who: "guest", name });
	}
}
