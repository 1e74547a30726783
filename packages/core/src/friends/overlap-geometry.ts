import type { OverlapCounts, OverlapRegion } from "./overlap";

export interface Point {
	x: number;
	y: number;
}

export interface Size {
	width: number;
	height: number;
}

export interface Bounds extends Size {
	left?: number;
}

export interface Circle extends Point {
	radius: number;
}

/** Both centres have the same y, and `mine.x <= theirs.x`. */
export interface CirclePair {
	mine: Circle;
	theirs: Circle;
}

// These four are fractions of the larger radius.
/** Keeps a tiny shelf visible. Areas are exact up to a size ratio of 1:277. */
const MIN_RADIUS = 0.06;
/** The placeholder outline of a shelf with no games. */
const EMPTY_RADIUS = 0.56;
const DISJOINT_GAP = 0.12;
const NESTED_INSET = 0.05;

const STROKE_MARGIN = 2;
const BISECTION_STEPS = 40;

/** The signed distance from the centre of the circle with `radius` to the common chord. */
function getChordOffset(
	radius: number,
	otherRadius: number,
	distance: number,
): number {
	return (distance ** 2 + radius ** 2 - otherRadius ** 2) / (2 * distance);
}

/** Half the length of the chord at `offset` from the centre; 0 outside the circle. */
export function getHalfChord(radius: number, offset: number): number {
	return Math.sqrt(Math.max(0, radius ** 2 - offset ** 2));
}

function getSegmentArea(radius: number, chordOffset: number): number {
	const halfChord = getHalfChord(radius, chordOffset);
	const halfAngle = Math.atan2(halfChord, chordOffset);
	return radius ** 2 * halfAngle - chordOffset * halfChord;
}

function getLensArea(
	radiusA: number,
	radiusB: number,
	distance: number,
): number {
	if (distance >= radiusA + radiusB) return 0;
	if (distance <= Math.abs(radiusA - radiusB))
		return Math.PI * Math.min(radiusA, radiusB) ** 2;
	return (
		getSegmentArea(radiusA, getChordOffset(radiusA, radiusB, distance)) +
		getSegmentArea(radiusB, getChordOffset(radiusB, radiusA, distance))
	);
}

/** The distance between centres at which the lens covers `lensShare` (0 to 1) of the smaller circle. */
function solveDistance(
	radiusA: number,
	radiusB: number,
	lensShare: number,
): number {
	let low = Math.abs(radiusA - radiusB);
	let high = radiusA + radiusB;
	if (lensShare === 0) return high + DISJOINT_GAP;
	if (lensShare === 1) return Math.max(low / 2, low - NESTED_INSET);

	// The lens area has no closed-form inverse, but it decreases monotonically with the distance.
	const targetArea = lensShare * Math.PI * Math.min(radiusA, radiusB) ** 2;
	for (let step = 0; step < BISECTION_STEPS; step++) {
		const middle = (low + high) / 2;
		if (getLensArea(radiusA, radiusB, middle) > targetArea) low = middle;
		else high = middle;
	}
	return (low + high) / 2;
}

/** Two circles, centred in the bounds, whose areas and intersection are proportional to `counts`. */
export function fitCircles(counts: OverlapCounts, bounds: Bounds): CirclePair {
	const myTotal = counts.mine + counts.both;
	const theirTotal = counts.theirs + counts.both;
	const largerTotal = Math.max(myTotal, theirTotal);
	const getRadius = (total: number) =>
		total === 0
			? EMPTY_RADIUS
			: Math.max(MIN_RADIUS, Math.sqrt(total / largerTotal));

	const myRadius = getRadius(myTotal);
	const theirRadius = getRadius(theirTotal);
	const lensShare =
		counts.both === 0 ? 0 : counts.both / Math.min(myTotal, theirTotal);
	const distance = solveDistance(myRadius, theirRadius, lensShare);

	const left = Math.min(-myRadius, distance - theirRadius);
	const right = Math.max(myRadius, distance + theirRadius);
	const scale = Math.min(
		(bounds.width - 2 * STROKE_MARGIN) / (right - left),
		bounds.height / 2 - STROKE_MARGIN,
	);
	const x = (bounds.left ?? 0) + (bounds.width - (left + right) * scale) / 2;
	const y = bounds.height / 2;
	return {
		mine: { x, y, radius: myRadius * scale },
		theirs: { x: x + distance * scale, y, radius: theirRadius * scale },
	};
}

function formatArc(radius: number, isLargeArc: boolean, end: Point): string {
	return `A${radius} ${radius} 0 ${Number(isLargeArc)} 1 ${end.x} ${end.y}`;
}

/** SVG path data for the intersection. Empty when the circles are disjoint. */
export function getLensPath({ mine, theirs }: CirclePair): string {
	const distance = theirs.x - mine.x;
	if (distance >= mine.radius + theirs.radius) return "";

	const isNested = distance <= Math.abs(mine.radius - theirs.radius);
	const smaller = mine.radius < theirs.radius ? mine : theirs;
	const rightEdge = isNested ? smaller : mine;
	const leftEdge = isNested ? smaller : theirs;
	const chordOffset = isNested
		? 0
		: getChordOffset(mine.radius, theirs.radius, distance);

	const x = rightEdge.x + chordOffset;
	const halfChord = getHalfChord(rightEdge.radius, chordOffset);
	const top = { x, y: mine.y - halfChord };
	const bottom = { x, y: mine.y + halfChord };
	const rightArc = formatArc(rightEdge.radius, x < rightEdge.x, bottom);
	const leftArc = formatArc(leftEdge.radius, x > leftEdge.x, top);
	return `M${top.x} ${top.y}${rightArc}${leftArc}Z`;
}

function containsPoint(circle: Circle, { x, y }: Point): boolean {
	return Math.hypot(x - circle.x, y - circle.y) <= circle.radius;
}

export function findRegionAt(
	{ mine, theirs }: CirclePair,
	point: Point,
): OverlapRegion | null {
	const isInTheirs = containsPoint(theirs, point);
	if (containsPoint(mine, point)) return isInTheirs ? "both" : "mine";
	return isInTheirs ? "theirs" : null;
}
