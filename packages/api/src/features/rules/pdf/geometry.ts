/** An axis-aligned rectangle with `minX <= maxX` and `minY <= maxY`, unless it is empty. */
export interface Bounds {
	minX: number;
	minY: number;
	maxX: number;
	maxY: number;
}

export type Point = [x: number, y: number];
export type Transform = (point: Point) => Point;

export function getBounds(points: Point[]): Bounds {
	return points.reduce(
		(bounds, [x, y]) => ({
			minX: Math.min(bounds.minX, x),
			minY: Math.min(bounds.minY, y),
			maxX: Math.max(bounds.maxX, x),
			maxY: Math.max(bounds.maxY, y),
		}),
		{ minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity },
	);
}

export function containsPoint(bounds: Bounds, [x, y]: Point): boolean {
	return (
		x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY
	);
}
