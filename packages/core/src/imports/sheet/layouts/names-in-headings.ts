import { parseDecimal } from "../../../csv/number-cells";
import type { CsvRow } from "../../../csv/read-table";
import { parseFlag } from "../../../csv/word-cells";
import type { Field } from "../../mapping-schemas";
import { canMean } from "../headings";
import {
	findParticipant,
	upsertParticipant,
	type NamedParticipant,
	type PlayDraft,
} from "../participants";
import { separateWords } from "../person-names";
import type { RowReader } from "../row-reader";
import { parseRank, parseVerdict } from "../verdicts";

/** Each field of one person's column, with the field that its heading's other word names. */
const PERSON_FIELDS = [
	["playerScore", "score"],
	["playerRank", "rank"],
	["playerResult", "winner"],
	["playerRole", "role"],
] as const;
type PersonField = (typeof PERSON_FIELDS)[number][0];

export function isPersonField(field: Field | null): field is PersonField {
	return PERSON_FIELDS.some(([personField]) => personField === field);
}

/** "Ana", "Ana's score", "rank_ana", "Score (Ana)". `field` is undefined for a bare name. */
export function parsePersonHeading(heading: string): {
	name: string;
	field?: PersonField;
} {
	const words = separateWords(heading)
		.replace(/['’]s\b|\b(final|total|victory)(?= (score|points))/gi, "")
		.split(/[\s:()]+|\.(?=\S)/)
		.filter((word) => word && word !== "-");
	const splits = [
		{ word: words.at(-1), nameWords: words.slice(0, -1) },
		{ word: words[0], nameWords: words.slice(1) },
	];
	for (const { word = "", nameWords } of words.length > 1 ? splits : []) {
		const [field] =
			PERSON_FIELDS.find(([, meaning]) => canMean(word, meaning)) ?? [];
		if (field) return { name: nameWords.join(" "), field };
	}
	return { name: heading };
}

/** Null if `cell` says that the person did not play. */
function parsePersonCell(
	field: PersonField,
	cell: string,
): Partial<NamedParticipant> | null {
	if (field === "playerRole") return { role: cell };
	if (
		field === "playerScore" &&
		(/^[-−(]?\d[^\p{L}]*$/u.test(cell) || parseDecimal(cell) !== null)
	)
		return cell.endsWith("*")
			? { score: cell.slice(0, -1), isWinner: true }
			: { score: cell };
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
	}[];

	constructor(private readonly reader: RowReader) {
		this.columns = PERSON_FIELDS.flatMap(([field]) =>
			reader.indexesOf(field).map((index) => ({
				index,
				field,
				name: parsePersonHeading(reader.getHeading(index)).name,
			})),
		);
	}

	addRow(row: CsvRow, { participants }: PlayDraft): void {
		const { reader } = this;
		const hasNumbers = reader.has("playerScore") || reader.has("playerRank");
		for (const { index, name, field } of this.columns) {
			const cell = reader.getCell(row, index);
			const details = cell && parsePersonCell(field, cell);
			// Where another column shows who played, this one may hold a 0 for those who did not.
			const canAdd =
				!reader.has("player") && !(field === "playerResult" && hasNumbers);
			if (details && (canAdd || findParticipant(participants, name)))
				upsertParticipant(participants, { who: "guest", name, ...details });
		}
	}
}
