import { parseDate } from "../../csv/date-cells";
import {
	parseLinkedId,
	parseMinutes,
	parseWhole,
} from "../../csv/number-cells";
import type { CsvRow } from "../../csv/read-table";
import { saysNothing } from "../../csv/word-cells";
import type { Day } from "../../days";
import { nameKey } from "../../names";
import { plural } from "../../words";
import { excerpt } from "../excerpt";
import type { Field, Mapping } from "../mapping-schemas";
import { labelOf, type Column } from "./columns";
import { TIE_LETTER } from "./verdicts";

/** Among "W" and "L", a "D" or "T" is a tie rather than an initial. */
function holdsResultLetters(values: string[]): boolean {
	return (
		values.some((value) => /^[wl]$/i.test(value)) &&
		values.every((value) => value.length > 1 || /[wldt]/i.test(value))
	);
}

/** Reads rows by field, and remembers the cells that made no sense. */
export class RowReader {
	private readonly indexes = new Map<Field | null, number[]>();
	private readonly unread = new Map<number, { count: number; first: string }>();
	private readonly resultLetterIndexes: number[];

	constructor(
		readonly mapping: Mapping,
		readonly columns: Column[],
	) {
		mapping.columns.forEach((field, index) =>
			this.indexes.set(field, [...this.indexesOf(field), index]),
		);
		this.resultLetterIndexes = this.indexesOf("winner").filter((index) =>
			holdsResultLetters(columns[index]?.values ?? []),
		);
	}

	indexesOf(field: Field | null): number[] {
		return this.indexes.get(field) ?? [];
	}

	has(field: Field): boolean {
		return this.indexes.has(field);
	}

	headings(field: Field): string[] {
		return this.indexesOf(field).map((index) => this.getHeading(index));
	}

	getSampleValues(field: Field): string[] {
		return this.indexesOf(field).flatMap(
			(index) => this.columns[index]?.values ?? [],
		);
	}

	getHeading(index: number): string {
		return labelOf(this.columns, index);
	}

	/** Trimmed, and empty for a placeholder such as "n/a". */
	getCell(row: CsvRow, index: number): string {
		const cell = row.cells[index]?.trim() ?? "";
		if (this.resultLetterIndexes.includes(index) && TIE_LETTER.test(cell))
			return "Tie";
		// There are games called "Unknown" and "???".
		return this.mapping.columns[index] !== "name" && saysNothing(cell)
			? ""
			: cell;
	}

	/** A cell for each column of the field, empty ones included. */
	all(row: CsvRow, field: Field): string[] {
		return this.indexesOf(field).map((index) => this.getCell(row, index));
	}

	text(row: CsvRow, field: Field): string {
		if (!this.has(field)) return "";
		return this.all(row, field).filter(Boolean).join("\n");
	}

	/** The game's name, with its subtitle: "Karuba: The Card Game". */
	getGameName(row: CsvRow): string {
		const name = this.text(row, "name");
		const subtitle = this.text(row, "subtitle");
		return name && subtitle && !name.endsWith(subtitle)
			? `${name}: ${subtitle}`
			: name;
	}

	/** What tells a row's play from others: its game, date and number. */
	getPlayKeyParts(row: CsvRow): string[] {
		return [
			nameKey(this.getGameName(row)),
			this.text(row, "date").toLowerCase(),
			this.text(row, "playId").toLowerCase(),
		];
	}

	/** With merged cells, only a play's `firstRow` has its game, date or number. */
	continuesPlay(row: CsvRow, firstRow: CsvRow): boolean {
		const firstParts = this.getPlayKeyParts(firstRow);
		return this.getPlayKeyParts(row).every(
			(part, index) => !part || part === firstParts[index],
		);
	}

	value<T>(
		row: CsvRow,
		field: Field,
		parse: (cell: string) => T | null,
	): T | null {
		const [index] = this.indexesOf(field);
		if (index === undefined) return null;
		const cell = this.getCell(row, index);
		if (!cell) return null;
		const value = parse(cell);
		if (value === null) {
			const { count = 0, first = `"${excerpt(cell)}" in row ${row.number}` } =
				this.unread.get(index) ?? {};
			this.unread.set(index, { count: count + 1, first });
		}
		return value;
	}

	externalId(row: CsvRow): number | null {
		return this.value(
			row,
			"bggId",
			(cell) => parseLinkedId(cell) ?? parseWhole(cell),
		);
	}

	minutes(row: CsvRow): number | null {
		const inUnit = (unit: "minutes" | "hours") =>
			this.value(
				row,
				unit,
				(cell) => parseMinutes(cell, unit) ?? parseWhole(cell),
			);
		return inUnit("minutes") ?? inUnit("hours");
	}

	day(row: CsvRow, field: "date" | "added"): Day | null {
		return (
			this.value(row, field, parseDate)?.[
				this.mapping.dateOrder ?? "dayFirst"
			] ?? null
		);
	}

	remarks(): string[] {
		const remarks = [...this.unread].map(
			([index, { count, first }]) =>
				`${plural(count, "cell")} under "${excerpt(labelOf(this.columns, index))}" could not be read${count > 1 ? ", such as" : ":"} ${first}.`,
		);
		const unused = this.indexesOf(null)
			.filter((index) => this.columns[index]?.values.length)
			.map((index) => excerpt(labelOf(this.columns, index)));
		if (unused.length > 0)
			remarks.push(
				`${plural(unused.length, "column")} left out: ${unused.join(", ")}.`,
			);
		return remarks;
	}
}
