import { median, round } from "es-toolkit";
import { PSM, type Line } from "tesseract.js";
import { startOcrWorker } from "../../../ocr-worker";
import type { Word } from "../layout/lines";
import type { PageScan } from "./page-image-tasks";

/** From 0 to 100. Tesseract reads pictures as lines with less. */
const MIN_LINE_CONFIDENCE = 60;
/** Estimated sizes that are this close to the page's median are the body size. */
const BODY_SIZE_TOLERANCE = 0.2;

function toWords(
	lines: Line[],
	{ width, height, pixelsPerPoint }: PageScan,
): Word[] {
	const bodyHeight = median(
		lines.map(({ rowAttributes }) => rowAttributes.rowHeight),
	);
	return lines.flatMap(({ words, baseline, rowAttributes: { rowHeight } }) => {
		const isBodySize =
			Math.abs(rowHeight / bodyHeight - 1) < BODY_SIZE_TOLERANCE;
		return words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
			text,
			left: x0 / pixelsPerPoint,
			right: x1 / pixelsPerPoint,
			baseline: baseline.y0 / pixelsPerPoint,
			size: round((isBodySize ? bodyHeight : rowHeight) / pixelsPerPoint, 1),
			font: "",
			box: {
				x: x0 / width,
				y: y0 / height,
				width: (x1 - x0) / width,
				height: (y1 - y0) / height,
			},
		}));
	});
}

export async function recognizePage(scan: PageScan): Promise<Word[]> {
	const worker = await startOcrWorker(PSM.AUTO);
	try {
		const { data } = await worker.recognize(
			Buffer.from(scan.png),
			{},
			{ blocks: true, text: false },
		);
		const lines = (data.blocks ?? [])
			.flatMap(({ paragraphs }) => paragraphs)
			.flatMap((paragraph) => paragraph.lines)
			.filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE);
		return toWords(lines, scan);
	} finally {
		await worker.terminate();
	}
}
