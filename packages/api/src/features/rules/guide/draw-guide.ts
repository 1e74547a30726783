import { takeWhile } from "es-toolkit";
import { foldName } from "@lidlift/core/names";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import {
	guideTopic,
	type GuidePart,
	type GuideStep,
	type GuideTopic,
} from "@lidlift/core/rules/schemas";
import { groupAdjacent } from "../layout/group-adjacent";
import type { Heading, Outline, Paragraph } from "../layout/outline";
import { joinSentences, type Sentence } from "../layout/sentences";
import { groupSteps, isNumbered, removeNumbering, toStep } from "./steps";
import { SETUP_INSTRUCTION, SIDELINE, TOPIC_SIGNS } from "./topics";

const MAX_MATCHED_STEPS = 3;

function normalizeHeading({ text }: Heading): string {
	return foldName(removeNumbering(text));
}

/** The headings that name `topic`, the surest first. */
function matchHeadings(topic: GuideTopic, headings: Heading[]): Heading[] {
	return TOPIC_SIGNS[topic].headings.flatMap((pattern) =>
		headings.filter((heading) => pattern.test(normalizeHeading(heading))),
	);
}

/** Considers only headings with text, because the others may be entries in the table of contents. */
function findTopicHeading(
	topic: GuideTopic,
	paragraphs: Paragraph[],
): Heading | undefined {
	const matches = matchHeadings(topic, [
		...new Set(paragraphs.flatMap(({ headings }) => headings)),
	]);
	// "Your turn" within "How to play" is only a part of what there is to teach.
	return paragraphs
		.find(({ headings }) => headings.some((heading) => heading === matches[0]))
		?.headings.find((heading) => matches.includes(heading));
}

function groupSections(paragraphs: Paragraph[]): [Paragraph, ...Paragraph[]][] {
	return groupAdjacent(
		paragraphs,
		({ headings }, previous) => headings.at(-1) === previous.headings.at(-1),
	);
}

/** A numbered list is never cut. Of the other steps, the first ones of the outermost sections are kept. */
function listSteps(
	paragraphs: Paragraph[],
	topicHeading: Heading,
	maxStepCount: number,
): GuideStep[] {
	const candidates = groupSections(paragraphs).flatMap((section) => {
		const heading = section[0].headings.at(-1) ?? topicHeading;
		return groupSteps(section).map((source, index) => ({
			step: toStep(
				source,
				heading !== topicHeading && index === 0
					? removeNumbering(heading.text)
					: null,
			),
			isRequired: heading === topicHeading && isNumbered(source[0]),
			priority: index + source[0].headings.length,
		}));
	});
	const kept = new Set(
		candidates
			.toSorted((a, b) => a.priority - b.priority)
			.slice(0, maxStepCount),
	);
	return candidates
		.filter((candidate) => candidate.isRequired || kept.has(candidate))
		.map(({ step }) => step);
}

function toPartialStep(
	paragraph: Paragraph,
	sentences: Sentence[],
	rest: Paragraph[] = [],
): GuideStep {
	return toStep([
		{ ...paragraph, sentences, text: joinSentences(sentences) },
		...rest,
	]);
}

/** Each step starts at a sentence that is typical of `topic`. */
function matchSteps(topic: GuideTopic, paragraphs: Paragraph[]): GuideStep[] {
	return groupSteps(paragraphs)
		.flatMap(([first, ...rest]) => {
			const index = first.sentences.findIndex(({ text }) =>
				TOPIC_SIGNS[topic].sentence.test(text),
			);
			return index < 0
				? []
				: toPartialStep(first, first.sentences.slice(index), rest);
		})
		.slice(0, MAX_MATCHED_STEPS);
}

function selectSetup(
	section: Paragraph[],
	following: Paragraph[],
): Paragraph[] {
	// After the pages of a numbered set-up, a subsection is about something else unless its heading says set-up.
	const lastListPage = section.findLast(isNumbered)?.page ?? Infinity;
	const own = section.filter(
		({ headings }) =>
			(headings.at(-1)?.page ?? 0) <= lastListPage ||
			matchHeadings("setup", headings.slice(-1)).length > 0,
	);
	// A step such as choosing the banker can have a section of its own.
	const continuation = takeWhile(groupSections(following), ([first]) =>
		SETUP_INSTRUCTION.test(first.text),
	);
	return [...own, ...continuation.flat()];
}

/** Picks what to read out at the table, in the rulebook's own words. */
export function drawGuide(outline: Outline): GuidePart[] {
	const sidelines = new Set(
		outline.headings.filter((heading) =>
			SIDELINE.test(normalizeHeading(heading)),
		),
	);
	const rules = outline.paragraphs.filter(
		({ headings, isAside }) =>
			!isAside && !headings.some((heading) => sidelines.has(heading)),
	);
	const topicHeadings = new Map(
		guideTopic.options.map((topic) => [topic, findTopicHeading(topic, rules)]),
	);
	const claimedHeadings = new Set(topicHeadings.values());
	const getTopicHeading = ({ headings }: Paragraph) =>
		headings.findLast((heading) => claimedHeadings.has(heading));

	function drawSteps(topic: GuideTopic): GuideStep[] {
		const heading = topicHeadings.get(topic);
		if (!heading) return [];
		const section = rules.filter(
			(paragraph) => getTopicHeading(paragraph) === heading,
		);
		const { maxStepCount } = TOPIC_SIGNS[topic];
		if (topic === "setup") {
			const following = rules.slice(
				rules.findLastIndex(({ headings }) => headings.includes(heading)) + 1,
			);
			const unclaimed = takeWhile(
				following,
				(paragraph) => !getTopicHeading(paragraph),
			);
			return listSteps(selectSetup(section, unclaimed), heading, maxStepCount);
		}
		// "Game end and scoring" is read out once, under scoring.
		if (topic === "end" && heading === topicHeadings.get("scoring"))
			return section.flatMap((paragraph) => {
				const sentences = paragraph.sentences.filter(({ text }) =>
					TOPIC_SIGNS.end.sentence.test(text),
				);
				return sentences.length > 0 ? toPartialStep(paragraph, sentences) : [];
			});
		// The goal is short, so smaller headings after it start other subjects.
		const paragraphs =
			topic === "goal" ? (groupSections(section)[0] ?? []) : section;
		return listSteps(paragraphs, heading, maxStepCount);
	}

	return guideTopic.options.map((topic) => {
		const steps = drawSteps(topic);
		// An overview often describes the game without saying who wins.
		if (
			topic === "goal" &&
			!steps.some(({ text }) => TOPIC_SIGNS.goal.sentence.test(text))
		)
			steps.unshift(...matchSteps(topic, rules).slice(0, 1));
		if (steps.length === 0) steps.push(...matchSteps(topic, rules));
		if (steps.length > 0) return { topic, steps, pages: pagesOf(steps) };
		// The last of equal headings is not the one in the table of contents.
		const headings = outline.headings
			.filter((heading) => !sidelines.has(heading))
			.toReversed();
		return {
			topic,
			steps,
			pages: pagesOf(matchHeadings(topic, headings).slice(0, 1)),
		};
	});
}
