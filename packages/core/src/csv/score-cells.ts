import { parseScore } from "../plays/parse-score";
import { parseDecimal, parseWhole } from "./number-cells";

/** Nearly every score has this form, which needs no conversion. */
const PLAIN_INTEGER = /^[1-9]\d{0,8}$/;
const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;
const MARKED_NUMBER =
	/^[`~]?([-−]?\d[\d.,]*)\s*(?:\p{L}{1,3}|points|\(.*\)|[?!]+|=)?$/u;

/**
 * Converts spreadsheet number formats ("41,200", "5.25E+01", "(4)", "4-") to the plain form
 * that `parseScore` accepts. Sums and text are returned unchanged.
 */
export function normalizeScoreCell(cell: string): string {
	if (PLAIN_INTEGER.test(cell)) return cell;
	const signed = cell.trim().replace(ACCOUNTING_NEGATIVE, "-$1$2");
	return String(parseWhole(signed) ?? parseDecimal(signed) ?? cell);
}

/** Null unless `cell` is a number or a sum. */
export function parseScoreCell(cell: string): number | null {
	const parsed = parseScore(cell && normalizeScoreCell(cell));
	return parsed.kind === "score" ? parsed.value : null;
}

/** Removes a footnote mark or a remark from a number: "2f", "52 pts", "1 (tiebreak)". Other text is returned unchanged. */
export function stripNumberMark(cell: string): string {
	if (PLAIN_INTEGER.test(cell)) return cell;
	return MARKED_NUMBER.exec(cell)?.[1] ?? cell;
}
