import { expect, test } from "vitest";
import { toChunks } from "../pdf/chunks";
import { markWords } from "./mark-words";
import { rankChunks } from "./rank-chunks";

/** Puts each section on its own page, and returns the matches by rank. */
function searchSections(
	question: string,
	textByHeading: Record<string, string>,
) {
	const chunks = toChunks(
		Object.entries(textByHeading).map(([heading, text], index) => ({
			heading,
			parent: undefined,
			paragraphs: [{ page: index + 1, text }],
		})),
	);
	const { positions, concepts } = rankChunks({ question, chunks });
	return positions
		.flatMap((position) => chunks[position] ?? [])
		.map(({ heading, text }) => ({
			heading,
			markedWords: markWords(text, concepts).map(({ start, end }) =>
				text.slice(start, end),
			),
		}));
}

const RULEBOOK = {
	Market:
		"Pay 2 florins for each tile that you bought. A lantern costs 3 florins. A map costs 1 florin.",
	Combat: "Each wound stays on the hero.",
	Würfel: "Wirf beide Würfel.",
};

test.each([
	["one of the question's words", "Is my xylophone a tile?", "tile"],
	["an irregular verb form", "Can I buy?", "bought"],
	["a hobby synonym", "What about damage?", "wound"],
	["the rulebook's own name for money", "Is there money?", "florins"],
	["a WordNet relation", "What is the lamp?", "lantern"],
	["a word typed without its accent", "wurfel", "Würfel"],
])("matches and marks %s", (_, question, expectedWord) => {
	expect(searchSections(question, RULEBOOK)[0]?.markedWords).toContain(
		expectedWord,
	);
});

test.each(["Xylophone?", "What is it?", "?!", "(*[\\"])(
	"finds nothing for %j",
	(question) => {
		expect(searchSections(question, RULEBOOK)).toEqual([]);
	},
);

test("ranks a match in the heading above one in the text", () => {
	const results = searchSections("What is a lock?", {
		Weir: "A lock is nearby.",
		Locks: "Ferries wait here.",
	});
	expect(results.map(({ heading }) => heading)).toEqual(["Locks", "Weir"]);
});

test.each([
	["How many coins?", "Purses"],
	["How many coins when playing alone?", "Solo variant"],
])(
	"ranks a variant first only when the question is about it: %s",
	(question, expectedHeading) => {
		const results = searchSections(question, {
			"Solo variant": "Take 5 coins.",
			Purses: "Take 3 coins.",
		});
		expect(results[0]?.heading).toBe(expectedHeading);
	},
);
