import { termsOf } from "../search/terms";
import { groupAdjacent } from "./group-adjacent";
import { gather, splitSentences, splitToLength } from "./prose";
import type { Section } from "./sections";

export interface Chunk {
	position: number;
	page: number;
	heading: string;
	text: string;
	headingTerms: string;
	/** One line for each sentence. */
	terms: string;
}

const CHUNK_LENGTH = 600;

function getSentenceTerms(text: string): string {
	return text
		.split("\n")
		.flatMap(splitSentences)
		.map((sentence) => termsOf(sentence).join(" "))
		.join("\n");
}

/** A chunk never crosses a page or a heading, so that it can be cited by both. */
export function toChunks(sections: Section[]): Chunk[] {
	return sections
		.flatMap((section) => {
			const heading = [section.parent?.heading, section.heading]
				.filter(Boolean)
				.join(" › ");
			const headingTerms = termsOf(heading).join(" ");
			return groupAdjacent(
				section.paragraphs,
				({ page }, [first]) => page === first.page,
			).flatMap((paragraphs) => {
				const pieces = paragraphs.flatMap(({ text }) =>
					splitToLength(text, CHUNK_LENGTH),
				);
				return gather(pieces, CHUNK_LENGTH, "\n").map((text) => ({
					page: paragraphs[0].page,
					heading,
					text,
					headingTerms,
					terms: getSentenceTerms(text),
				}));
			});
		})
		.map((chunk, position) => ({ ...chunk, position }));
}
