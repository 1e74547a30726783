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

test("does not expand a phrase that is only a synonym target", () => {
	expect(searchSections("Is it fine?", { End: "Subtract 2." })).toEqual([]);
});

test("keeps the standard name for players when the rulebook uses it most", () => {
	const results = searchSections("Which player?", {
		Turns: "Each player rolls. ".repeat(4),
		Ferries: "Each ferry drifts. ".repeat(3),
	});
	expect(results.map(({ heading }) => heading)).toEqual(["Turns"]);
});

test("ranks words in one sentence above the same words in two", () => {
	const results = searchSections("Does fog delay a ferry?", {
		Separate: "Fog is grey. A ferry is blue.",
		Joined: "A ferry waits in fog.",
	});
	expect(results[0]?.heading).toBe("Joined");
});

test.each([
	["Can I turn a ferry?", "A ferry never turns."],
	["How much is a ferry?", "A ferry costs 3."],
	["We’re out of ferries", "Ferries are limited."],
	["How long is a game of ferries?", "Ferries lasts 40 minutes."],
])("ranks a passage with the cue of %j first", (question, expectedText) => {
	const results = searchSections(question, {
		Plain: "A ferry turns.",
		Cued: expectedText,
	});
	expect(results[0]?.heading).toBe("Cued");
});

test("finds nothing when only a cue or a qualifier matches", () => {
	expect(
		searchSections("Can I not have any xylophone?", {
			Locks: "You cannot enter any lock.",
		}),
	).toEqual([]);
});

const VOYAGE_RULEBOOK = {
	Galley: "A ship carries meat.",
	Refuge: "A ship rests in a harbor.",
	Perils: "A ship meets a jellyfish.",
};

test.each([
	["Is my ship docked?", "Refuge"],
	["What stings my ship?", "Perils"],
])(
	"ranks the passage closest in meaning to %j first",
	(question, expectedHeading) => {
		expect(searchSections(question, VOYAGE_RULEBOOK)[0]?.heading).toBe(
			expectedHeading,
		);
	},
);

test("adds a related passage that has none of the question's words", () => {
	const results = searchSections("Does the galley sting?", VOYAGE_RULEBOOK);
	expect(results).toContainEqual({ heading: "Perils", markedWords: [] });
});

test("finds nothing when a passage is only related in meaning", () => {
	expect(searchSections("Does it sting?", VOYAGE_RULEBOOK)).toEqual([]);
});

test("ranks the question's word above a related one", () => {
	const results = searchSections("Where is the dock?", {
		Related: "The harbor is blue.",
		Literal: "The dock is blue.",
	});
	expect(results[0]?.heading).toBe("Literal");
});

test("returns three different pages before a second chunk of one page", () => {
	const chunks = toChunks(
		[1, 1, 2, 3, 4].map((page) => ({
			heading: "",
			parent: undefined,
			paragraphs: [{ page, text: "A ferry waits." }],
		})),
	);
	const { positions } = rankChunks({ question: "Ferry?", chunks });
	expect(positions.map((position) => chunks[position]?.page)).toEqual([
		1, 2, 3, 1, 4,
	]);
});
