import type { View } from "react-native";

const OUTPUT_WIDTH_PX = 1080;
/** For each font and cover. A cover that takes longer is replaced by its drawing. */
const RESOURCE_TIMEOUT_MS = 5000;

/** The copy gets computed styles, and Chromium computes `display: -webkit-box` to a value that has no ellipsis. */
function restoreLineClamp(node: Node): void {
	if (node instanceof HTMLElement && Number(node.style.webkitLineClamp) > 0)
		node.style.display = "-webkit-box";
}

/**
 * Returns an object URL for a PNG of `view`. Not react-native-view-shot, whose web renderer
 * ignores text truncation and `object-fit`, and gives only the screen's resolution.
 */
export async function capturePicture(view: View): Promise<string> {
	const element = view as unknown as HTMLElement;
	const [{ domToBlob }] = await Promise.all([
		import("modern-screenshot"),
		document.fonts.ready,
	]);
	const blob = await domToBlob(element, {
		type: "image/png",
		scale: OUTPUT_WIDTH_PX / element.offsetWidth,
		timeout: RESOURCE_TIMEOUT_MS,
		onCloneEachNode: restoreLineClamp,
	});
	return URL.createObjectURL(blob);
}

/** A browser displays an image from another origin, but does not let the page read its pixels. */
export function canCaptureImage(uri: string): boolean {
	return ["data:", "/", `${location.origin}/`].some((prefix) =>
		uri.startsWith(prefix),
	);
}
