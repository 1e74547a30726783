import { parseDecimal, parseWhole } from "./number-cells";

const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;

/**
 * Converts spreadsheet number formats ("41,200", "5.25E+01", "(4)", "4-") to the plain form
 * that `parseScore` accepts. Sums and text are returned unchanged.
 */
export function normalizeScoreCell(cell: string): string {
	if (/^[1-9]\d{0,8}$/.test(cell)) return cell;
	const signed = cell.trim().replace(ACCOUNTING_NEGATIVE, "-$1$2");
	return String(parseWhole(signed) ?? parseDecimal(signed) ?? cell);
}
