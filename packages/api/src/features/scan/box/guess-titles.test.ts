import { expect, test } from "vitest";
import { guessTitleColors, guessTitles } from "./guess-titles";
import type { Reading } from "./read-box";

function createReading(overrides: Partial<Reading>): Reading {
	return {
		text: "AZUL",
		left: 0,
		right: 400,
		top: 0,
		bottom: 80,
		letterHeight: 80,
		confidence: 85,
		color: [240, 240, 240],
		...overrides,
	};
}

test("ranks a word above larger artwork that is misread as short tokens", () => {
	const artwork = createReading({ text: "B ra 4", letterHeight: 300 });
	expect(guessTitles([artwork, createReading({})])[0]?.text).toBe("azul");
});

test("returns similar text colors once", () => {
	const readings = [
		createReading({ color: [240, 240, 240] }),
		createReading({ color: [235, 242, 238] }),
		createReading({ color: [200, 30, 30] }),
	];
	expect(guessTitleColors(readings)).toEqual([
		[240, 240, 240],
		[200, 30, 30],
	]);
});
