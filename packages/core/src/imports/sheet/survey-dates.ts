import { parseDate } from "../../csv/date-cells";
import type { CsvRow } from "../../csv/read-table";
import type { Mapping } from "../../shapes/import-mapping";
import type { SheetOutline } from "../../shapes/import-preview";

interface DateSurvey {
	ambiguousDate: SheetOutline["ambiguousDate"];
	/** The order that the column's other dates show, if they agree. */
	order: Mapping["dateOrder"];
}

export function surveyDates(
	rows: CsvRow[],
	fields: Mapping["columns"],
): DateSurvey {
	const index = fields.findIndex(
		(field) => field === "date" || field === "added",
	);
	const shown = new Set<Mapping["dateOrder"]>();
	let ambiguousDate: DateSurvey["ambiguousDate"] = null;
	for (const text of new Set(
		rows.map(({ cells }) => cells[index]?.trim() ?? ""),
	)) {
		const first = /^\D*(\d\d?)\s*[-./ ]\s*\d\d?\s*[-./ ]\s*\d\d/.exec(
			text,
		)?.[1];
		const readings = parseDate(text);
		if (!readings) continue;
		if (readings.dayFirst !== readings.monthFirst)
			ambiguousDate ??= { text, ...readings };
		else if (first && Number(readings.dayFirst.slice(-2)) > 12)
			shown.add(Number(first) > 12 ? "dayFirst" : "monthFirst");
	}
	// Where dates are written with points, the day comes first.
	if (shown.size === 0 && /^\d+\.\s?\d+\./.test(ambiguousDate?.text ?? ""))
		shown.add("dayFirst");
	const [order = null] = shown.size === 1 ? shown : [];
	return { ambiguousDate, order };
}
