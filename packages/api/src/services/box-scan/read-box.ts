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

export interface OcrPass {
	/** In degrees clockwise, applied before recognition. */
	rotation: number;
	/** The longest side in pixels. */
	maxImageSize: number;
	maxLineCount: number;
}

// The package has no types.
const english: { code: string; langPath: string; gzip: boolean } =
	createRequire(import.meta.url)("@tesseract.js-data/eng");

let ocrWorker: Promise<Worker> | undefined;

async function startOcrWorker(): Promise<Worker> {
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

/** Runs in a worker thread. The Tesseract worker is created once per thread. */
export async function readBox({
	path,
	rotation,
	maxImageSize,
	maxLineCount,
}: OcrPass & { path: string }): Promise<Reading[]> {
	const photo = await decodePhoto(path, maxImageSize);
	const [worker, lines] = await Promise.all([
		(ocrWorker ??= startOcrWorker()),
		findLines(photo.rotate(rotation), maxLineCount),
	]);
	const readings: Reading[] = [];
	for (const line of lines) {
		const { data } = await worker.recognize(await drawLine(line));
		const { letters: _letters, slant: _slant, ...geometry } = line;
		const text = data.text.trim();
		if (text) readings.push({ ...geometry, text, confidence: data.confidence });
	}
	return readings;
}
