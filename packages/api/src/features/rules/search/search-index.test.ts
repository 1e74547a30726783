import { expect, test } from "vitest";
import { citeChunk } from "./cite-chunk";
import { createSearchIndex, rankChunks, searchChunks } from "./search-index";

function createChunks(textByHeading: Record<string, string>) {
	return Object.entries(textByHeading).map(([heading, text], position) => ({
		rulebookId: "base",
		position,
		page: 1,
		heading,
		text,
		sentences: [...text.matchAll(/\S[^.\n]*\.?/g)].map(
			({ 0: sentence, index }) => ({
				start: index,
				end: index + sentence.length,
				boxes: [],
			}),
		),
		isAside: text.startsWith("Example"),
	}));
}

function askSections(question: string, textByHeading: Record<string, string>) {
	const chunks = createChunks(textByHeading);
	return rankChunks(createSearchIndex(chunks), { question }).map(
		({ position, hits }) => {
			const chunk = chunks[position]!;
			const { marks, quote } = citeChunk(chunk, hits, question);
			return {
				heading: chunk.heading,
				markedWords: marks.map(({ start, end }) =>
					chunk.text.slice(start, end),
				),
				quote: chunk.text.slice(quote?.start, quote?.end),
			};
		},
	);
}

const RULEBOOK = {
	Market:
		"Pay 2 florins for each tile that you bought. A lantern from the capital costs 3 florins.",
	Combat: "Each wound stays on the hero, whatever the bonuses.",
	Würfel: "Wirf beide Würfel.",
	手札: "手札は五枚までです。",
};

test.each([
	["an irregular verb form", "Can I buy?", "bought"],
	["a plural that the stemmer misses", "What is a bonus?", "bonuses"],
	["a hobby synonym", "What about damage?", "wound"],
	["a word typed without its accent", "wurfel", "Würfel"],
	["text without spaces", "手札は何枚まで？", "枚"],
])("matches and marks %s", (_, question, expectedWord) => {
	expect(askSections(question, RULEBOOK)[0]?.markedWords).toContain(
		expectedWord,
	);
});

test.each([
	"Xylophone?",
	"What is the capital of France?",
	"Can I freeze cooked rice?",
	"What is it?",
	"?!",
	"(*[\\",
])("finds nothing for %j", (question) => {
	expect(askSections(question, RULEBOOK)).toEqual([]);
});

test("answers a question with a word that the rulebook lacks", () => {
	expect(
		askSections("What does Grandma pay for a lantern?", RULEBOOK),
	).toMatchObject([{ heading: "Market" }]);
});

test.each([
	["names a heading", "Is combat lethal?"],
	["asks for a ruling", "Can I bandage a wound?"],
])(
	"answers a question with one known and one unknown subject if it %s",
	(_, question) => {
		expect(askSections(question, RULEBOOK)).toMatchObject([
			{ heading: "Combat" },
		]);
	},
);

test("answers a question with one unknown subject and one that the rulebook uses often", () => {
	expect(
		askSections("Is a ferry sinkable?", {
			Weir: "A ferry stops here.",
			Lock: "A ferry waits here.",
			Mill: "A ferry loads here.",
			Quay: "A ferry unloads here.",
		}),
	).toHaveLength(4);
});

test.each([
	["an amount", "How many oars?", "Oars come in sets of 4."],
	["a limit", "What is the cap on oars?", "Oars never exceed the seats."],
	["a permission", "Am I allowed oars?", "Every boat may carry oars."],
	["a yes or no", "Do oars float?", "Oars float only there."],
])(
	"prefers a sentence that gives %s to one that does not",
	(_, question, answer) => {
		const [best] = askSections(question, {
			Weir: "Oars float past.",
			Lock: answer,
		});
		expect(best?.quote).toBe(answer);
	},
);

test("ranks the start of a section above its continuation", () => {
	const chunks = createChunks({
		first: "Tolls are paid at every lock.",
		second: "Tolls are for the upkeep of old locks.",
	}).map((chunk) => ({ ...chunk, heading: "Crossing" }));
	const matches = rankChunks(createSearchIndex(chunks), {
		question: "What is a toll?",
	});
	expect(matches.map(({ position }) => position)).toEqual([0, 1]);
});

test("quotes the sentence with the question's other words, not the one that repeats the heading", () => {
	const [best] = askSections("When does the ferry sink?", {
		Ferry: "The ferry is red. It sinks in a storm.",
	});
	expect(best?.quote).toBe("It sinks in a storm.");
});

test("quotes the sentence that answers", () => {
	expect(askSections("What does a lantern cost?", RULEBOOK)[0]?.quote).toBe(
		"A lantern from the capital costs 3 florins.",
	);
});

test("quotes the tie rule for a question about the tiebreaker", () => {
	const [best] = askSections("What's the tiebreaker?", {
		Dusk: "Play until all have had the same number of turns. The youngest wins a tie.",
	});
	expect(best?.quote).toBe("The youngest wins a tie.");
});

test("quotes a list with the sentence that introduces it", () => {
	const list = "Each player receives:\n• 5 cards\n• 3 coins";
	expect(
		askSections("What do we start with?", {
			Setup: `${list}\nUnfold the map.`,
		})[0]?.quote,
	).toBe(list);
});

test("finds the first player by the words that rulebooks use", () => {
	const [best] = askSections("Who goes first?", {
		GO: "Collect a salary when you pass GO for the first time.",
		Play: "The highest total starts the play.",
	});
	expect(best?.heading).toBe("Play");
});

test("ranks a rule above its example", () => {
	const [best] = askSections("What is the toll?", {
		Weir: "Example: Ana pays the toll.",
		Lock: "A ferry pays one toll.",
	});
	expect(best?.heading).toBe("Lock");
});

test("returns a repeated passage once", () => {
	expect(
		askSections("What is the toll?", {
			Weir: "Pay a toll.",
			Lock: "Pay a toll.",
		}),
	).toHaveLength(1);
});

test.each([
	["florins lant", [0]],
	["florins hero", []],
])(
	"a search for %j needs every word, the last as a prefix",
	(query, expectedPositions) => {
		const matches = searchChunks(
			createSearchIndex(createChunks(RULEBOOK)),
			query,
		);
		expect(matches.map(({ position }) => position)).toEqual(expectedPositions);
	},
);
