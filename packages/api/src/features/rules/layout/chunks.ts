import { sumBy } from "es-toolkit";
import { HEADING_DIVIDER } from "@lidlift/core/rules/schemas";
import type { RulebookChunkRow } from "@lidlift/db/models/rules-models";
import { groupAdjacent } from "./group-adjacent";
import type { Paragraph } from "./outline";
import { joinSentences, type Sentence } from "./sentences";

export type Chunk = Omit<RulebookChunkRow, "rulebookId">;

/** A paragraph, or as many of its sentences as fit in a chunk. */
interface Piece {
	text: string;
	sentences: Sentence[];
	isAside: boolean;
}

const MAX_CHUNK_LENGTH = 600;

function fitsInChunk(parts: { text: string }[]): boolean {
	return sumBy(parts, ({ text }) => text.length + 1) <= MAX_CHUNK_LENGTH;
}

function splitParagraph(paragraph: Paragraph): Piece[] {
	return groupAdjacent(paragraph.sentences, (sentence, _previous, run) =>
		fitsInChunk([...run, sentence]),
	).map((sentences) => ({
		text: joinSentences(sentences),
		sentences,
		isAside: paragraph.isAside,
	}));
}

function joinPieces(pieces: Piece[]): Pick<Chunk, "text" | "sentences"> {
	const text = pieces.map((piece) => piece.text).join("\n");
	let end = 0;
	const sentences = pieces
		.flatMap((piece) => piece.sentences)
		.map((sentence) => {
			const start = text.indexOf(sentence.text, end);
			end = start + sentence.text.length;
			return { start, end, boxes: sentence.boxes };
		});
	return { text, sentences };
}

/** A chunk never crosses a page or a heading, so that it can be cited by both. */
export function toChunks(paragraphs: Paragraph[]): Chunk[] {
	const sections = groupAdjacent(
		paragraphs,
		({ page, headings }, previous) =>
			page === previous.page && headings.at(-1) === previous.headings.at(-1),
	);
	return sections
		.flatMap((section) => {
			const [{ page, headings }] = section;
			const heading = headings
				.slice(-2)
				.map(({ text }) => text)
				.join(HEADING_DIVIDER);
			return groupAdjacent(
				section.flatMap(splitParagraph),
				(piece, previous, run) =>
					piece.isAside === previous.isAside && fitsInChunk([...run, piece]),
			).map((pieces) => ({
				page,
				heading,
				isAside: pieces[0].isAside,
				...joinPieces(pieces),
			}));
		})
		.map((chunk, position) => ({ ...chunk, position }));
}
