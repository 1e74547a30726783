import { median, uniqBy } from "es-toolkit";
import { parseDecimal } from "../../csv/number-cells";
import { normalizeScoreCell } from "../../csv/score-cells";
import { parseScore } from "../../plays/parse-score";
import { guestKey } from "../../plays/seats";
import { hasMostly, type Column, type GuessedColumn } from "./columns";
import { parsePersonHeading } from "./layouts/names-in-headings";
import { matchName, parseNewWinners } from "./match-winners";
import { findParticipant, parsePlayers } from "./participants";
import { isLikelyPersonName } from "./person-names";
import { parseVerdict } from "./verdicts";

type Candidate = ReturnType<typeof parsePersonHeading> & {
	column: GuessedColumn;
};

const MAX_SCALE_RATIO = 4;
const MIN_SCALE_SAMPLE_COUNT = 5;

function isResult(value: string): boolean {
	return (
		parseScore(normalizeScoreCell(value.replace(/\*$/, ""))).kind === "score" ||
		parseVerdict(value) !== null
	);
}

function isTotal({ field, heading }: GuessedColumn): boolean {
	return field === "score" && /total/i.test(heading);
}

function listCandidates(columns: GuessedColumn[]): Candidate[] {
	const candidates = columns
		.filter(({ field, values }) => field === null && values.length > 0)
		.map((column) => ({ column, ...parsePersonHeading(column.heading) }))
		.filter(
			({ column, name, field }) =>
				isLikelyPersonName(name) &&
				(field === "playerRole" || hasMostly(column, isResult)),
		);
	// Beside "Ana score" and "Ben score", a bare heading such as "Ana bingos" is something else.
	const labelled = candidates.filter(
		({ field }) => field && field !== "playerRole",
	);
	const labelledKeys = new Set(labelled.map(({ name }) => guestKey(name)));
	return uniqBy(
		candidates.filter(
			({ name }) => labelledKeys.size < 2 || labelledKeys.has(guestKey(name)),
		),
		({ name, field = "playerScore" }) => `${field} ${guestKey(name)}`,
	);
}

function getMedianSize({ values }: Column): number {
	return median(
		values
			.flatMap((value) => parseDecimal(normalizeScoreCell(value)) ?? [])
			.map(Math.abs),
	);
}

/** Players of the same plays score on the same scale. An always-filled column on another scale counts something else. */
function dropOtherScales(candidates: Candidate[]): Candidate[] {
	const maxFilledCount = Math.max(
		...candidates.map(({ column }) => column.filledCount),
	);
	const bare = candidates.filter(({ field }) => !field);
	if (bare.length < 3) return candidates;
	const typicalSize = median(bare.map(({ column }) => getMedianSize(column)));
	return candidates.filter(({ column, field }) => {
		if (
			field ||
			column.filledCount < Math.max(maxFilledCount, MIN_SCALE_SAMPLE_COUNT)
		)
			return true;
		const ratio = (getMedianSize(column) + 1) / (typicalSize + 1);
		return !(ratio > MAX_SCALE_RATIO || ratio < 1 / MAX_SCALE_RATIO);
	});
}

/** The candidates that the rest of the log supports. */
function selectPeople(
	columns: GuessedColumn[],
	candidates: Candidate[],
): Candidate[] {
	const getValues = (...fields: string[]): string[] =>
		columns.flatMap(({ field, values }) =>
			field && fields.includes(field) ? values : [],
		);
	const listedPlayers = getValues("player", "opponent").flatMap(parsePlayers);
	if (listedPlayers.length > 0)
		return getValues("score", "rank").length > 0
			? []
			: candidates.filter(({ name }) => findParticipant(listedPlayers, name));

	const people = uniqBy(candidates, ({ name }) => guestKey(name)).map(
		({ name }) => ({ who: "guest" as const, name }),
	);
	const winners = getValues("winner").flatMap(parseNewWinners);
	if (
		winners.length > 0 &&
		!winners.some(({ name }) => matchName(people, name))
	)
		return [];
	// Parts of a total, some of which are plainly not people, are a score sheet's categories.
	const isCandidate = (column: GuessedColumn): boolean =>
		candidates.some((candidate) => candidate.column === column);
	const totalIndex = columns.findIndex(isTotal);
	const parts = columns.slice(
		columns.findIndex(isCandidate),
		Math.max(totalIndex, 0),
	);
	if (
		winners.length === 0 &&
		parts.some(
			(column) =>
				column.field === null &&
				column.values.length > 0 &&
				hasMostly(column, isResult) &&
				!isCandidate(column),
		)
	)
		return [];
	const minCount = getValues("myScore").length > 0 ? 1 : 2;
	return people.length < minCount ? [] : dropOtherScales(candidates);
}

/** Assigns a person's field to each unmapped column that is headed by a player's name. */
export function findPersonColumns(columns: GuessedColumn[]): void {
	const people = selectPeople(columns, listCandidates(columns));
	// Beside people's own columns, "Total" is a sum over them.
	for (const column of columns)
		if (people.length > 0 && isTotal(column)) column.field = null;
	for (const { column, field = "playerScore" } of people) column.field = field;
}
