import { expect, test } from "vitest";
import type { GuideTopic } from "@lidlift/core/rules/schemas";
import type { Heading, Paragraph } from "../layout/outline";
import { ASIDE } from "../layout/prose";
import { drawGuide } from "./draw-guide";

interface Section {
	headings: Heading[];
	paragraphs: Paragraph[];
}

/** Puts each of `texts` on its own page. */
function createSection(
	heading: string,
	texts: string[],
	parent?: Section,
): Section {
	const headings = [
		...(parent?.headings ?? []),
		{ text: heading, page: 1, rank: 1 },
	];
	return {
		headings,
		paragraphs: texts.map((text, index) => ({
			page: index + 1,
			headings,
			text,
			sentences: text
				.split(/(?<=[a-z]\.) /)
				.map((sentence) => ({ text: sentence, boxes: [] })),
			left: 0,
			isAside: ASIDE.test(text),
			isRecognized: false,
		})),
	};
}

function getPart(topic: GuideTopic, sections: Section[]) {
	return drawGuide({
		headings: sections.flatMap(({ headings }) => headings.slice(-1)),
		paragraphs: sections.flatMap(({ paragraphs }) => paragraphs),
	}).find((part) => part.topic === topic);
}

function getSteps(topic: GuideTopic, sections: Section[]) {
	return getPart(topic, sections)?.steps;
}

test.each([
	["goal", "Object of the Game"],
	["setup", "4. Setting up"],
	["turn", "SEQUENCE OF PLAY"],
	["end", "Game over"],
	["scoring", "End game scoring"],
] as const)("finds the %s under the heading %j", (topic, heading) => {
	expect(getSteps(topic, [createSection(heading, ["Read this."])])).toEqual([
		{
			title: null,
			text: "Read this.",
			page: 1,
			highlights: [],
			isTextExact: true,
		},
	]);
});

test("makes a step of each list item, without its marker", () => {
	const setup = createSection("Setup", [
		"1. Unfold the map.",
		"2. Deal five cards.",
	]);
	expect(getSteps("setup", [setup])).toMatchObject([
		{ text: "Unfold the map." },
		{ text: "Deal five cards." },
	]);
});

test("titles a step with its subsection's heading", () => {
	const turn = createSection("How to play", []);
	expect(
		getSteps("turn", [
			turn,
			createSection("5.1 Cross", ["Roll the die."], turn),
		]),
	).toMatchObject([{ title: "Cross" }]);
});

test("joins a sentence across a page break", () => {
	expect(
		getSteps("setup", [createSection("Setup", ["Deal five", "cards."])]),
	).toMatchObject([{ text: "Deal five cards.", page: 1 }]);
});

test("omits examples and variants", () => {
	const setup = createSection("Setup", [
		"Unfold the map.",
		"Example: Ana unfolds it.",
	]);
	const solo = createSection("Solo setup", ["Remove ten cards."], setup);
	expect(getSteps("setup", [setup, solo])).toMatchObject([
		{ text: "Unfold the map." },
	]);
});

test("omits a legal notice", () => {
	const scoring = createSection("Scoring", ["© 2020 Weir Games."]);
	expect(getSteps("scoring", [scoring])).toEqual([]);
});

test("does not take a sum of anything but points for scoring", () => {
	const toll = createSection("Toll", ["Add up the fares and pay a tenth."]);
	expect(getSteps("scoring", [toll])).toEqual([]);
});

test("skips a heading in the table of contents", () => {
	const sections = [
		createSection("Setup", []),
		createSection("Setup", ["Unfold the map."]),
	];
	expect(getSteps("setup", sections)).toMatchObject([
		{ text: "Unfold the map." },
	]);
});

test("falls back to a matching sentence when no heading matches", () => {
	const section = createSection("", ["Draw a card. The game ends at dawn."]);
	expect(getSteps("end", [section])).toMatchObject([
		{ text: "The game ends at dawn." },
	]);
});

test("returns no steps for a topic that the rulebook lacks", () => {
	expect(
		getSteps("scoring", [createSection("Setup", ["Unfold the map."])]),
	).toEqual([]);
});

test("keeps every step of a long set-up, in order", () => {
	const texts = Array.from(
		{ length: 30 },
		(_, index) => `Place tile ${index + 1}.`,
	);
	const setup = createSection(
		"Setup",
		texts.map((text, index) => `${index + 1}. ${text}`),
	);
	expect(getSteps("setup", [setup])?.map(({ text }) => text)).toEqual(texts);
});

test("keeps a step's own list in that step", () => {
	const setup = createSection("Setup", [
		"A. Each player receives:",
		"• 5 cards",
		"• 3 coins",
	]);
	expect(getSteps("setup", [setup])).toMatchObject([
		{ text: "Each player receives:\n• 5 cards\n• 3 coins" },
	]);
});

test("adds a set-up step that has a section of its own", () => {
	const sections = [
		createSection("Preparation", ["Unfold the map."]),
		createSection("Harbourmaster", ["Choose a harbourmaster."]),
		createSection("The harbour", ["The harbour holds all coins."]),
	];
	expect(getSteps("setup", sections)).toMatchObject([
		{ text: "Unfold the map." },
		{ text: "Choose a harbourmaster." },
	]);
});

test("says who wins when the overview does not", () => {
	const sections = [
		createSection("Overview", ["Play four rounds."]),
		createSection("Dusk", ["The player with the most coins wins."]),
	];
	expect(getSteps("goal", sections)?.[0]?.text).toBe(
		"The player with the most coins wins.",
	);
});

test("gives the page of a section that has only picture labels", () => {
	expect(
		getPart("setup", [createSection("Setup", ["Draw pile"])]),
	).toMatchObject({ steps: [], pages: [1] });
});
