import { termsOf, wordsOf } from "./terms";
import { IDIOMS, LIGHT_WORDS, SYNONYMS } from "./vocabulary";
import { lookUp } from "./wordnet";

/** Phrases, as terms parted by spaces, that count as one word. */
export interface Wording {
	phrases: string[];
	weight: number;
}

/** One thing that a question is about: as it was asked, then ever more loosely as the rulebook might put it. */
export type Concept = Wording[];

const WEIGHTS = {
	synonym: 0.7,
	sameSense: 0.6,
	nearSense: 0.4,
	pair: 0.4,
	count: 0.5,
	light: 0.4,
};
const FEWEST_THEME_USES = 3;

const lightTerms = new Set(termsOf(LIGHT_WORDS));

const hobbySynonyms = SYNONYMS.trim()
	.split("\n")
	.map((line) => line.split(",").map((phrase) => termsOf(phrase).join(" ")));

// Games name their money and points after their theme. What a rulebook has you pay, and gain, gives the names away.
const THEME_CLUES = [
	{ meaning: "money", verbs: "pay cost" },
	{ meaning: "points", verbs: "gain score add worth" },
];

function commonestObject(verbs: string, book: string): string[] {
	const uses = new Map<string, number>();
	for (const [, term = ""] of book.matchAll(
		new RegExp(` (?:${termsOf(verbs).join("|")}) \\d+ (\\p{L}+)`, "gu"),
	)) {
		uses.set(term, (uses.get(term) ?? 0) + 1);
	}
	return [...uses]
		.filter(([, count]) => count >= FEWEST_THEME_USES)
		.sort((a, b) => b[1] - a[1])
		.slice(0, 1)
		.map(([term]) => term);
}

function synonymGroupsFor(book: string): string[][] {
	return hobbySynonyms.map((group) => {
		const clue = THEME_CLUES.find(
			({ meaning }) => group[0] === termsOf(meaning)[0],
		);
		return clue ? [...group, ...commonestObject(clue.verbs, book)] : group;
	});
}

/** A concept for each word of the question and for each pair of neighbours. `book` is all of the rulebook's terms. */
export function conceptsOf(asked: string, book: string): Concept[] {
	const groups = synonymGroupsFor(book);
	const isInBook = (phrase: string): boolean => book.includes(` ${phrase} `);
	const synonymsOf = (phrase: string): string[] =>
		groups.filter((group) => group.includes(phrase)).flat();
	const wording = (phrases: string[], weight: number): Wording => ({
		phrases: [...new Set(phrases)].filter(isInBook),
		weight,
	});

	function ofWord(term: string, written: string): Concept {
		const weight = lightTerms.has(term) ? WEIGHTS.light : 1;
		// A dictionary's many senses are only worth their noise for a word that the rulebook never uses.
		const { same = [], near = [] } =
			weight < 1 || isInBook(term) ? {} : lookUp(written.toLowerCase());
		return [
			wording([term], weight),
			wording(synonymsOf(term), weight * WEIGHTS.synonym),
			wording(
				same.flatMap(termsOf).filter((each) => !lightTerms.has(each)),
				WEIGHTS.sameSense,
			),
			wording(
				near.flatMap(termsOf).filter((each) => !lightTerms.has(each)),
				WEIGHTS.nearSense,
			),
		];
	}

	// A pair's words score by themselves too. Together they may mean something else ("run out").
	const ofPair = (pair: string): Concept => [
		wording([pair], WEIGHTS.pair),
		wording(synonymsOf(pair), WEIGHTS.synonym),
	];

	// "How many rounds?" is answered where a number stands before the word.
	const ofCount = (term: string): Concept => [
		wording(
			[term, ...synonymsOf(term)].flatMap(
				(thing) => book.match(new RegExp(`\\d+ ${thing}(?= )`, "g")) ?? [],
			),
			WEIGHTS.count,
		),
	];

	const question = IDIOMS.reduce(
		(text, [idiom, meaning]) => text.replace(idiom, meaning),
		asked,
	);
	const counted = termsOf(
		/\bhow (?:many|much) (\w+)/i.exec(question)?.[1] ?? "",
	);
	const words = wordsOf(question);
	const written = new Map(
		words.map(({ term, start, end }) => [term, question.slice(start, end)]),
	);
	const pairs = new Set(
		words.slice(1).map(({ term }, index) => `${words[index]?.term} ${term}`),
	);
	return [
		...[...written].map(([term, word]) => ofWord(term, word)),
		...[...pairs].map(ofPair),
		...counted.map(ofCount),
	];
}
