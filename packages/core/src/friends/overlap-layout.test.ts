import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { overlapRegions } from "./overlap";
import { findRegionAt, fitCircles, getLensPath } from "./overlap-geometry";
import { getOverlapLayout, interpolateLayout } from "./overlap-layout";

const SIZE = { width: 358, height: 236 };
const SMALLEST_SIZE = { width: 288, height: 208 };

const gameCount = fc.oneof(fc.nat(3), fc.nat(100), fc.nat(2000));
const anyCounts = fc.record({
	mine: gameCount,
	both: gameCount,
	theirs: gameCount,
});

function assertForAllLayouts(assertion) {
	fc.assert(
		fc.property(
			anyCounts,
			fc.constantFrom(SIZE, SMALLEST_SIZE),
			(counts, size) => {
				assertion(getOverlapLayout(counts, size), size, counts);
			},
		),
		{ seed: 4, numRuns: 1000 },
	);
}

/** Counts pixels, so it does not depend on the area formula under test. */
function measureRegionAreas(circles) {
	const areas = { mine: 0, both: 0, theirs: 0 };
	for (let x = 0.5; x < SIZE.width; x++) {
		for (let y = 0.5; y < SIZE.height; y++) {
			const region = findRegionAt(circles, { x, y });
			if (region) areas[region]++;
		}
	}
	return areas;
}

function getShares({ mine, both, theirs }) {
	return [mine, both, theirs].map((value) => value / (mine + both + theirs));
}

describe("fitCircles", () => {
	test.each([
		["a partial overlap", { mine: 62, both: 22, theirs: 38 }],
		["nearly equal shelves", { mine: 2, both: 60, theirs: 3 }],
		["disjoint shelves", { mine: 12, both: 0, theirs: 30 }],
		["equal shelves", { mine: 0, both: 14, theirs: 0 }],
		["a subset", { mine: 0, both: 10, theirs: 40 }],
		["a superset", { mine: 40, both: 10, theirs: 0 }],
	])("makes areas proportional to the counts for %s", (_, counts) => {
		const shares = getShares(measureRegionAreas(fitCircles(counts, SIZE)));
		expect(shares).toEqual(
			getShares(counts).map((share) => expect.closeTo(share, 2)),
		);
	});

	test("keeps a shelf of 3 games visible beside one of 2,000", () => {
		const { mine } = fitCircles({ mine: 1, both: 2, theirs: 1998 }, SIZE);
		expect(mine.radius).toBeGreaterThan(5);
	});

	test("keeps both circles inside the bounds", () => {
		assertForAllLayouts(({ circles }, { width, height }) => {
			for (const { x, y, radius } of [circles.mine, circles.theirs])
				expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(radius);
		});
	});
});

describe("getLensPath", () => {
	const createCircles = (myRadius, theirRadius, distance) => ({
		mine: { x: 0, y: 0, radius: myRadius },
		theirs: { x: distance, y: 0, radius: theirRadius },
	});

	test("returns an empty path for disjoint circles", () => {
		expect(getLensPath(createCircles(5, 5, 11))).toBe("");
	});

	test("joins the two intersection points with one arc of each circle", () => {
		expect(getLensPath(createCircles(5, 5, 8))).toBe(
			"M4 -3A5 5 0 0 1 4 3A5 5 0 0 1 4 -3Z",
		);
	});

	test("uses the large arc of a circle whose centre is past the chord", () => {
		expect(getLensPath(createCircles(13, 20, 11))).toBe(
			"M-5 -12A13 13 0 1 1 -5 12A20 20 0 0 1 -5 -12Z",
		);
	});

	test("traces the inner circle of a nested pair", () => {
		expect(getLensPath(createCircles(10, 2, 5))).toBe(
			"M5 -2A2 2 0 0 1 5 2A2 2 0 0 1 5 -2Z",
		);
	});
});

describe("getOverlapLayout", () => {
	test("keeps every corner of an inline label inside its region", () => {
		assertForAllLayouts(({ circles, labels }) => {
			for (const region of overlapRegions) {
				const { x, y, width, height, isCallout } = labels[region];
				if (isCallout) continue;
				for (const offsetX of [1 - width / 2, width / 2 - 1]) {
					const corner = { x: x + offsetX, y: y + height / 2 };
					expect(findRegionAt(circles, corner)).toBe(region);
				}
			}
		});
	});

	test("makes every label at least 44 px wide", () => {
		assertForAllLayouts(({ labels }) => {
			for (const region of overlapRegions)
				expect(labels[region].width).toBeGreaterThanOrEqual(44);
		});
	});

	test("keeps every label inside the bounds", () => {
		assertForAllLayouts(({ labels }, size) => {
			for (const { x, y, width, height } of Object.values(labels)) {
				expect(Math.min(x, size.width - x)).toBeGreaterThanOrEqual(width / 2);
				expect(Math.min(y, size.height - y)).toBeGreaterThanOrEqual(height / 2);
			}
		});
	});

	test("never overlaps two labels", () => {
		const areOverlapping = (a, b) =>
			Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
			Math.abs(a.y - b.y) < (a.height + b.height) / 2;
		assertForAllLayouts(({ labels: { mine, both, theirs } }) => {
			expect(areOverlapping(mine, both)).toBe(false);
			expect(areOverlapping(both, theirs)).toBe(false);
			expect(areOverlapping(mine, theirs)).toBe(false);
		});
	});

	test("starts the leader line of a non-empty lens inside the lens", () => {
		assertForAllLayouts(({ circles, labels }, _, counts) => {
			fc.pre(counts.both > 0);
			expect(findRegionAt(circles, labels.both.leader.start)).toBe("both");
		});
	});

	test.each([
		[3, { mine: 62, both: 22, theirs: 38 }],
		[1, { mine: 0, both: 1, theirs: 0 }],
		[0, { mine: 200, both: 3, theirs: 180 }],
	])("fits %i covers in the lens for %o", (expectedCount, counts) => {
		expect(getOverlapLayout(counts, SIZE).covers.count).toBe(expectedCount);
	});
});

describe("interpolateLayout", () => {
	const from = getOverlapLayout({ mine: 62, both: 22, theirs: 38 }, SIZE);
	const to = getOverlapLayout({ mine: 5, both: 0, theirs: 30 }, SIZE);

	test("returns the target layout at progress 1", () => {
		expect(interpolateLayout(from, to, 1)).toEqual(to);
	});

	test("averages the radii at progress 0.5", () => {
		const expectedRadius =
			(from.circles.mine.radius + to.circles.mine.radius) / 2;
		expect(interpolateLayout(from, to, 0.5).circles.mine.radius).toBeCloseTo(
			expectedRadius,
		);
	});
});
