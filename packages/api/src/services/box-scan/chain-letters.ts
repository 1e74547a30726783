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

function median(values: number[]): number {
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

/** The median slope between letters' feet, which a few descenders can't tip. */
function slantOf(letters: Blob[]): number {
	const slopes = letters.flatMap((first, at) =>
		letters
			.slice(at + 1)
			.map(
				(second) =>
					(second.bottom - first.bottom) /
					Math.max(middleOf(second) - middleOf(first), 1),
			),
	);
	return letters.length < 3 ? 0 : Math.atan(median(slopes));
}

function toLine(letters: Blob[]): Line {
	return {
		letters,
		left: Math.min(...letters.map((letter) => letter.left)),
		right: Math.max(...letters.map((letter) => letter.right)),
		top: Math.min(...letters.map((letter) => letter.top)),
		bottom: Math.max(...letters.map((letter) => letter.bottom)),
		letterHeight: median(letters.map(heightOf)),
		slant: slantOf(letters),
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
		const line = toLine(letters);
		if (widthOf(line) > line.letterHeight * 1.4) lines.push(line);
	}
	return lines;
}
