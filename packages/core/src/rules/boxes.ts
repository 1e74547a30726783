import type { Box } from "./schemas";

function roundFraction(value: number): number {
	return Math.round(value * 1000) / 1000;
}

/** The smallest box that contains all of `boxes`, which must not be empty. */
export function mergeBoxes(boxes: Box[]): Box {
	const x = Math.min(...boxes.map((box) => box.x));
	const y = Math.min(...boxes.map((box) => box.y));
	const right = Math.max(...boxes.map((box) => box.x + box.width));
	const bottom = Math.max(...boxes.map((box) => box.y + box.height));
	return {
		x: roundFraction(x),
		y: roundFraction(y),
		width: roundFraction(right - x),
		height: roundFraction(bottom - y),
	};
}
