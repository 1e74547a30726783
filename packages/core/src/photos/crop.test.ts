import { expect, test } from "vitest";
import { createCenteredCrop, moveCrop, zoomCrop } from "./crop";

const photo = { width: 1600, height: 1200 };
const crop = createCenteredCrop(photo);

test("starts as the largest centered square", () => {
	expect(crop).toEqual({ x: 200, y: 0, side: 1200 });
});

test("zooms about its center", () => {
	expect(zoomCrop(crop, photo, 2)).toEqual({ x: 500, y: 300, side: 600 });
});

test("stops at the photo's edges", () => {
	expect(moveCrop(crop, photo, 900, -900)).toEqual({
		x: 400,
		y: 0,
		side: 1200,
	});
});

test("stays inside the photo when zoomed out in a corner", () => {
	expect(zoomCrop({ x: 1300, y: 900, side: 300 }, photo, 0.1)).toEqual({
		x: 400,
		y: 0,
		side: 1200,
	});
});
