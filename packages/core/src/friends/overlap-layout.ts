import {
	overlapRegions,
	type OverlapCounts,
	type OverlapRegion,
} from "./overlap";
import {
	fitCircles,
	getHalfChord,
	type Circle,
	type CirclePair,
	type Point,
	type Size,
} from "./overlap-geometry";

/** `x` and `y` are the label's centre. */
export interface RegionLabel extends Point {
	width: number;
	/** The region is too narrow for its label, which is placed below the circles instead. */
	isCallout: boolean;
	/** The region's midpoint on the axis through both centres, where a callout's leader line starts. */
	anchorX: number;
}

export interface OverlapLayout {
	circles: CirclePair;
	labels: Record<OverlapRegion, RegionLabel>;
	/** The row of covers in the lens. */
	covers: { count: number; size: number };
}

export const LABEL_HEIGHT = 52;
export const CALLOUT_HEIGHT = 44;
export const LEADER_HEIGHT = 12;
export const COVER_GAP = 2;

const CALLOUT_WIDTH = 92;
const MIN_LABEL_WIDTHS: OverlapCounts = { mine: 64, both: 44, theirs: 64 };
const LENS_LABEL_HEIGHT = 96;
const LENS_PADDING = 2;
const MIN_COVER_SIZE = 22;
const MAX_COVER_SIZE = 36;
const MAX_COVER_COUNT = 4;

interface Span {
	center: number;
	width: number;
}

/** The widest box of `height`, centred on the axis, that lies inside `region`. */
function getRegionSpan(
	{ mine, theirs }: CirclePair,
	region: OverlapRegion,
	height: number,
): Span {
	const myHalfChord = getHalfChord(mine.radius, height / 2);
	const theirHalfChord = getHalfChord(theirs.radius, height / 2);
	const { left, right } = {
		mine: {
			left: mine.x - myHalfChord,
			right: Math.min(mine.x + myHalfChord, theirs.x - theirs.radius),
		},
		both: {
			left: Math.max(mine.x - myHalfChord, theirs.x - theirHalfChord),
			right: Math.min(mine.x + myHalfChord, theirs.x + theirHalfChord),
		},
		theirs: {
			left: Math.max(theirs.x - theirHalfChord, mine.x + mine.radius),
			right: theirs.x + theirHalfChord,
		},
	}[region];
	return { center: (left + right) / 2, width: Math.max(0, right - left) };
}

function placeLabel(
	circles: CirclePair,
	region: OverlapRegion,
	size: Size,
): RegionLabel {
	const anchorX = getRegionSpan(circles, region, 0).center;
	const { center, width } = getRegionSpan(circles, region, LABEL_HEIGHT);
	if (width >= MIN_LABEL_WIDTHS[region])
		return { x: center, y: circles.mine.y, width, anchorX, isCallout: false };
	const y = size.height - CALLOUT_HEIGHT / 2;
	return { x: anchorX, y, width: CALLOUT_WIDTH, anchorX, isCallout: true };
}

/** Shifts `callouts` in place, so that they neither overlap nor leave the range 0 to `width`. */
function separateCallouts(callouts: RegionLabel[], width: number): void {
	// A callout with a neighbour on its right starts further left, which centres a cluster on its anchors.
	let minX = CALLOUT_WIDTH / 2;
	for (const [index, callout] of callouts.entries()) {
		const neighbourCount = callouts
			.slice(index + 1)
			.filter((next) => next.anchorX - callout.anchorX < CALLOUT_WIDTH).length;
		const preferredX = callout.anchorX - (neighbourCount * CALLOUT_WIDTH) / 2;
		callout.x = Math.max(preferredX, minX);
		minX = callout.x + CALLOUT_WIDTH;
	}
	let maxX = width - CALLOUT_WIDTH / 2;
	for (const callout of [...callouts].reverse()) {
		callout.x = Math.min(callout.x, maxX);
		maxX = callout.x - CALLOUT_WIDTH;
	}
}

function fitCovers(
	circles: CirclePair,
	gameCount: number,
): OverlapLayout["covers"] {
	const { width } = getRegionSpan(circles, "both", LENS_LABEL_HEIGHT);
	const capacity = Math.floor(width / (MIN_COVER_SIZE + COVER_GAP));
	const count = Math.min(capacity, gameCount, MAX_COVER_COUNT);
	if (count === 0) return { count, size: 0 };
	const size = Math.floor((width - LENS_PADDING) / count) - COVER_GAP;
	return { count, size: Math.min(size, MAX_COVER_SIZE) };
}

function mapRegions<Value>(
	getValue: (region: OverlapRegion) => Value,
): Record<OverlapRegion, Value> {
	return {
		mine: getValue("mine"),
		both: getValue("both"),
		theirs: getValue("theirs"),
	};
}

/** The circles shrink to make room for callouts, so the diagram's size never depends on `counts`. */
export function getOverlapLayout(
	counts: OverlapCounts,
	size: Size,
): OverlapLayout {
	const fullSizeCircles = fitCircles(counts, size);
	const hasCallouts = overlapRegions.some(
		(region) => placeLabel(fullSizeCircles, region, size).isCallout,
	);
	const reducedHeight = size.height - CALLOUT_HEIGHT - LEADER_HEIGHT;
	const circles = hasCallouts
		? fitCircles(counts, { width: size.width, height: reducedHeight })
		: fullSizeCircles;

	const labels = mapRegions((region) => placeLabel(circles, region, size));
	separateCallouts(
		Object.values(labels).filter((label) => label.isCallout),
		size.width,
	);
	return { circles, labels, covers: fitCovers(circles, counts.both) };
}

/** An animation frame: `from` at `progress` 0, and `to` at 1. */
export function interpolateLayout(
	from: OverlapLayout,
	to: OverlapLayout,
	progress: number,
): OverlapLayout {
	const interpolateNumber = (start: number, end: number) =>
		start * (1 - progress) + end * progress;
	const interpolatePoint = (start: Point, end: Point) => ({
		x: interpolateNumber(start.x, end.x),
		y: interpolateNumber(start.y, end.y),
	});
	const interpolateCircle = (start: Circle, end: Circle) => ({
		...interpolatePoint(start, end),
		radius: interpolateNumber(start.radius, end.radius),
	});
	const interpolateLabel = (start: RegionLabel, end: RegionLabel) => ({
		...end,
		...interpolatePoint(start, end),
		anchorX: interpolateNumber(start.anchorX, end.anchorX),
	});

	return {
		circles: {
			mine: interpolateCircle(from.circles.mine, to.circles.mine),
			theirs: interpolateCircle(from.circles.theirs, to.circles.theirs),
		},
		labels: mapRegions((region) =>
			interpolateLabel(from.labels[region], to.labels[region]),
		),
		covers: to.covers,
	};
}
