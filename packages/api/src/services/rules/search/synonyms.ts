import type { SentenceIndex } from "./sentence-index";
import { termsOf } from "./terms";
import { LIGHT_WORDS, SYNONYMS } from "./vocabulary";

interface ThemePattern {
	/** The first word of a line of SYNONYMS. */
	meaning: string;
	/** Only sentences with one of these words are searched. */
	context: string;
	/** Captures a candidate term. */
	pattern: RegExp;
}

const MIN_THEME_TERM_COUNT = 3;
const COUNTED_TERM = / \d+ (\p{L}+)/gu;

// Games rename their money, points and players after their theme: "pay 2 florins", "each warden".
const THEME_PATTERNS: ThemePattern[] = [
	{
		meaning: "money",
		context: "pay cost buy sell price",
		pattern: COUNTED_TERM,
	},
	{ meaning: "points", context: "gain score add worth", pattern: COUNTED_TERM },
	{
		meaning: "player",
		context: "each every another other",
		pattern: / (?:each|everi|anoth|other) (\p{L}+)/gu,
	},
];

const commonGroups = SYNONYMS.trim()
	.split("\n")
	.map((line) => line.split(",").map((phrase) => termsOf(phrase).join(" ")));

const commonPhrases = new Set([
	...commonGroups.flat(),
	...termsOf(LIGHT_WORDS),
]);

function findThemeTerms(
	{ context, pattern }: ThemePattern,
	index: SentenceIndex,
): string[] {
	const counts = new Map<string, number>();
	for (const { terms } of new Set(
		termsOf(context).flatMap(index.findSentences),
	)) {
		for (const [, term = ""] of terms.matchAll(pattern))
			counts.set(term, (counts.get(term) ?? 0) + 1);
	}
	return [...counts]
		.filter(
			([term, count]) =>
				count >= MIN_THEME_TERM_COUNT && !commonPhrases.has(term),
		)
		.sort((left, right) => right[1] - left[1])
		.slice(0, 1)
		.map(([term]) => term);
}

/** The groups of SYNONYMS as terms, extended by the indexed rulebook's own names for money, points and players. */
export function getSynonymGroups(index: SentenceIndex): string[][] {
	return commonGroups.map((group) => {
		const theme = THEME_PATTERNS.find(
			({ meaning }) => group[0] === termsOf(meaning)[0],
		);
		return theme ? [...group, ...findThemeTerms(theme, index)] : group;
	});
}
