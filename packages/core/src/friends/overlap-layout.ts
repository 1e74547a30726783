import {
	overlapRegions,
	type OverlapCounts,
	type OverlapRegion,
} from "./overlap";
import {
	fitCircles,
	getHalfChord,
	type Bounds,
	type Circle,
	type CirclePair,
	type Point,
	type Size,
} from "./overlap-geometry";

/** `x` and `y` are the label's centre. */
export interface RegionLabel extends Point, Size {
	/** The region is too narrow for its label, which is placed outside the circles instead. */
	isCallout: boolean;
	/** The line from the region to a callout. It has zero length for an inline label. */
	leader: { start: Point; end: Point };
}

export interface OverlapLayout {
	circles: CirclePair;
	labels: Record<OverlapRegion, RegionLabel>;
	/** The row of covers in the lens. */
	covers: { count: number; size: number };
}

export const COVER_GAP = 2;

const MIN_LABEL_WIDTH = 46;
const LABEL_HEIGHT = 56;
const LABEL_WITH_COVERS_HEIGHT = 96;
const SIDE_CALLOUT: Size = { width: 52, height: LABEL_HEIGHT };
const LENS_CALLOUT: Size = { width: 64, height: 44 };
const LEADER_LENGTH = 8;
const MIN_COVER_SIZE = 20;
const MAX_COVER_SIZE = 32;
const MAX_COVER_COUNT = 4;

/** The widest box of `height`, centred on the axis through both centres, that lies inside `region`. */
function getRegionSpan(
	{ mine, theirs }: CirclePair,
	region: OverlapRegion,
	height: number,
): { x: number; width: number } {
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
	return { x: (left + right) / 2, width: Math.max(0, right - left) };
}

function placeInlineLabel(
	circles: CirclePair,
	region: OverlapRegion,
): RegionLabel {
	const { x, width } = getRegionSpan(circles, region, LABEL_HEIGHT);
	const center = { x, y: circles.mine.y };
	const leader = { start: center, end: center };
	return { ...center, width, height: LABEL_HEIGHT, isCallout: false, leader };
}

/** Left of both circles for "mine", and right of them for "theirs". */
function placeSideCallout(
	{ mine, theirs }: CirclePair,
	side: keyof CirclePair,
): RegionLabel {
	const direction = side === "mine" ? -1 : 1;
	const edgeX =
		side === "mine"
			? Math.min(mine.x - mine.radius, theirs.x - theirs.radius)
			: Math.max(mine.x + mine.radius, theirs.x + theirs.radius);
	const start = { x: edgeX, y: mine.y };
	const end = { x: edgeX + direction * LEADER_LENGTH, y: mine.y };
	const x = end.x + (direction * SIDE_CALLOUT.width) / 2;
	return {
		...SIDE_CALLOUT,
		x,
		y: end.y,
		isCallout: true,
		leader: { start, end },
	};
}

/** Below both circles. */
function placeLensCallout(circles: CirclePair): RegionLabel {
	const { mine, theirs } = circles;
	const { x } = getRegionSpan(circles, "both", 0);
	const start = { x, y: mine.y };
	const end = { x, y: mine.y + Math.max(mine.radius, theirs.radius) };
	const y = end.y + LENS_CALLOUT.height / 2;
	return { ...LENS_CALLOUT, x, y, isCallout: true, leader: { start, end } };
}

/** The part of `size` that is left for the circles once `calloutRegions` have their space. */
function getCircleBounds(
	size: Size,
	calloutRegions: readonly OverlapRegion[],
): Bounds {
	const sideWidth = SIDE_CALLOUT.width + LEADER_LENGTH;
	const left = calloutRegions.includes("mine") ? sideWidth : 0;
	const right = calloutRegions.includes("theirs") ? sideWidth : 0;
	const bottom = calloutRegions.includes("both") ? LENS_CALLOUT.height : 0;
	return {
		left,
		width: size.width - left - right,
		height: size.height - bottom,
	};
}

/** Making room for one callout shrinks the circles, which can force another, so this repeats until stable. */
function fitCirclesAndCallouts(
	counts: OverlapCounts,
	size: Size,
	calloutRegions: readonly OverlapRegion[] = [],
): { circles: CirclePair; calloutRegions: readonly OverlapRegion[] } {
	const circles = fitCircles(counts, getCircleBounds(size, calloutRegions));
	const narrowRegion = overlapRegions.find(
		(region) =>
			!calloutRegions.includes(region) &&
			getRegionSpan(circles, region, LABEL_HEIGHT).width < MIN_LABEL_WIDTH,
	);
	return narrowRegion
		? fitCirclesAndCallouts(counts, size, [...calloutRegions, narrowRegion])
		: { circles, calloutRegions };
}

function fitCovers(
	circles: CirclePair,
	gameCount: number,
): OverlapLayout["covers"] {
	const { width } = getRegionSpan(circles, "both", LABEL_WITH_COVERS_HEIGHT);
	const capacity = Math.floor(width / (MIN_COVER_SIZE + COVER_GAP));
	const count = Math.min(capacity, gameCount, MAX_COVER_COUNT);
	if (count === 0) return { count, size: 0 };
	const size = Math.floor(width / count) - COVER_GAP;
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

/** Everything fits inside `size` for any `counts`, so a filter change never moves the content below. */
export function getOverlapLayout(
	counts: OverlapCounts,
	size: Size,
): OverlapLayout {
	const { circles, calloutRegions } = fitCirclesAndCallouts(counts, size);
	const labels = mapRegions((region) => {
		if (!calloutRegions.includes(region))
			return placeInlineLabel(circles, region);
		return region === "both"
			? placeLensCallout(circles)
			: placeSideCallout(circles, region);
	});
	const coverCount = labels.both.isCallout ? 0 : counts.both;
	return { circles, labels, covers: fitCovers(circles, coverCount) };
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
		leader: {
			start: interpolatePoint(start.leader.start, end.leader.start),
			end: interpolatePoint(start.leader.end, end.leader.end),
		},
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
