import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";
import { invalid } from "@lidlift/core/http/api-error";
import { PHOTO_SIDE } from "@lidlift/core/photos/routes";

/**
 * A JPEG of the size that the server keeps, as a data URI, which can wait in the offline queue.
 * It is drawn afresh, so its location never leaves the device.
 */
export async function shrinkPhoto(uri: string): Promise<string> {
	const original = await ImageManipulator.manipulate(uri).renderAsync();
	const { width, height } = original;
	const scale = Math.min(1, PHOTO_SIDE / Math.max(width, height));
	const reduced = await ImageManipulator.manipulate(uri)
		.resize({ width: Math.ceil(width * scale) })
		.renderAsync();
	const saved = await reduced.saveAsync({
		format: SaveFormat.JPEG,
		compress: 0.7,
		base64: true,
	});
	return `data:image/jpeg;base64,${saved.base64}`;
}

/** Null when the person backs out. */
export async function pickPhoto(
	source: "camera" | "library",
): Promise<string | null> {
	if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
		throw invalid(
			"Allow the camera in your device's settings, or choose a photo",
		);
	}
	const launch =
		source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
	try {
		const picked = (await launch({ mediaTypes: "images" })).assets?.[0];
		return picked ? await shrinkPhoto(picked.uri) : null;
	} catch {
		throw invalid("That photo can't be read. Choose another.");
	}
}
