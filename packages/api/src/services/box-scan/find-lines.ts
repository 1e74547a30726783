import type { Sharp } from "sharp";
import { chainLetters, type Line } from "./chain-letters";
import { findBlobs, type Bounds, type Plane } from "./find-blobs";

const THRESHOLDS = [40, 65, 90, 115, 140, 165, 190, 215];

/** Lettering as bright as its ground still stands out in one of the colours. */
function planesOf(photo: Sharp): Promise<Plane[]> {
	return Promise.all(
		(["red", "green", "blue"] as const).map(async (colour) => {
			const { data, info } = await photo
				.clone()
				.extractChannel(colour)
				.raw()
				.toBuffer({ resolveWithObject: true });
			return { values: data, width: info.width, height: info.height };
		}),
	);
}

function isSameLine(line: Line, other: Line): boolean {
	const edges: (keyof Bounds)[] = ["left", "right", "top", "bottom"];
	return edges.every(
		(edge) => Math.abs(line[edge] - other[edge]) < line.letterHeight * 0.15,
	);
}

/** Large type counts most. Print keeps its outline at many thresholds, where artwork melts from one to the next. */
function promiseOf(line: Line, sightings: number): number {
	const letters = Math.min(line.letters.length, 6);
	return line.letterHeight * letters * Math.min(sightings, 6);
}

/** The sighting in which the letters stand apart the most often, at a middling weight of stroke. */
function clearestOf(sightings: Line[]): Line | undefined {
	const inkOf = (line: Line): number =>
		line.letters.reduce((ink, letter) => ink + letter.area, 0);
	const ordered = sightings.toSorted((a, b) => inkOf(a) - inkOf(b));
	return ordered[Math.floor(ordered.length * 0.4)];
}

/**
 * The rows of shapes that look most like a title. Text recognition fails on a whole box, whose
 * artwork it takes for print, so the lettering is first lifted out at every threshold and colour.
 */
export async function findLines(photo: Sharp, most: number): Promise<Line[]> {
	const planes = await planesOf(photo);
	const found = [true, false].flatMap((light) => {
		const groups: [Line, ...Line[]][] = [];
		for (const plane of planes) {
			for (const threshold of THRESHOLDS) {
				const blobs = findBlobs(plane, threshold, light);
				for (const line of chainLetters(blobs, plane)) {
					const group = groups.find(([first]) => isSameLine(first, line));
					if (group) group.push(line);
					else groups.push([line]);
				}
			}
		}
		return groups;
	});
	return found
		.flatMap((sightings) => {
			const line = clearestOf(sightings);
			return line ? { line, promise: promiseOf(line, sightings.length) } : [];
		})
		.sort((a, b) => b.promise - a.promise)
		.slice(0, most)
		.map(({ line }) => line);
}
