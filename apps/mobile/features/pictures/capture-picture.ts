import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Returns the URI of a temporary PNG of `view`. */
export function capturePicture(view: View): Promise<string> {
	return captureRef(view, { format: "png", result: "tmpfile" }).then(toFileUri);
}

/** `captureRef` returns a URI on Android and a path on iOS. */
function toFileUri(location: string): string {
	return location.startsWith("/") ? `file://${location}` : location;
}

/** A phone captures every image that it can display. */
export const canCaptureImage: (uri: string) => boolean = () => true;
