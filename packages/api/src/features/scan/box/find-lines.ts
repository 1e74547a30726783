import { sumBy } from "es-toolkit";
import { chainLetters, type Line } from "./chain-letters";
import { findBlobs, type Bounds } from "./find-blobs";
import type { Mask } from "./masks";

function isSameLine(line: Line, other: Line): boolean {
	const edges: (keyof Bounds)[] = ["left", "right", "top", "bottom"];
	return edges.every(
		(edge) => Math.abs(line[edge] - other[edge]) < line.letterHeight * 0.15,
	);
}

/** Favors large lines that many masks detect, because text keeps its outline across thresholds and artwork does not. */
function scoreLine(line: Line, detectionCount: number): number {
	// Joined letters form one blob, so the width gives a second estimate of their count.
	const aspectRatio = (line.right - line.left) / line.letterHeight;
	const letterCount = Math.max(line.letters.length, aspectRatio * 0.7);
	return (
		line.letterHeight * Math.min(letterCount, 6) * Math.min(detectionCount, 6)
	);
}

function getPixelCount(line: Line): number {
	return sumBy(line.letters, (letter) => letter.area);
}

/** Picks a stroke weight just below the median, at which letters neither break up nor merge. */
function pickClearestDetection(detections: Line[]): Line | undefined {
	const sorted = detections.toSorted(
		(a, b) => getPixelCount(a) - getPixelCount(b),
	);
	return sorted[Math.floor(sorted.length * 0.4)];
}

/** Returns one group of detections per distinct line. */
function detectLines(masks: Mask[]): Line[][] {
	const groups: [Line, ...Line[]][] = [];
	for (const { plane, threshold, isLight } of masks) {
		for (const line of chainLetters(
			findBlobs(plane, threshold, isLight),
			plane,
		)) {
			const group = groups.find(([first]) => isSameLine(first, line));
			if (group) group.push(line);
			else groups.push([line]);
		}
	}
	return groups;
}

/** Returns the `maxCount` most title-like lines. Tesseract needs them isolated, because it reads artwork as text. */
export function findLines(masks: Mask[], maxCount: number): Line[] {
	// Light text and its dark outline have the same bounds, so each polarity is grouped separately.
	const groups = [
		...detectLines(masks.filter((mask) => mask.isLight)),
		...detectLines(masks.filter((mask) => !mask.isLight)),
	];
	return groups
		.flatMap((detections) => {
			const line = pickClearestDetection(detections);
			return line ? { line, score: scoreLine(line, detections.length) } : [];
		})
		.sort((a, b) => b.score - a.score)
		.slice(0, maxCount)
		.map(({ line }) => line);
}
