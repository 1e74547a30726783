import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeBoxes } from "./boxes";
import { cropToPassage, WHOLE_PAGE } from "./crop";
import type { Box } from "./schemas";

const ROUNDING_ERROR = 0.002;

const percent = (min: number, max: number) =>
	fc.integer({ min, max }).map((value) => value / 100);
const line = fc.record({
	x: percent(0, 50),
	y: percent(0, 95),
	width: percent(1, 50),
	height: percent(1, 5),
});

function containsBox(outer: Box, inner: Box) {
	const merged = mergeBoxes([outer, inner]);
	return (
		merged.width < outer.width + ROUNDING_ERROR &&
		merged.height < outer.height + ROUNDING_ERROR
	);
}

test("a crop contains every highlight and stays on the page", () => {
	fc.assert(
		fc.property(
			fc.array(line, { minLength: 1 }),
			fc.array(line),
			percent(30, 300),
			(highlights, otherLines, aspectRatio) => {
				const crop = cropToPassage(
					highlights,
					mergeBoxes([...highlights, ...otherLines]),
					aspectRatio,
				);
				expect(containsBox(crop, mergeBoxes(highlights))).toBe(true);
				expect(containsBox(WHOLE_PAGE, crop)).toBe(true);
			},
		),
		{ seed: 1 },
	);
});

test("a passage without positions shows the whole page", () => {
	expect(cropToPassage([], null, 0.7)).toEqual(WHOLE_PAGE);
});
