import {
	difference,
	groupBy,
	median,
	negate,
	partition,
	sortBy,
	uniqBy,
} from "es-toolkit";
import { parseScoreCell, stripNumberMark } from "../../csv/score-cells";
import { guestKey } from "../../guests/guest-index";
import { nameKey } from "../../names";
import { hasMostly, type Column, type GuessedColumn } from "./columns";
import { startsWithGivenName } from "./given-names";
import { matchName } from "./match-winners";
import { parsePlayers } from "./parse-players";
import { findParticipant } from "./participants";
import {
	expandInitial,
	listWinners,
	parsePersonHeading,
	splitHeading,
} from "./person-headings";
import { isLikelyPersonName } from "./person-names";
import { parseResultWord, parseVerdict } from "./verdicts";

type Candidate = ReturnType<typeof parsePersonHeading> & {
	column: GuessedColumn;
};

const MAX_SCALE_RATIO = 4;
const MIN_SAMPLE_COUNT = 5;
const MIN_FLAG_SHARE = 0.8;
const MIN_TALLY_STEP_COUNT = 3;
/** Smaller numbers, such as ranks, add up by chance. */
const MIN_TALLY = 10;

export function isResult(value: string): boolean {
	return (
		parseScoreCell(stripNumberMark(value.replace(/\*$/, ""))) !== null ||
		parseVerdict(value) !== null ||
		parseResultWord(value) !== undefined
	);
}

function isTotal({ field, heading }: GuessedColumn): boolean {
	return field === "score" && /total/i.test(heading);
}

/** Headings such as "A-Blue", "B-Blue", "A-Red" and "B-Red", which combine two names with two labels. */
function findGridHeadings(columns: GuessedColumn[]): Set<string> {
	const splits = columns.flatMap(({ heading }) =>
		[{ name: heading, label: "" }, ...splitHeading(heading)]
			// An initial or a number after a name tells namesakes apart.
			.filter(({ label }) => label === "" || label.length > 2)
			.map(({ name, label }) => ({
				heading,
				name: nameKey(name),
				label: nameKey(label),
			})),
	);
	const namesByLabel = new Map<string, Set<string>>();
	const labelsByName = new Map<string, Set<string>>();
	for (const { name, label } of splits) {
		namesByLabel.set(label, (namesByLabel.get(label) ?? new Set()).add(name));
		labelsByName.set(name, (labelsByName.get(name) ?? new Set()).add(label));
	}
	const hasSeveralLabels = (name: string): boolean =>
		(labelsByName.get(name)?.size ?? 0) > 1;
	return new Set(
		splits
			.filter(
				({ name, label }) =>
					label &&
					hasSeveralLabels(name) &&
					[...(namesByLabel.get(label) ?? [])].filter(hasSeveralLabels).length >
						1,
			)
			.map(({ heading }) => heading),
	);
}

/** People come in blocks of one field, so a lone "Worker placement" is nobody's rank. */
function selectBlocks(candidates: Candidate[]): Candidate[] {
	const blocks = Object.values(
		groupBy(candidates, ({ field }) => field ?? "bare"),
	).filter(({ length }) => length > 1);
	if (blocks.length === 0)
		return candidates.filter(({ field }) => !field || field === "playerScore");
	const members = blocks.flat();
	const labelled = members.filter(
		({ field }) => field && field !== "playerRole",
	);
	const keys = new Set(
		(labelled.length > 0 ? labelled : members).map(({ name }) =>
			guestKey(name),
		),
	);
	const isMember = ({ name }: Candidate): boolean => keys.has(guestKey(name));
	// Beside "Ana rank" and "Ben rank", another bare heading is a person only between "Ana" and "Ben".
	const bare = candidates.filter(({ field }) => !field);
	const memberships = bare.map(isMember);
	const bareBlock = bare.slice(
		memberships.indexOf(true),
		memberships.lastIndexOf(true) + 1,
	);
	return candidates.filter((one) => isMember(one) || bareBlock.includes(one));
}

/** True for a count of wins, or for a column that grows in each row by the value of another. */
function isTally(column: Column, columns: Column[]): boolean {
	if (/\bwins\b/i.test(column.heading))
		return column.values.some((value) => Number(value) > 1);
	const { cells } = column;
	const rows = cells.flatMap((cell, row) =>
		cell && cells[row - 1] ? row : [],
	);
	const getStep = (row: number): number =>
		Number(cells[row]) - Number(cells[row - 1]);
	return (
		rows.filter(getStep).length >= MIN_TALLY_STEP_COUNT &&
		cells.some((cell) => Number(cell) >= MIN_TALLY) &&
		columns.some((other) =>
			rows.every((row) => getStep(row) === Number(other.cells[row])),
		)
	);
}

/** "Uma Day" and "Chris 2" are people, but "Ana streak" beside "Ana" or "Ben streak" is not. */
function isFullName(heading: string, headings: string[]): boolean {
	const [, givenName, rest] = /^(\S+) (\d|\p{Lu}\p{L}+)$/u.exec(heading) ?? [];
	if (!rest || !startsWithGivenName(heading) || /^max /i.test(heading))
		return false;
	return !headings.some(
		(other) =>
			(other !== heading && other.endsWith(` ${rest}`)) ||
			(other === givenName && !/\d/.test(rest)),
	);
}

function listCandidates(columns: GuessedColumn[]): Candidate[] {
	// "Score (Ana)" was mapped without its brackets.
	const unmapped = columns.filter(
		({ field, heading, values }) =>
			(field === null ||
				((field === "score" || field === "rank") && heading.includes("("))) &&
			values.length > 0,
	);
	const gridHeadings = findGridHeadings(unmapped);
	const headings = columns.map(({ heading }) => heading);
	const candidates = unmapped
		.map((column) => ({ column, ...parsePersonHeading(column.heading) }))
		.filter(
			({ column, name, field }) =>
				(isLikelyPersonName(name) || isFullName(name, headings)) &&
				!isTally(column, unmapped) &&
				(field || !gridHeadings.has(column.heading)) &&
				hasMostly(column, field === "playerRole" ? negate(isResult) : isResult),
		);
	// Of "Ana points" and "Ana total", the total is her score.
	const unique = uniqBy(
		sortBy(candidates, [
			({ column }) => (/total/i.test(column.heading) ? 0 : 1),
		]),
		({ name, field = "playerScore" }) => `${field} ${guestKey(name)}`,
	);
	return selectBlocks(candidates.filter((one) => unique.includes(one)));
}

function getMedianSize({ values }: Column): number {
	return median(
		values.flatMap((value) => parseScoreCell(value) ?? []).map(Math.abs),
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
			column.filledCount < Math.max(maxFilledCount, MIN_SAMPLE_COUNT)
		)
			return true;
		const ratio = (getMedianSize(column) + 1) / (typicalSize + 1);
		return !(ratio > MAX_SCALE_RATIO || ratio < 1 / MAX_SCALE_RATIO);
	});
}

/** A column that holds only 1, mostly in rows where a player is already first, marks something else. */
function dropFlagColumns(candidates: Candidate[]): Candidate[] {
	const [constant, varying] = partition(
		candidates.filter(({ field }) => !field),
		({ column }) => column.values.every((value) => value === "1"),
	);
	const isFlag = ({ column }: Candidate): boolean => {
		const rows = column.cells.flatMap((cell, row) => (cell ? row : []));
		const sharedRows = rows.filter((row) =>
			varying.some((other) => other.column.cells[row] === "1"),
		);
		return (
			column.values.length >= MIN_SAMPLE_COUNT &&
			sharedRows.length > rows.length * MIN_FLAG_SHARE
		);
	};
	return difference(candidates, constant.filter(isFlag));
}

/** Beside players who have numbers, a column of TRUE and FALSE marks something else. */
function dropCheckboxColumns(candidates: Candidate[]): Candidate[] {
	const others = candidates.filter(
		({ column, field }) =>
			field ||
			!column.values.every((value) => /^(true|false|yes|no)$/i.test(value)),
	);
	return others.length > 1 ? others : candidates;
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

	const winners = listWinners(getValues("winner"));
	const people = uniqBy(candidates, ({ name }) => guestKey(name)).map(
		({ name }) => ({
			who: "guest" as const,
			name: expandInitial(name, winners),
		}),
	);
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
	return people.length < minCount
		? []
		: dropOtherScales(dropFlagColumns(dropCheckboxColumns(candidates)));
}

/** Assigns a person's field to each unmapped column that is headed by a player's name. */
export function findPersonColumns(columns: GuessedColumn[]): void {
	const people = selectPeople(columns, listCandidates(columns));
	// Beside people's own columns, "Total" is a sum over them.
	for (const column of columns)
		if (people.length > 0 && isTotal(column)) column.field = null;
	for (const { column, field = "playerScore" } of people) column.field = field;
}
