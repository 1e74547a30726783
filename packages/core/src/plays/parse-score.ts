import { limits } from "../limits";
import { sumScores } from "./scores";

export type ParsedScore =
	{ kind: "score"; value: number } | { kind: "blank" } | { kind: "unreadable" };

export const LONGEST_SUM = 500;

const DIGITS_ONLY = /^\d+$/;
const MINUS_SIGNS = /[−–—]/g;
const TERM = /^([+-]?)\s*(\d+\.?\d*|\.\d+)$/;

/** Reads a number or a sum: "12+7-3", "−4", "12,5", and "20+" while it is being typed. */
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
		.replaceAll(",", ".")
		.replace(/\+\s*-/g, "-")
		.replace(/[+-]$/, "")
		.split(/(?=[+-])/)
		.map(readTerm);
}

function readTerm(term: string): number {
	const match = TERM.exec(term.trim());
	return match ? Number(`${match[1]}${match[2]}`) : NaN;
}
