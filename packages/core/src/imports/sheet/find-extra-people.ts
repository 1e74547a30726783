import { hasMostly, selectColumns, type GuessedColumn } from "./columns";
import { isResult } from "./find-person-columns";
import { isPlaceholderName } from "./participants";
import { parsePersonHeading } from "./person-headings";
import { isLikelyPersonName } from "./person-names";

const MIN_BLOCK_SIZE = 2;
const NUMBERED_PERSON = /^(kid|child|son|daughter|friend|guest|bot|ai) ?\d$/i;

/** "Kai99" is a nickname, unless "Kai98" shows that the columns are numbered. */
function isNickname(heading: string, columns: GuessedColumn[]): boolean {
	const [, stem] = /^(\p{L}{2,})\d+$/u.exec(heading) ?? [];
	return (
		stem !== undefined &&
		isLikelyPersonName(stem) &&
		columns.filter((other) => other.heading.startsWith(stem)).length === 1
	);
}

/** A column such as "Guest" is filled only for some plays, unlike a score category called "Other". */
function isOccasionalGuest(
	{ heading, filledCount }: GuessedColumn,
	people: GuessedColumn[],
): boolean {
	return (
		isPlaceholderName(heading) &&
		people.some((person) => person.filledCount > filledCount)
	);
}

/** Assigns `playerScore` to a column that continues a block of people, although its heading is no plain name. */
export function findExtraPeople(columns: GuessedColumn[]): void {
	const people = selectColumns(columns, "playerScore").filter(
		({ heading }) => !parsePersonHeading(heading).field,
	);
	if (people.length < MIN_BLOCK_SIZE) return;
	for (const column of selectColumns(columns, null)) {
		const isInBlock =
			columns[columns.indexOf(column) - 1]?.field === "playerScore";
		if (
			isInBlock &&
			hasMostly(column, isResult) &&
			(NUMBERED_PERSON.test(column.heading) ||
				isNickname(column.heading, columns) ||
				isOccasionalGuest(column, people))
		)
			column.field = "playerScore";
	}
}
