import Papa from "papaparse";

export type Cell = string | number | boolean | null | undefined;

// Text that already starts with apostrophes gets one more, so that reading takes off only ours.
const FORMULA_LIKE = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Excel reads a file as UTF-8 only if it starts with the byte order mark. */
export function csvHeader(headings: readonly string[]): string {
	return `\ufeff${csvLines([headings])}`;
}

/** Yes and no are 1 and 0, which a pivot table can add up. */
export function csvLines(rows: readonly (readonly Cell[])[]): string {
	if (rows.length === 0) return "";
	const cells = rows.map((row) =>
		row.map((cell) => (typeof cell === "boolean" ? Number(cell) : cell)),
	);
	return `${Papa.unparse(cells, { escapeFormulae: FORMULA_LIKE })}\r\n`;
}

export function unescapeFormula(cell: string): string {
	return cell.startsWith("'") && FORMULA_LIKE.test(cell) ? cell.slice(1) : cell;
}

/** Several values in one cell: "engine | cosy". */
export function joinList(values: readonly string[]): string {
	return values.map((value) => value.replace(/[\\|]/g, "\\$&")).join(" | ");
}

export function splitList(cell: string): string[] {
	return (cell.match(/(?:\\[\\|]|[^|])+/g) ?? [])
		.map((value) => value.replace(/\\([\\|])/g, "$1").trim())
		.filter(Boolean);
}
