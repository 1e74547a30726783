import type { ScrollView, TextInput } from "react-native";

/** Leaves the row or column before in sight. */
const LEAD = 120;

function scrollNear(
	cell: TextInput,
	scroller: ScrollView | null,
	axis: "x" | "y",
): void {
	const frame = scroller?.getNativeScrollRef();
	if (!frame) return;
	cell.measureLayout(frame, (x, y) =>
		scroller?.scrollTo({ [axis]: Math.max(0, { x, y }[axis] - LEAD) }),
	);
}

/** The system scrolls to a field only for its own keyboard. */
export function revealCell(
	cell: TextInput,
	page: ScrollView | null,
	columns: ScrollView | null,
): void {
	scrollNear(cell, page, "y");
	scrollNear(cell, columns, "x");
}
