import { createRequire } from "node:module";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";
import { decodePhoto } from "../photos/decode-photo";
import { drawLine } from "./draw-line";
import type { Bounds } from "./find-blobs";
import { findLines } from "./find-lines";

/** A line of print on the box. */
export interface Reading extends Bounds {
	text: string;
	letterHeight: number;
	/** From 0 to 100. */
	confidence: number;
}

const WORKING_SIDE = 1000;
const MOST_LINES = 16;

// The package has no types.
const english: { code: string; langPath: string; gzip: boolean } =
	createRequire(import.meta.url)("@tesseract.js-data/eng");

let reader: Promise<Worker> | undefined;

async function startReader(): Promise<Worker> {
	const { code, langPath, gzip } = english;
	const worker = await createWorker(code, OEM.LSTM_ONLY, {
		langPath,
		gzip,
		cacheMethod: "none",
	});
	await worker.setParameters({
		tessedit_pageseg_mode: PSM.SINGLE_LINE,
		user_defined_dpi: "300",
		debug_file: "/dev/null",
	});
	return worker;
}

/** Runs in a thread, which keeps its reader until it has been idle for a while. */
export async function readBox(path: string): Promise<Reading[]> {
	const photo = await decodePhoto(path, WORKING_SIDE);
	const [worker, lines] = await Promise.all([
		(reader ??= startReader()),
		findLines(photo, MOST_LINES),
	]);
	const readings: Reading[] = [];
	for (const line of lines) {
		const { data } = await worker.recognize(await drawLine(line));
		const { letters: _letters, slant: _slant, ...place } = line;
		const text = data.text.trim();
		if (text) readings.push({ ...place, text, confidence: data.confidence });
	}
	return readings;
}
