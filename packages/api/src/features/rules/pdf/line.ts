/** A stretch of text on one baseline. Distances are in points, from the page's top left corner. */
export interface Line {
	text: string;
	left: number;
	right: number;
	baseline: number;
	size: number;
	/** Null where the line mixes fonts. */
	font: string | null;
}

export interface Page {
	height: number;
	lines: Line[];
}

export const CELL_DIVIDER = " | ";

/** The gap between two lines side by side, in ems. */
export function gapBetween(first: Line, second: Line): number {
	return (second.left - first.right) / Math.min(first.size, second.size);
}

export function shareBaseline(first: Line, second: Line): boolean {
	return (
		Math.abs(first.baseline - second.baseline) <
		0.5 * Math.min(first.size, second.size)
	);
}

export function joinLines(first: Line, second: Line, divider: string): Line {
	// A drop capital or a footnote mark must not decide the line's size.
	const longer = first.text.length >= second.text.length ? first : second;
	return {
		...longer,
		text: first.text + divider + second.text,
		left: first.left,
		right: Math.max(first.right, second.right),
		font: first.font === second.font ? first.font : null,
	};
}

/** The value that most of the text has. */
export function commonest<T>(
	lines: Line[],
	valueOf: (line: Line) => T,
): T | undefined {
	const letters = new Map<T, number>();
	for (const line of lines) {
		const value = valueOf(line);
		letters.set(value, (letters.get(value) ?? 0) + line.text.length);
	}
	return [...letters].sort((a, b) => b[1] - a[1])[0]?.[0];
}
