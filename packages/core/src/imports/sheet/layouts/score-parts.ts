import { parseScoreCell } from "../../../csv/score-cells";
import { limits } from "../../../limits";
import { sumScores } from "../../../plays/scores";
import { hasRepeats } from "../columns";
import { upsertParticipant, type PlayRows } from "../participants";
import type { RowReader } from "../row-reader";
import { TOTAL_LABEL } from "../select-data-rows";

const PART_HEADING = /^(round|hand|category|runde|manche|ronda)\b/i;

/** The column that labels each row as a round or a category of a play, in a log with a column for each person. */
export function findPartIndex(reader: RowReader): number | undefined {
	if (!reader.has("playerScore")) return undefined;
	const hasPlayRuns = reader.columns.some(
		(column, index) =>
			reader.mapping.columns[index] === "playId" &&
			!/session/i.test(column.heading) &&
			hasRepeats(column),
	);
	const index = reader.columns.findIndex(
		({ heading, values }, position) =>
			!reader.mapping.columns[position] &&
			((hasPlayRuns && PART_HEADING.test(heading)) ||
				(values.filter((value) => /^total$/i.test(value)).length > 1 &&
					(PART_HEADING.test(heading) || !values.some(Number)))),
	);
	return index < 0 ? undefined : index;
}

function addPart(play: PlayRows, part: PlayRows, label: string): void {
	play.results.push(...part.results);
	play.notes.push(...part.notes);
	for (const { name, score: cell } of part.participants) {
		const score = parseScoreCell(cell ?? "");
		const player = upsertParticipant(play.participants, { who: "guest", name });
		if (score === null) {
			if (cell) play.notes.push(`${name}, ${label}: ${cell}`);
		} else if (!TOTAL_LABEL.test(label)) {
			player.categoryScores = new Map(player.categoryScores).set(label, score);
			player.score = String(sumScores([...player.categoryScores.values()]));
		} else if (player.score !== String(score)) {
			player.score = String(score);
			delete player.categoryScores;
		}
	}
}

/** Joins the rows of each play. A play ends at its total, or where a label repeats or the game, date or number changes. */
export function* joinScoreParts(
	reader: RowReader,
	parts: Iterable<PlayRows>,
	partIndex: number,
): Generator<PlayRows> {
	let play: PlayRows | undefined;
	let labels: string[] = [];
	for (const part of parts) {
		const [row] = part.rows;
		const label = reader.getCell(row, partIndex).replace(/^\d+$/, "Round $&");
		if (
			play &&
			reader.continuesPlay(row, play.rows[0]) &&
			labels.length <= limits.categoriesPerPlay &&
			!labels.some((other) => other === label || TOTAL_LABEL.test(other))
		)
			play.rows.push(row);
		else {
			if (play) yield play;
			play = { ...part, rows: [row], participants: [], results: [], notes: [] };
			labels = [];
		}
		labels.push(label);
		addPart(play, part, label);
	}
	if (play) yield play;
}
