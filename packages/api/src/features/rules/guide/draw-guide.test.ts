import { expect, test } from "vitest";
import type { GuideTopic } from "@lidlift/core/rules/schemas";
import type { Section } from "../pdf/sections";
import { drawGuide } from "./draw-guide";

function createSection(
	heading: string,
	texts: string[],
	parent?: Section,
): Section {
	return {
		heading,
		parent,
		paragraphs: texts.map((text, index) => ({ page: index + 1, text })),
	};
}

function getSteps(topic: GuideTopic, sections: Section[]) {
	return drawGuide(sections).find((part) => part.topic === topic)?.steps;
}

test.each([
	["goal", "Object of the Game"],
	["setup", "4. Setting up"],
	["turn", "SEQUENCE OF PLAY"],
	["end", "Game over"],
	["scoring", "End game scoring"],
] as const)("finds the %s under the heading %j", (topic, heading) => {
	expect(getSteps(topic, [createSection(heading, ["Read this."])])).toEqual([
		{ title: null, text: "Read this.", page: 1 },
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
