/** An axis-aligned rectangle with `minX <= maxX` and `minY <= maxY`, unless it is empty. */
export interface Bounds {
	minX: number;
	minY: number;
	maxX: number;
	maxY: number;
}

export type Point = Record<"x" | "y", number>;
export type Transform = (point: Point) => Point;

export function getBounds(points: Point[]): Bounds {
	let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
	for (const { x, y } of points) {
		minX = Math.min(minX, x);
		minY = Math.min(minY, y);
		maxX = Math.max(maxX, x);
		maxY = Math.max(maxY, y);
	}
	return { minX, minY, maxX, maxY };
}

export function overlaps(a: Bounds, b: Bounds): boolean {
	return (
		a.minX <= b.maxX && b.minX <= a.maxX && a.minY <= b.maxY && b.minY <= a.maxY
	);
}
