import { foldName } from "@lidlift/core/names";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import {
	guideTopic,
	type GuidePart,
	type GuideStep,
	type GuideTopic,
} from "@lidlift/core/rules/schemas";
import { splitSentences } from "../pdf/prose";
import type { Section } from "../pdf/sections";
import { stepsOf, withoutNumbering } from "./steps";
import { SIDELINE, TOPIC_SIGNS } from "./topics";

const MOST_STRAY_STEPS = 4;

/** The section, then each one that holds it. */
function lineageOf(section: Section): Section[] {
	return section.parent ? [section, ...lineageOf(section.parent)] : [section];
}

function nameOf(section: Section): string {
	return foldName(withoutNumbering(section.heading));
}

function findHome(topic: GuideTopic, sections: Section[]): Section | undefined {
	// A heading with nothing under it is an entry in the table of contents.
	const filled = new Set(
		sections
			.filter((section) => section.paragraphs.length > 0)
			.flatMap(lineageOf),
	);
	const named = TOPIC_SIGNS[topic].headings.flatMap((heading) =>
		sections.filter(
			(section) => filled.has(section) && heading.test(nameOf(section)),
		),
	);
	// "Your turn" within "How to play" is only a part of what there is to teach.
	return (
		named[0] &&
		lineageOf(named[0])
			.reverse()
			.find((section) => named.includes(section))
	);
}

/** Every subsection gets a step before any gets a second, so that a long one can't crowd out the rest. */
function stepsWithin(
	home: Section,
	parts: Section[],
	mostSteps: number,
): GuideStep[] {
	const steps = parts.flatMap((part) =>
		stepsOf(part).map((step, depth) => ({
			depth,
			step:
				part !== home && depth === 0
					? { ...step, title: withoutNumbering(part.heading) }
					: step,
		})),
	);
	const kept = new Set(
		[...steps].sort((a, b) => a.depth - b.depth).slice(0, mostSteps),
	);
	return steps.filter((each) => kept.has(each)).map(({ step }) => step);
}

/** From the sentence that gives the topic away to the end of its step. */
function straySteps(topic: GuideTopic, sections: Section[]): GuideStep[] {
	return sections
		.flatMap(stepsOf)
		.flatMap((step) => {
			const sentences = splitSentences(step.text);
			const first = sentences.findIndex((sentence) =>
				TOPIC_SIGNS[topic].sentence.test(sentence),
			);
			return first < 0
				? []
				: { ...step, text: sentences.slice(first).join(" ") };
		})
		.slice(0, MOST_STRAY_STEPS);
}

/** Picks what to read out at the table, in the rulebook's own words. */
export function drawGuide(book: Section[]): GuidePart[] {
	const sections = book.filter(
		(section) =>
			!lineageOf(section).some((each) => SIDELINE.test(nameOf(each))),
	);
	const homes = guideTopic.options.map((topic) => findHome(topic, sections));
	const homeOf = (section: Section): Section | undefined =>
		lineageOf(section).find((each) => homes.includes(each));

	return guideTopic.options.map((topic, index) => {
		const home = homes[index];
		// "Game end and scoring" is read out once.
		const steps =
			home && homes.indexOf(home) === index
				? stepsWithin(
						home,
						sections.filter((section) => homeOf(section) === home),
						TOPIC_SIGNS[topic].mostSteps,
					)
				: straySteps(
						topic,
						home
							? sections.filter((section) => homeOf(section) === home)
							: sections,
					);
		return { topic, steps, pages: pagesOf(steps) };
	});
}
