import { termsOf } from "../search/terms";
import { groupAdjacent } from "./group-adjacent";
import { gather, splitToLength } from "./prose";
import type { Section } from "./sections";

export interface Chunk {
	position: number;
	page: number;
	heading: string;
	text: string;
	headingTerms: string;
	terms: string;
}

const CHUNK_LENGTH = 600;

/** A chunk never crosses a page or a heading, so that it can be cited by both. */
export function toChunks(sections: Section[]): Chunk[] {
	return sections
		.flatMap((section) => {
			const heading = [section.parent?.heading, section.heading].filter(Boolean).join(" › ");
			const headingTerms = termsOf(heading).join(" ");
			return groupAdjacent(section.paragraphs, ({ page }, [first]) => page === first.page).flatMap((paragraphs) => {
				const pieces = paragraphs.flatMap(({ text }) => splitToLength(text, CHUNK_LENGTH));
				return gather(pieces, CHUNK_LENGTH, "\n").map((text) => ({
					page: paragraphs[0].page,
					heading,
					text,
					headingTerms,
					terms: termsOf(text).join(" "),
				}));
			});
		})
		.map((chunk, position) => ({ ...chunk, position }));
}
