import { REPEAT_INTERVAL_MS } from "./repeat-interval";

let isTouch = false;
let clickCount = 1;
let lastKeyEvent: KeyboardEvent | undefined;

function isRepeatedEnter(event: KeyboardEvent): boolean {
	return (
		event.key === "Enter" &&
		lastKeyEvent?.key === "Enter" &&
		event.target === lastKeyEvent.target &&
		event.timeStamp - lastKeyEvent.timeStamp < REPEAT_INTERVAL_MS
	);
}

// Tracked on the window: responder events omit `detail`, and Safari reports every click's `pointerType` as "mouse".
const CAPTURE = { capture: true };
window.addEventListener(
	"pointerdown",
	({ pointerType }) => {
		isTouch = pointerType !== "mouse";
	},
	CAPTURE,
);
window.addEventListener(
	"mousedown",
	({ detail }) => {
		clickCount = detail;
	},
	CAPTURE,
);
window.addEventListener(
	"keydown",
	(event) => {
		isTouch = false;
		clickCount = isRepeatedEnter(event) ? 2 : 1;
		lastKeyEvent = event;
	},
	CAPTURE,
);

export function getClickCount(): number | undefined {
	return isTouch ? undefined : clickCount;
}
