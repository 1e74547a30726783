import type { GestureResponderEvent } from "react-native";
import { getClickCount } from "./click-count";
import { REPEAT_INTERVAL_MS } from "./repeat-interval";

const MAX_DISTANCE_PX = 24;

interface Press {
	x: number;
	y: number;
	timestamp: number;
	clickCount: number | undefined;
	isRepeatable: boolean;
}

// Shared by all controls, because the first tap often replaces the control under the finger.
let lastPress: Press | undefined;

function isDoubleTap(first: Press, second: Press): boolean {
	if (second.clickCount !== undefined) return second.clickCount > 1;
	return (
		second.timestamp - first.timestamp < REPEAT_INTERVAL_MS &&
		Math.hypot(second.x - first.x, second.y - first.y) < MAX_DISTANCE_PX
	);
}

/**
 * Records a press and returns whether its handler should run. The second tap of a double tap is
 * rejected, unless both taps hit repeatable controls.
 */
export function acceptPress(
	event: GestureResponderEvent | undefined,
	{ isRepeatable = false } = {},
): boolean {
	const clickCount = getClickCount();
	// A keyboard or screen reader activation has no coordinates.
	if (event?.nativeEvent?.pageX === undefined)
		return isRepeatable || (clickCount ?? 1) <= 1;

	// The event's own time, since the first tap's render can delay the second tap's handler.
	const { pageX: x, pageY: y, timestamp = event.timeStamp } = event.nativeEvent;
	const press = { x, y, timestamp, clickCount, isRepeatable };
	const isDeliberateRepeat = isRepeatable && lastPress?.isRepeatable;
	if (lastPress && !isDeliberateRepeat && isDoubleTap(lastPress, press))
		return false;
	lastPress = press;
	return true;
}
