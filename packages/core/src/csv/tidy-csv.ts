import { formatCount } from "../formats";
import { ApiError } from "../http/api-error";
import { limits } from "../limits";

// A spreadsheet may write all of its million rows, though most are empty.
const MAX_LINE_COUNT = 2 * limits.importRows;
const MIN_SEGMENT_LENGTH = 64 * 1024;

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
 * Yields segments of whole rows, so that a large `text` is never copied at once.
 */
export function* tidyCsv(text: string, separator: string): Generator<string> {
	const quotedCellOrLineEnd = new RegExp(
		`(?<=^|[${separator}\\r\\n]) *("[^"]*(?:""[^"]*)*")([^${separator}\\r\\n]*)|\\r\\n?|\\n`,
		"g",
	);
	let segment = "";
	let copiedLength = 0;
	let lineCount = 0;
	for (const match of text.matchAll(quotedCellOrLineEnd)) {
		const [found, quoted, rest = ""] = match;
		segment += text.slice(copiedLength, match.index);
		copiedLength = match.index + found.length;
		if (quoted) segment += mendCell(quoted, rest, separator);
		else if (++lineCount > MAX_LINE_COUNT) throw tooManyRows();
		else if (segment.length < MIN_SEGMENT_LENGTH) segment += "\n";
		else {
			yield segment;
			segment = "";
		}
	}
	yield segment + text.slice(copiedLength);
}

function mendCell(quoted: string, rest: string, separator: string): string {
	if (!rest.trim()) return quoted;
	const cell = quoted + rest;
	// A quote that runs over other cells was left open, which the parser reports.
	if (quoted.includes("\n") || quoted.includes(separator)) return cell;
	return `"${cell.replaceAll('"', '""')}"`;
}
