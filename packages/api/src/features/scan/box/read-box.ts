import sharp, { type Sharp } from "sharp";
import { PSM, type Worker } from "tesseract.js";
import { startOcrWorker } from "../../../ocr-worker";
import type { Pixels } from "../../photos/photo-tasks";
import { drawLine } from "./draw-line";
import type { Bounds, Plane } from "./find-blobs";
import { findLines } from "./find-lines";
import {
	createChannelMasks,
	createColorMasks,
	createContrastMasks,
	getLineColor,
	type Channels,
	type Color,
	type Mask,
} from "./masks";

// A scan decodes its photo in the process that reads it, so it needs only one share of the memory budget.
export { decodePhoto } from "../../photos/photo-tasks";

/** A line of print on the box. */
export interface Reading extends Bounds {
	text: string;
	color: Color;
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
	/** If set, lines are found by these colors and by local contrast instead of global thresholds. */
	textColors?: Color[];
}

let ocrWorker: Promise<Worker> | undefined;

async function extractChannel(
	photo: Sharp,
	channel: 0 | 1 | 2,
): Promise<Plane> {
	const { data, info } = await photo
		.clone()
		.extractChannel(channel)
		.raw()
		.toBuffer({ resolveWithObject: true });
	return {
		values: new Uint8ClampedArray(data),
		width: info.width,
		height: info.height,
	};
}

async function createMasks(
	channels: Channels,
	textColors: Color[] | undefined,
): Promise<Mask[]> {
	if (!textColors) return createChannelMasks(channels);
	return [
		...textColors.flatMap((color) => createColorMasks(channels, color)),
		...(await createContrastMasks(channels)),
	];
}

/** The Tesseract worker is created once for each isolated process. */
export async function readBox({
	pixels,
	rotation,
	maxLineCount,
	textColors,
}: OcrPass & { pixels: Pixels }): Promise<Reading[]> {
	const photo = sharp(pixels.data, { raw: pixels.info }).rotate(rotation);
	const channels = await Promise.all([
		extractChannel(photo, 0),
		extractChannel(photo, 1),
		extractChannel(photo, 2),
	]);
	const lines = findLines(
		await createMasks(channels, textColors),
		maxLineCount,
	);

	const worker = await (ocrWorker ??= startOcrWorker(PSM.SINGLE_LINE));
	const readings: Reading[] = [];
	for (const line of lines) {
		const { data } = await worker.recognize(await drawLine(line));
		const text = data.text.trim();
		if (text === "") continue;
		const { letters: _letters, slant: _slant, ...geometry } = line;
		const color = getLineColor(channels, line);
		readings.push({ ...geometry, text, color, confidence: data.confidence });
	}
	return readings;
}
