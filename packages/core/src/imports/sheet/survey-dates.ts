import { parseDate } from "../../csv/date-cells";
import type { CsvRow } from "../../csv/read-table";
import { takeLazily } from "../../iterables";
import { compareText } from "../../names";
import type { Mapping } from "../mapping-schemas";
import type { SheetOutline } from "../preview-schemas";

const NUMERIC_DATE = /^\D*(\d\d?)\s*[-./ ]\s*\d\d?\s*[-./ ]\s*\d\d/;

const MAX_ORDER_SAMPLE_ROWS = 1_000;

interface DateSurvey {
	ambiguousDate: SheetOutline["ambiguousDate"];
	/** The order that the column's other dates show, if they agree. */
	order: Mapping["dateOrder"];
}

export function surveyDates(texts: Iterable<string>): DateSurvey {
	const observedOrders = new Set<Mapping["dateOrder"]>();
	let ambiguousDate: DateSurvey["ambiguousDate"] = null;
	for (const text of texts) {
		const readings = parseDate(text);
		if (!readings) continue;
		const firstNumber = NUMERIC_DATE.exec(text)?.[1];
		if (readings.dayFirst !== readings.monthFirst)
			ambiguousDate ??= { text, ...readings };
		else if (firstNumber && Number(readings.dayFirst.slice(-2)) > 12)
			observedOrders.add(Number(firstNumber) > 12 ? "dayFirst" : "monthFirst");
	}
	// Where dates are written with points, the day comes first.
	if (
		observedOrders.size === 0 &&
		/^\d+\.\s?\d+\./.test(ambiguousDate?.text ?? "")
	)
		observedOrders.add("dayFirst");
	const [order = null] = observedOrders.size === 1 ? observedOrders : [];
	return { ambiguousDate, order };
}

export function listDateTexts(
	rows: Iterable<CsvRow>,
	fields: Mapping["columns"],
): Set<string> {
	const index = fields.findIndex(
		(field) => field === "date" || field === "added",
	);
	const texts = new Set<string>();
	for (const { cells } of rows) texts.add(cells[index]?.trim() ?? "");
	return texts;
}

/** True if the dates of a play log mostly descend. */
export function isNewestFirst(
	rows: Iterable<CsvRow>,
	{ columns, dateOrder }: Mapping,
): boolean {
	const index = columns.indexOf("date");
	const days = [...takeLazily(rows, MAX_ORDER_SAMPLE_ROWS)].flatMap(
		({ cells }) =>
			parseDate(cells[index]?.trim() ?? "")?.[dateOrder ?? "dayFirst"] ?? [],
	);
	const steps = days.map((day, position) =>
		compareText(day, days[position - 1] ?? day),
	);
	return steps.reduce((sum, step) => sum + step, 0) < 0;
}
