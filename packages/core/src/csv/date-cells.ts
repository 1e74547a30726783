import { addToDay, type Day } from "../days";
import { day } from "../field-schemas";
import { memoizeByText } from "../memoize-by-text";
import { foldName } from "../names";

/** The two differ only where the text does not say which number is the month. */
export interface DateReadings {
	dayFirst: Day;
	monthFirst: Day;
}

const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "pt", "pl", "sv"];
const LONGEST_DATE = 80;
const TIME_OF_DAY =
	/(?:T|\b)\d{1,2}:\d\d[\d:.]*(?:\s*[ap]m)?\s*(?:Z|(?:GMT|UTC)?[+-]\d\d:?\d*)?|[_T]\d\d-\d\d-\d\d$/i;
const SPREADSHEET_EPOCH = "1899-12-30";

let monthNames: [name: string, month: number][] | undefined;

function monthNamed(word: string): number | undefined {
	monthNames ??= LANGUAGES.flatMap((language) => {
		// With a day beside it, a month takes the form that it has in a date.
		const format = new Intl.DateTimeFormat(language, {
			day: "numeric",
			month: "long",
		});
		return Array.from({ length: 12 }, (_, month): [string, number] => {
			const parts = format.formatToParts(new Date(2000, month, 15));
			return [
				foldName(parts.find(({ type }) => type === "month")?.value ?? ""),
				month + 1,
			];
		});
	});
	return monthNames.find(([name]) => name.startsWith(word))?.[1];
}

function toDay(year = "", month = "", date = ""): Day | undefined {
	const century = year.length !== 2 ? "" : year < "70" ? "20" : "19";
	const text = `${century}${year}-${month.padStart(2, "0")}-${date.padStart(2, "0")}`;
	return day.safeParse(text).data;
}

function readings(text: string): (Day | undefined)[] {
	if (/^[2-6]\d{4}([.,]\d+)?$/.test(text))
		return [addToDay(SPREADSHEET_EPOCH, parseInt(text), "day")];

	const numbers =
		/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
	const [first = "", second, third] = numbers;
	const startsWithYear = first.length === 4;
	if (numbers.length === 3)
		return startsWithYear
			? [toDay(first, second, third)]
			: [toDay(third, second, first), toDay(third, first, second)];

	// The last such word, as the Tuesday of "mar. 5 janv. 2021" is no March.
	const month = (foldName(text).match(/\p{L}{3,}/gu) ?? [])
		.map(monthNamed)
		.filter(Boolean)
		.at(-1);
	if (!month || numbers.length !== 2) return [];
	return [
		startsWithYear
			? toDay(first, `${month}`, second)
			: toDay(second, `${month}`, first),
	];
}

/** "2024-03-04 19:30", "4.3.24", "March 4th, 2024", "4. März 2024", or a spreadsheet's day number. */
export const parseDate = memoizeByText((cell): DateReadings | null => {
	if (cell.length > LONGEST_DATE) return null;
	const text = cell.normalize("NFKC").replace(TIME_OF_DAY, " ").trim();
	const [dayFirst, monthFirst] = readings(text).filter(Boolean);
	return dayFirst ? { dayFirst, monthFirst: monthFirst ?? dayFirst } : null;
});

/** False for a bare number, which `parseDate` reads as a spreadsheet's day number. */
export function isWrittenDate(cell: string): boolean {
	return parseDate(cell) !== null && /\d\D+\d.*\d/.test(cell);
}
