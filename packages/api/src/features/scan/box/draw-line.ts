import sharp from "sharp";
import type { Line } from "./chain-letters";

const LETTER_HEIGHT = 32;
const MARGIN = 12;

/** A line's letters alone, level and black on white, as a PNG at the size that Tesseract reads best. */
export async function drawLine(line: Line): Promise<Buffer> {
	const width = line.right - line.left;
	const height = line.bottom - line.top;
	const pixels = Buffer.alloc(width * height, 255);
	for (const { y, from, to } of line.letters.flatMap((letter) => letter.runs)) {
		const rowStart = (y - line.top) * width - line.left;
		pixels.fill(0, rowStart + from, rowStart + to);
	}
	const { data, info } = await sharp(pixels, {
		raw: { width, height, channels: 1 },
	})
		.rotate((-line.slant * 180) / Math.PI, { background: "white" })
		.raw()
		.toBuffer({ resolveWithObject: true });
	return sharp(data, { raw: info })
		.resize(Math.ceil((info.width * LETTER_HEIGHT) / line.letterHeight))
		.extend({
			top: MARGIN,
			bottom: MARGIN,
			left: MARGIN,
			right: MARGIN,
			background: "white",
		})
		.png({ compressionLevel: 1 })
		.toBuffer();
}
