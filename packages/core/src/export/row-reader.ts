import { parseDate } from "../csv/date-cells";
import { parseDecimal, parseWhole } from "../csv/number-cells";
import { parseTimestamp } from "../csv/parse-timestamp";
import {
	iterateRowsBelow,
	type CsvRow,
	type CsvTable,
} from "../csv/read-table";
import { parseFlag } from "../csv/word-cells";
import type { Day } from "../days";
import { invalid } from "../http/api-error";
import type { Mapping } from "../imports/mapping-schemas";
import { isTotal } from "../imports/sheet/select-data-rows";
import { listDateTexts, surveyDates } from "../imports/sheet/survey-dates";
import { filterLazily } from "../iterables";
import { nameKey } from "../names";
import { splitList, unescapeFormula } from "./cells";

type DateOrder = Mapping["dateOrder"];

/** Returns null when `cell` is not a date, or is ambiguous and `dateOrder` is null. */
function parseDay(cell: string, dateOrder: DateOrder): Day | null {
	const readings = parseDate(cell);
	if (readings === null) return null;
	if (dateOrder) return readings[dateOrder];
	return readings.dayFirst === readings.monthFirst ? readings.dayFirst : null;
}

/** Reads one row of an exported CSV, which a spreadsheet may have reformatted. An invalid cell throws an ApiError with its row and heading. */
export class RowReader<Heading extends string> {
	constructor(
		private readonly row: CsvRow,
		private readonly columnIndexes: ReadonlyMap<Heading, number>,
		private readonly dateOrder: DateOrder,
	) {}

	/** Preserves leading and trailing whitespace. */
	readRawText(heading: Heading): string | null {
		const cell = this.row.cells[this.columnIndexes.get(heading) ?? -1];
		return unescapeFormula(cell ?? "") || null;
	}

	readText(heading: Heading): string | null {
		return this.readRawText(heading)?.trim() || null;
	}

	readList(heading: Heading): string[] {
		return splitList(this.readRawText(heading) ?? "");
	}

	readValue<Value>(
		heading: Heading,
		expectedFormat: string,
		parseCell: (cell: string) => Value | null | undefined,
	): Value | null {
		const cell = this.readText(heading);
		if (cell === null) return null;
		const value = parseCell(cell) ?? null;
		if (value !== null) return value;
		throw invalid(
			`Row ${this.row.number} has "${cell.slice(0, 60)}" under ${heading}, which takes ${expectedFormat}.`,
		);
	}

	readInteger(heading: Heading): number | null {
		return this.readValue(heading, "a whole number", parseWhole);
	}

	readDecimal(heading: Heading): number | null {
		return this.readValue(heading, "a number", parseDecimal);
	}

	readBoolean(heading: Heading): boolean {
		return this.readValue(heading, "1 or 0", parseFlag) ?? false;
	}

	readDay(heading: Heading): Day | null {
		return this.readValue(heading, "a date written as 2027-04-16", (cell) =>
			parseDay(cell, this.dateOrder),
		);
	}

	readTimestamp(heading: Heading): string | null {
		return this.readValue(
			heading,
			"a time written as 2027-04-16T19:30:00Z",
			parseTimestamp,
		);
	}

	readEnum<Value extends string>(
		heading: Heading,
		values: readonly Value[],
	): Value | null {
		return this.readValue(heading, values.join(", "), (cell) =>
			values.find((value) => value.toLowerCase() === cell.toLowerCase()),
		);
	}
}

function removePadding({ number, cells }: CsvRow): CsvRow {
	return { number, cells: cells.map((cell) => cell.replace(/^ /, "")) };
}

/** Returns undefined when the table's header lacks `requiredHeading`. */
export function readRows<Heading extends string>(
	table: CsvTable,
	headings: readonly Heading[],
	requiredHeading: Heading,
): Iterable<RowReader<Heading>> | undefined {
	const headerKeys = table.header?.cells.map(nameKey) ?? [];
	if (!table.header || !headerKeys.includes(nameKey(requiredHeading)))
		return undefined;

	const columnIndexes = new Map(
		headings.map((heading) => [heading, headerKeys.indexOf(nameKey(heading))]),
	);
	// Some programs write a space after each separator.
	const isPadded = table.header.cells[1]?.startsWith(" ");
	const idIndex = headerKeys.indexOf(nameKey(requiredHeading));
	const rows = filterLazily(
		iterateRowsBelow(table, table.header.number),
		(row) => Boolean(row.cells[idIndex]) || !isTotal(row),
	);
	const { order } = surveyDates(
		listDateTexts(
			rows,
			headerKeys.map((key) =>
				key === "date" || key === "acquiredon" ? "date" : null,
			),
		),
	);
	return {
		*[Symbol.iterator]() {
			for (const row of rows)
				yield new RowReader(
					isPadded ? removePadding(row) : row,
					columnIndexes,
					order,
				);
		},
	};
}
