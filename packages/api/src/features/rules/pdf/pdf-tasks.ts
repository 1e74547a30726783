import { stat } from "node:fs/promises";
import { chunk, difference, range } from "es-toolkit";
import { MEGABYTE } from "@lidlift/core/limits";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import type { GuidePart } from "@lidlift/core/rules/schemas";
import { drawGuide } from "../guide/draw-guide";
import { toChunks } from "../layout/chunks";
import type { PageWords, Word } from "../layout/lines";
import { toOutline } from "../layout/outline";
import { hasOversizedStream } from "./oversized-streams";
import { pdfium, withDocument, withPage } from "./pdfium";
import { readPageWords } from "./read-page";
import { unreadable } from "./unreadable";

export interface RulebookText {
	/** Ready for PostgreSQL, so that the event loop never has to write it. */
	chunksJson: string;
	guide: GuidePart[];
	pagesWithoutText: number[];
}

/** The server holds the result in memory. 600 dense pages give about a third of this. */
const MAX_JSON_LENGTH = 16 * MEGABYTE;
/** The document is reopened after this many pages, which frees their pictures. */
const PAGES_PER_BATCH = 4;
/** A file of at most this size has little to free, and is opened once. */
const MAX_SINGLE_BATCH_BYTES = 8 * MEGABYTE;

export async function countPages(path: string): Promise<number> {
	if (await hasOversizedStream(path)) throw unreadable("too_complex");
	const pageCount = await withDocument(path, pdfium.FPDF_GetPageCount);
	if (pageCount < 1) throw unreadable("damaged");
	return pageCount;
}

async function readPages(
	path: string,
	pageNumbers: number[],
	recognizedWords: Map<number, Word[]>,
): Promise<PageWords[]> {
	const pages: PageWords[] = [];
	let objectCount = recognizedWords.size;
	function readPage(page: number): PageWords {
		objectCount += pdfium.FPDFPage_CountObjects(page);
		return readPageWords(page);
	}

	const { size } = await stat(path);
	const batchSize =
		size > MAX_SINGLE_BATCH_BYTES ? PAGES_PER_BATCH : pageNumbers.length;
	for (const batch of chunk(pageNumbers, batchSize))
		await withDocument(path, (document) => {
			for (const pageNumber of batch) {
				const words = recognizedWords.get(pageNumber);
				pages.push(
					words
						? { words, isRecognized: true }
						: withPage(document, pageNumber, readPage),
				);
			}
		});
	// Empty pages leave nothing for recognition to find.
	if (objectCount === 0) throw unreadable("no_text");
	return pages;
}

/** `recognizedWords` replaces the text of the pages whose numbers it has. */
export async function readText({
	path,
	recognizedWords = new Map(),
}: {
	path: string;
	recognizedWords?: Map<number, Word[]>;
}): Promise<RulebookText> {
	const pageNumbers = range(1, (await countPages(path)) + 1);
	const outline = toOutline(
		await readPages(path, pageNumbers, recognizedWords),
	);
	const chunks = toChunks(outline.paragraphs);
	const chunksJson = JSON.stringify(chunks);
	if (chunksJson.length > MAX_JSON_LENGTH) throw unreadable("too_complex");
	return {
		chunksJson,
		guide: drawGuide(outline),
		pagesWithoutText: difference(pageNumbers, pagesOf(chunks)),
	};
}
