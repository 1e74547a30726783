import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { COVER_PHOTO_SIDE } from "@lidlift/core/games/covers";
import type { Crop, Size } from "@lidlift/core/photos/crop";

export interface Photo extends Size {
	uri: string;
}

export async function measurePhoto(uri: string): Promise<Photo> {
	const { width, height } =
		await ImageManipulator.manipulate(uri).renderAsync();
	return { uri, width, height };
}

/** Returns a data URI, which can wait in the offline queue. */
export async function cropPhoto(
	uri: string,
	{ x, y, side }: Crop,
): Promise<string> {
	const image = await ImageManipulator.manipulate(uri)
		.crop({ originX: x, originY: y, width: side, height: side })
		.resize({ width: Math.min(side, COVER_PHOTO_SIDE) })
		.renderAsync();
	const { base64 } = await image.saveAsync({
		format: SaveFormat.JPEG,
		compress: 0.85,
		base64: true,
	});
	return `data:image/jpeg;base64,${base64}`;
}
