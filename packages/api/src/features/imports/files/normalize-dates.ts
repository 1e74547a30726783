import { isPlainObject } from "es-toolkit";
import { parseDate } from "@lidlift/core/csv/date-cells";
import { invalid } from "@lidlift/core/http/api-error";
import { surveyDates } from "@lidlift/core/imports/sheet/survey-dates";

const DATE_KEYS = ["playedOn", "playDate", "addedDate", "startDate", "endDate"];
const ISO_DATE = /^\d{4}-\d\d-\d\d/;
const TIME_OF_DAY = /\d\d:\d\d:\d\d/;

/** Rewrites the dates of a backup's records in the ISO form that the apps write. Throws an ApiError if one is ambiguous. */
export function normalizeDates(backup: unknown): void {
	const records = Object.values(backup ?? {})
		.flat()
		.filter(isPlainObject);
	const fields = records.flatMap((record) =>
		DATE_KEYS.flatMap((key) => {
			const text: unknown = record[key];
			return typeof text === "string" && !ISO_DATE.test(text)
				? { record, key, text }
				: [];
		}),
	);
	const { ambiguousDate, order } = surveyDates(fields.map(({ text }) => text));
	if (ambiguousDate && !order)
		throw invalid(
			`The date "${ambiguousDate.text}" can be read two ways. Export the backup again, or write its dates as ${ambiguousDate.dayFirst}.`,
		);
	for (const { record, key, text } of fields) {
		const day = parseDate(text)?.[order ?? "dayFirst"];
		if (day) record[key] = `${day} ${TIME_OF_DAY.exec(text) ?? ""}`.trim();
	}
}
