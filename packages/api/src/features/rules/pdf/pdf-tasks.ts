import { readFile } from "node:fs/promises";
import { getDocumentProxy } from "unpdf";
import { MEGABYTE } from "@lidlift/core/limits";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import type { GuidePart } from "@lidlift/core/rules/schemas";
import { drawGuide } from "../guide/draw-guide";
import { toChunks } from "./chunks";
import type { Page } from "./line";
import { readPage, type Pdf } from "./read-page";
import { inReadingOrder } from "./reading-order";
import { dropRunningHeaders } from "./running-headers";
import { toSections } from "./sections";
import { unreadable } from "./unreadable";

export interface RulebookText {
	/** Ready for PostgreSQL, so that the event loop never has to write it. */
	chunksJson: string;
	guide: GuidePart[];
}

const LEAST_SHARE_WITH_TEXT = 0.1;
/** The server holds the result in memory. 600 dense pages give about half of this. */
const MAX_TEXT_LENGTH = 16 * MEGABYTE;
const CONTENTS_ENTRY = /(\. ?){5}[\s|]*\d+$/;

// On a damaged file PDF.js also rejects promises that nobody awaits. That would end this thread under the next person's file.
process.on("unhandledRejection", () => {});

async function withPdf<T>(
	path: string,
	read: (pdf: Pdf) => T | Promise<T>,
): Promise<T> {
	const { buffer, byteOffset, length } = await readFile(path);
	let pdf: Pdf | undefined;
	try {
		pdf = await getDocumentProxy(new Uint8Array(buffer, byteOffset, length), {
			verbosity: 0,
		});
		return await read(pdf);
	} catch (error) {
		throw unreadable(
			(error as Error).name === "PasswordException" ? "locked" : "damaged",
		);
	} finally {
		await pdf?.destroy();
	}
}

export async function countPages(path: string): Promise<number> {
	const pages = await withPdf(path, (pdf) => pdf.numPages);
	if (pages < 1) throw unreadable("damaged");
	return pages;
}

export async function readText(path: string): Promise<RulebookText> {
	const pages = await withPdf(path, async (pdf) => {
		const read: Page[] = [];
		while (read.length < pdf.numPages)
			read.push(await readPage(pdf, read.length + 1));
		return read;
	});
	const lines = dropRunningHeaders(pages).map((page) =>
		inReadingOrder(page).filter(({ text }) => !CONTENTS_ENTRY.test(text)),
	);
	const sections = toSections(lines);
	const chunks = toChunks(sections);
	if (pagesOf(chunks).length < pages.length * LEAST_SHARE_WITH_TEXT)
		throw unreadable("scanned");
	const chunksJson = JSON.stringify(chunks);
	if (chunksJson.length > MAX_TEXT_LENGTH) throw unreadable("too_complex");
	return { chunksJson, guide: drawGuide(sections) };
}
