import { parseDecimal, parseWhole } from "../csv/number-cells";
import { rowsBelow, type CsvTable } from "../csv/read-table";
import { nameKey } from "../names";
import { invalid } from "../refusal";
import { day, instant } from "../shapes/fields";
import { splitList, unescapeFormula } from "./cells";

const FLAGS = new Map(
	Object.entries({
		1: true,
		true: true,
		yes: true,
		0: false,
		false: false,
		no: false,
	}),
);

/** One row of our own CSV, which may have been through a spreadsheet. A cell that no longer reads stops the import by name. */
export class RowReader<Heading extends string> {
	constructor(
		private readonly number: number,
		private readonly cells: readonly string[],
		private readonly columns: ReadonlyMap<Heading, number>,
	) {}

	/** As it was typed, spaces included. */
	text(heading: Heading): string | null {
		return (
			unescapeFormula(this.cells[this.columns.get(heading) ?? -1] ?? "") || null
		);
	}

	word(heading: Heading): string | null {
		return this.text(heading)?.trim() || null;
	}

	list(heading: Heading): string[] {
		return splitList(this.text(heading) ?? "");
	}

	read<Value>(
		heading: Heading,
		wanted: string,
		parse: (cell: string) => Value | null | undefined,
	): Value | null {
		const cell = this.word(heading);
		if (cell === null) return null;
		const value = parse(cell) ?? null;
		if (value !== null) return value;
		throw invalid(
			`Row ${this.number} has "${cell.slice(0, 60)}" under ${heading}, which takes ${wanted}.`,
		);
	}

	whole(heading: Heading): number | null {
		return this.read(heading, "a whole number", parseWhole);
	}

	decimal(heading: Heading): number | null {
		return this.read(heading, "a number", parseDecimal);
	}

	flag(heading: Heading): boolean {
		return (
			this.read(heading, "1 or 0", (cell) => FLAGS.get(cell.toLowerCase())) ??
			false
		);
	}

	day(heading: Heading): string | null {
		return this.read(
			heading,
			"a date written as 2027-04-16",
			(cell) => day.safeParse(cell).data,
		);
	}

	/** A time only orders things, so one that a spreadsheet has rewritten is let go. */
	time(heading: Heading): string | null {
		return instant.safeParse(this.word(heading)?.toUpperCase()).data ?? null;
	}

	choice<Value extends string>(
		heading: Heading,
		choices: readonly Value[],
	): Value | null {
		return this.read(heading, choices.join(", "), (cell) =>
			choices.find((choice) => choice.toLowerCase() === cell.toLowerCase()),
		);
	}
}

/** Undefined unless the table's header has the `telltale` heading. */
export function readRows<Heading extends string>(
	table: CsvTable,
	headings: readonly Heading[],
	telltale: Heading,
): RowReader<Heading>[] | undefined {
	const found = table.header?.cells.map(nameKey) ?? [];
	if (!table.header || !found.includes(nameKey(telltale))) return undefined;
	const columns = new Map(
		headings.map((heading) => [heading, found.indexOf(nameKey(heading))]),
	);
	return rowsBelow(table, table.header.number).map(
		({ number, cells }) => new RowReader(number, cells, columns),
	);
}
