import type { SentenceIndex } from "./sentence-index";
import { SYNONYMS } from "./synonym-list";
import { parsePhrases, termsOf } from "./terms";
import { LIGHT_WORDS } from "./vocabulary";

export interface SynonymGroup {
	/** The phrases of a question that the group expands. */
	sources: string[];
	/** The phrases to search for, including `sources`. */
	targets: string[];
}

interface ThemePattern {
	/** The first word of a line of SYNONYMS. */
	meaning: string;
	/** Only sentences with one of these words are searched. */
	context: string;
	/** Captures a candidate term. */
	pattern: RegExp;
}

const MIN_THEME_TERM_COUNT = 3;
const COUNTED_TERM = / \d+ (?:victori )?(\p{L}+)/gu;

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

const commonGroups: SynonymGroup[] = SYNONYMS.trim()
	.split(/\n+/)
	.map((line) => {
		const [sources = [], targetsOnly = []] = line.split(">").map(parsePhrases);
		return { sources, targets: [...sources, ...targetsOnly] };
	});

const commonPhrases = new Set([
	...commonGroups.flatMap(({ sources }) => sources),
	...termsOf(LIGHT_WORDS),
]);

/** The term that `pattern` captures most often. It is one of `standardTerms` in a rulebook that renames nothing. */
function findThemeTerms(
	{ context, pattern }: ThemePattern,
	standardTerms: string[],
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
		.filter(([, count]) => count >= MIN_THEME_TERM_COUNT)
		.filter(
			([term]) => standardTerms.includes(term) || !commonPhrases.has(term),
		)
		.sort((left, right) => right[1] - left[1])
		.slice(0, 1)
		.map(([term]) => term);
}

/** The groups of SYNONYMS as terms, extended by the indexed rulebook's own names for money, points and players. */
export function getSynonymGroups(index: SentenceIndex): SynonymGroup[] {
	return commonGroups.map(({ sources, targets }) => {
		const theme = THEME_PATTERNS.find(
			({ meaning }) => sources[0] === termsOf(meaning)[0],
		);
		const themeTerms = theme ? findThemeTerms(theme, targets, index) : [];
		return { sources, targets: [...targets, ...themeTerms] };
	});
}
