let isTouch = false;
let clickCount = 1;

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
	() => {
		isTouch = false;
		clickCount = 1;
	},
	CAPTURE,
);

export function getClickCount(): number | undefined {
	return isTouch ? undefined : clickCount;
}
