import sharp from "sharp";
import { getMedian, type Line } from "./chain-letters";
import type { Plane } from "./find-blobs";

export type Color = [red: number, green: number, blue: number];
export type Channels = [red: Plane, green: Plane, blue: Plane];

/** Selects the pixels of `plane` above `threshold` if `isLight`, and the others if not. */
export interface Mask {
	plane: Plane;
	threshold: number;
	isLight: boolean;
}

const CHANNEL_THRESHOLDS = [40, 65, 90, 115, 140, 165, 190, 215];
const COLOR_DISTANCES = [16, 24, 33, 44, 58];
const CONTRAST_OFFSETS = [10, 24];
const BACKGROUND_BLUR_SIGMA = 18;
const MID_GREY = 128;

/** Global thresholds per channel. Text with its background's luminance still differs in one channel. */
export function createChannelMasks(channels: Channels): Mask[] {
	return channels.flatMap((plane) =>
		CHANNEL_THRESHOLDS.flatMap((threshold) => [
			{ plane, threshold, isLight: true },
			{ plane, threshold, isLight: false },
		]),
	);
}

async function subtractBackground({
	values,
	width,
	height,
}: Plane): Promise<Plane> {
	const background = await sharp(values, {
		raw: { width, height, channels: 1 },
	})
		.blur(BACKGROUND_BLUR_SIGMA)
		.extractChannel(0)
		.raw()
		.toBuffer();
	const differences = new Uint8ClampedArray(values.length);
	for (let index = 0; index < values.length; index++) {
		differences[index] =
			MID_GREY + (values[index] ?? 0) - (background[index] ?? 0);
	}
	return { values: differences, width, height };
}

/** Local thresholds, which follow text through glare and shadow. */
export async function createContrastMasks(channels: Channels): Promise<Mask[]> {
	const planes = await Promise.all(channels.map(subtractBackground));
	return planes.flatMap((plane) =>
		CONTRAST_OFFSETS.flatMap((offset) => [
			{ plane, threshold: MID_GREY + offset, isLight: true },
			{ plane, threshold: MID_GREY - offset, isLight: false },
		]),
	);
}

/** Selects pixels near `color`, which separates text from artwork that is both lighter and darker. */
export function createColorMasks(
	[red, green, blue]: Channels,
	color: Color,
): Mask[] {
	const distances = new Uint8ClampedArray(red.values.length);
	for (let index = 0; index < distances.length; index++) {
		const redDelta = (red.values[index] ?? 0) - color[0];
		const greenDelta = (green.values[index] ?? 0) - color[1];
		const blueDelta = (blue.values[index] ?? 0) - color[2];
		distances[index] = Math.sqrt(
			redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta,
		);
	}
	const plane = { ...red, values: distances };
	return COLOR_DISTANCES.map((threshold) => ({
		plane,
		threshold,
		isLight: false,
	}));
}

/** Samples the middle of each pixel run, which avoids the letters' blurred edges. */
export function getLineColor(channels: Channels, line: Line): Color {
	const runs = line.letters.flatMap((letter) => letter.runs);
	return channels.map(({ values, width }) =>
		getMedian(
			runs.map(
				({ y, from, to }) =>
					values[y * width + Math.floor((from + to) / 2)] ?? 0,
			),
		),
	) as Color;
}
