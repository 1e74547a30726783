import { ApiError } from "../http/api-error";
import { limits } from "../limits";
import { formatCount } from "../words";

// A spreadsheet may write all of its million rows, though most are empty.
const MOST_LINES = 2 * limits.importRows;

export function tooManyRows(): ApiError {
	return new ApiError(
		413,
		"too_large",
		`A file can have at most ${formatCount(limits.importRows)} rows`,
	);
}

/**
 * Rewrites what spreadsheets read and papaparse does not: mixed line ends, a space
 * before a quoted cell, and a cell that only starts with a quoted word.
 */
export function tidyCsv(text: string, separator: string): string {
	const quotedCellOrLineEnd = new RegExp(
		`(?<=^|[${separator}\\r\\n]) *("[^"]*(?:""[^"]*)*")([^${separator}\\r\\n]*)|\\r\\n?`,
		"g",
	);
	let tidy = "";
	let copied = 0;
	let lines = 0;
	for (const match of text.matchAll(quotedCellOrLineEnd)) {
		const [found, quoted, rest = ""] = match;
		if (!quoted && ++lines > MOST_LINES) throw tooManyRows();
		const mended = quoted ? mendCell(quoted, rest, separator) : "\n";
		if (mended === found) continue;
		tidy += text.slice(copied, match.index) + mended;
		copied = match.index + found.length;
	}
	return tidy + text.slice(copied);
}

function mendCell(quoted: string, rest: string, separator: string): string {
	if (!rest.trim()) return quoted;
	const cell = quoted + rest;
	// A quote that runs over other cells was left open, which the parser reports.
	if (quoted.includes("\n") || quoted.includes(separator)) return cell;
	return `"${cell.replaceAll('"', '""')}"`;
}
