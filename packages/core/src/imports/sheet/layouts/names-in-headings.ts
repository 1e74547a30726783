import type { CsvRow } from "../../../csv/read-table";
import { parseFlag } from "../../../csv/word-cells";
import {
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
import { parseRank, parseVerdict } from "../verdicts";
import { hasRemark, parseMarkedScore } from "./assign-values";
import { ScoreCategories } from "./score-categories";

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
		const hasPlayed = parseFlag(cell);
		if (hasPlayed !== null && !/\d/.test(cell)) return hasPlayed ? {} : null;
	}
	const verdict = parseVerdict(cell);
	if (verdict) return { isWinner: verdict === "won" || verdict === "tie" };
	return /^(dnp|absent|away)$/i.test(cell) ? null : { score: cell };
}

/** Each person has a column, or one in each of several blocks, with their name in its heading. */
export class NamesInHeadings {
	private readonly columns: {
		index: number;
		name: string;
		field: PersonField;
		categories: ScoreCategories | undefined;
	}[];

	constructor(private readonly reader: RowReader) {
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

	addRow(row: CsvRow, { participants, notes }: PlayDraft): void {
		const { reader } = this;
		const hasNumbers = reader.has("playerScore") || reader.has("playerRank");
		for (const { index, name, field, categories } of this.columns) {
			const cell = reader.getCell(row, index);
			const details = cell ? parsePersonCell(field, cell) : null;
			const player: NamedParticipant = { who: "guest", name, ...details };
			categories?.addRow(row, player);
			if (!details && !player.categoryScores) continue;
			// Where another column shows who played, this one may hold a 0 for those who did not.
			const canAdd =
				!reader.has("player") && !(field === "playerResult" && hasNumbers);
			if (canAdd || findParticipant(participants, name))
				upsertParticipant(participants, player);
			if (hasRemark(cell)) notes.push(`${name}: ${cell}`);
		}
	}
}
