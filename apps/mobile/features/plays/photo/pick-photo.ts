import { PHOTO_SIDE } from "@lidlift/core/routes/photos";
import { invalid } from "@lidlift/core/refusal";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";

export interface Photo {
	/** A temporary file. */
	uri: string;
	/** The same picture as text, which can wait in the offline queue. */
	dataUri: string;
}

/** A JPEG of the size that the server keeps. It is drawn afresh, so its location never leaves the device. */
export async function shrinkPhoto(uri: string): Promise<Photo> {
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
	return { uri: saved.uri, dataUri: `data:image/jpeg;base64,${saved.base64}` };
}

/** Null when the person backs out. */
export async function pickPhoto(
	source: "camera" | "library",
): Promise<Photo | null> {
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
