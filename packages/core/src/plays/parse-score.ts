import { getDecimalSeparator } from "../formats";
import { limits } from "../limits";
import { sumScores } from "./scores";

export type ParsedScore =
	{ kind: "score"; value: number } | { kind: "blank" } | { kind: "unreadable" };

export const LONGEST_SUM = 500;

const DIGITS_ONLY = /^\d+$/;
const MINUS_SIGNS = /[−–—]/g;
const FACTOR = /^([+-]?)\s*([\d.,]+)$/;
// Groups of two digits are Indian usage: 1,00,000.
const GROUPED_NUMBER =
	/^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d*)?$/;

/** Reads a number or a sum of products: "12+7-3", "3×20+10", "−4", "12,5", "42,300", and "20+" while it is being typed. */
export function parseScore(text: string): ParsedScore {
	const typed = text.trim();
	if (typed === "") return { kind: "blank" };
	if (typed.length > LONGEST_SUM) return { kind: "unreadable" };

	const terms = DIGITS_ONLY.test(typed) ? [Number(typed)] : readTerms(typed);
	const value = sumScores(terms);
	const inRange = [...terms, value].every(
		(term) => Math.abs(term) <= limits.score,
	);
	return inRange ? { kind: "score", value } : { kind: "unreadable" };
}

function readTerms(sum: string): number[] {
	return sum
		.normalize("NFKC")
		.replace(MINUS_SIGNS, "-")
		.replaceAll("*", "×")
		.replace(/\+\s*-/g, "-")
		.replace(/×\s*/g, "×")
		.replace(/×?[+-]?$/, "")
		.split(/(?<!×)(?=[+-])/)
		.map((term) =>
			term
				.split("×")
				.reduce((product, factor) => product * readFactor(factor), 1),
		);
}

function readFactor(factor: string): number {
	const [, sign, digits] = FACTOR.exec(factor.trim()) ?? [];
	return digits ? Number(sign + removeGrouping(digits).replace(",", ".")) : NaN;
}

/** A single mark before three digits separates thousands, unless it is the region's decimal separator. */
function removeGrouping(digits: string): string {
	const mark = GROUPED_NUMBER.exec(digits)?.[1];
	const isDecimal =
		mark === getDecimalSeparator() && digits.split(/[.,]/).length === 2;
	return mark && !isDecimal ? digits.replaceAll(mark, "") : digits;
}
