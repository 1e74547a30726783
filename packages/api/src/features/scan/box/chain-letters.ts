import type { Blob, Bounds, Plane } from "./find-blobs";

/** Blobs that stand side by side as the letters of a line do. */
export interface Line extends Bounds {
	letters: Blob[];
	letterHeight: number;
	/** Of the baseline, in radians; positive where it falls to the right. */
	slant: number;
}

const SMALLEST_LETTER = 12;

const heightOf = ({ top, bottom }: Bounds): number => bottom - top;
const widthOf = ({ left, right }: Bounds): number => right - left;
const middleOf = ({ left, right }: Bounds): number => (left + right) / 2;

export function getMedian(values: number[]): number {
	return values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
}

/** A wide blob passes too: in script type a whole word is joined up. */
function couldBeLetter(blob: Blob, plane: Plane): boolean {
	const [width, height] = [widthOf(blob), heightOf(blob)];
	const fill = blob.area / (width * height);
	return (
		height >= SMALLEST_LETTER &&
		height < plane.height / 3 &&
		width < height * 8 &&
		fill > 0.14 &&
		(fill < 0.85 || width < height)
	);
}

function couldFollow(last: Blob, next: Blob): boolean {
	const shorter = Math.min(heightOf(last), heightOf(next));
	const taller = Math.max(heightOf(last), heightOf(next));
	const shared =
		Math.min(last.bottom, next.bottom) - Math.max(last.top, next.top);
	return (
		taller < shorter * 2.2 &&
		shared > shorter * 0.55 &&
		next.left - last.right < taller * 1.1 &&
		next.right > last.right &&
		next.left > middleOf(last) - taller * 0.1
	);
}

/** The least-squares slope through all pixels. */
function getPixelSlope(letters: Blob[]): number {
	const runs = letters.flatMap((letter) => letter.runs);
	let [count, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
	for (const { y, from, to } of runs) {
		const length = to - from;
		const runSumX = (length * (from + to)) / 2;
		count += length;
		sumX += runSumX;
		sumY += length * y;
		sumXX += (to * to * to - from * from * from) / 3;
		sumXY += runSumX * y;
	}
	return (count * sumXY - sumX * sumY) / (count * sumXX - sumX * sumX);
}

/** The median slope between the letters' bottom edges, which is robust to descenders. */
function getBaselineSlope(letters: Blob[]): number {
	const slopes = letters.flatMap((first, index) =>
		letters
			.slice(index + 1)
			.map(
				(second) =>
					(second.bottom - first.bottom) /
					Math.max(middleOf(second) - middleOf(first), 1),
			),
	);
	return getMedian(slopes);
}

function getSlant(letters: Blob[]): number {
	// Joined letters give too few bottom edges for a median.
	const getSlope = letters.length < 4 ? getPixelSlope : getBaselineSlope;
	return Math.atan(getSlope(letters));
}

function createLine(letters: Blob[]): Line {
	return {
		letters,
		left: Math.min(...letters.map((letter) => letter.left)),
		right: Math.max(...letters.map((letter) => letter.right)),
		top: Math.min(...letters.map((letter) => letter.top)),
		bottom: Math.max(...letters.map((letter) => letter.bottom)),
		letterHeight: getMedian(letters.map(heightOf)),
		slant: getSlant(letters),
	};
}

export function chainLetters(blobs: Blob[], plane: Plane): Line[] {
	const unused = new Set(
		blobs
			.filter((blob) => couldBeLetter(blob, plane))
			.sort((a, b) => a.left - b.left),
	);
	const lines: Line[] = [];
	for (const first of unused) {
		const letters: Blob[] = [];
		let last = first;
		for (const next of unused) {
			if (next !== first && !couldFollow(last, next)) continue;
			letters.push(next);
			unused.delete(next);
			last = next;
		}
		const line = createLine(letters);
		if (widthOf(line) > line.letterHeight * 1.4) lines.push(line);
	}
	return lines;
}
