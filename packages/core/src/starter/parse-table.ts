/**
 * Parses a built-in table: a header line, then one row a line, with ";" between cells and no quoting.
 * The tables are strings because Metro, esbuild and tsx share no loader for data files but JSON, which would take 12 lines a row.
 */
export function parseTable<Column extends string>(
	table: string,
): Record<Column, string>[] {
	const [columns = [], ...rows] = table
		.trim()
		.split("\n")
		.map((line) => line.split(";"));
	return rows.map((cells) => {
		if (cells.length !== columns.length)
			throw new Error(
				`Row "${cells[0]}" has ${cells.length} cells, expected ${columns.length}`,
			);
		return Object.fromEntries(
			columns.map((column, index) => [column, cells[index]]),
		) as Record<Column, string>;
	});
}

/** Splits a cell that holds a list separated by "|". */
export function splitList(cell: string): string[] {
	return cell ? cell.split("|") : [];
}
