export type Cell = string | number | boolean | null | undefined;

// Text that already starts with apostrophes gets one more, so that reading takes off only ours.
const FORMULA_LIKE = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const NEEDS_QUOTES = /[",\r\n\ufeff]|^ | $/;

/** Excel reads a file as UTF-8 only if it starts with the byte order mark. */
export function csvHeader(headings: readonly string[]): string {
	return `\ufeff${csvLines([headings])}`;
}

function quoteText(text: string): string {
	return `"${text.replaceAll('"', '""')}"`;
}

/** Yes and no are 1 and 0, which a pivot table can add up. */
function formatCell(cell: Cell): string {
	if (cell === null || cell === undefined || cell === "") return "";
	if (typeof cell !== "string") return String(Number(cell));
	if (FORMULA_LIKE.test(cell)) return quoteText(`'${cell}`);
	return NEEDS_QUOTES.test(cell) ? quoteText(cell) : cell;
}

/** Gives the same text as `Papa.unparse`, which takes most of the time of a large export. */
export function csvLines(rows: readonly (readonly Cell[])[]): string {
	return rows.map((row) => `${row.map(formatCell).join()}\r\n`).join("");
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
