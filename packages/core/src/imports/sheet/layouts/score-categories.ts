import { sum } from "es-toolkit";
import type { CsvRow } from "../../../csv/read-table";
import { parseScoreCell } from "../../../csv/score-cells";
import { nameKey } from "../../../names";
import type { NamedParticipant } from "../participants";
import { splitHeading } from "../person-headings";
import { separateWords } from "../person-names";
import type { RowReader } from "../row-reader";

/** Returns "birds" for "Ana birds" or "A-birds" if `personName` is "Ana", and otherwise undefined. */
export function findCategoryLabel(
	heading: string,
	personName: string,
): string | undefined {
	const key = nameKey(personName);
	return splitHeading(heading).find(({ name }) =>
		[key, key.charAt(0)].includes(nameKey(name)),
	)?.label;
}

/** A column for each category of one participant's score. */
export class ScoreCategories {
	private readonly columns: { index: number; label: string }[];

	/** With `personName`, only the columns whose heading names that person. */
	constructor(
		private readonly reader: RowReader,
		personName?: string,
	) {
		this.columns = reader.indexesOf("category").flatMap((index) => {
			const heading = reader.getHeading(index);
			const text = personName
				? findCategoryLabel(heading, personName)
				: heading;
			if (!text) return [];
			const label = separateWords(text).replace(/^./u, (letter) =>
				letter.toUpperCase(),
			);
			return { index, label };
		});
	}

	/** Sets `participant.categoryScores`, unless they contradict the stated total. */
	addRow(row: CsvRow, participant: NamedParticipant): void {
		if (this.columns.length === 0) return;
		const scores = new Map<string, number>();
		for (const { index, label } of this.columns) {
			const score = parseScoreCell(this.reader.getCell(row, index));
			if (score !== null) scores.set(label, (scores.get(label) ?? 0) + score);
		}
		if (scores.size === 0) return;
		const total = sum([...scores.values()]);
		if (total !== (parseScoreCell(participant.score ?? "") ?? total)) return;
		participant.score = String(total);
		participant.categoryScores = scores;
	}
}

/** A play has one score sheet, so it keeps only totals if any score lacks categories. Returns true in that case. */
export function dropPartialCategories(
	participants: NamedParticipant[],
): boolean {
	const isPartial = participants.some(
		({ score, categoryScores }) => score && !categoryScores,
	);
	if (isPartial)
		for (const participant of participants) delete participant.categoryScores;
	return isPartial;
}
