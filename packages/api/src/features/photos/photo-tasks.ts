import sharp, { type Metadata, type OutputInfo } from "sharp";
import { COVER_PHOTO_SIDE } from "@lidlift/core/games/covers";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import { limits } from "@lidlift/core/limits";
import { PHOTO_SIDE } from "@lidlift/core/photos/routes";

/** The bytes of a picture, or its path. */
export type PhotoSource = Uint8Array | string;

export interface Pixels {
	data: Uint8Array;
	info: OutputInfo;
}

// The cache would keep deleted uploads open.
sharp.cache(false);

const FORMATS = new Set(["jpeg", "png", "webp", "heif"]);

function refuseUnreadable(): never {
	throw invalid(
		"That photo can't be read. Choose a JPEG, PNG or WebP picture.",
	);
}

async function readHeader(source: PhotoSource): Promise<Metadata> {
	return sharp(source, { limitInputPixels: false }).metadata();
}

/** An uploaded picture's pixels, upright and at most `longestSide` across, with nothing else that the file held. */
export async function decodePhoto({
	source,
	longestSide,
}: {
	source: PhotoSource;
	longestSide: number;
}): Promise<Pixels> {
	const { format, width, height } =
		await readHeader(source).catch(refuseUnreadable);
	if (!FORMATS.has(format)) refuseUnreadable();
	if (width * height > limits.photoPixels) {
		throw new ApiError(
			413,
			"too_large",
			`A photo can have at most ${limits.photoPixels / 1e6} megapixels`,
		);
	}
	return sharp(source, { failOn: "error" })
		.autoOrient()
		.resize(longestSide, longestSide, {
			fit: "inside",
			withoutEnlargement: true,
		})
		.flatten({ background: "white" })
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(refuseUnreadable);
}

async function encodeJpeg(
	source: PhotoSource,
	longestSide: number,
): Promise<Uint8Array> {
	const { data, info } = await decodePhoto({ source, longestSide });
	return sharp(data, { raw: info }).jpeg({ quality: 82 }).toBuffer();
}

/** The JPEG that is stored for a score photo. */
export function encodePhoto(source: PhotoSource): Promise<Uint8Array> {
	return encodeJpeg(source, PHOTO_SIDE);
}

export function encodeCoverPhoto(source: PhotoSource): Promise<Uint8Array> {
	return encodeJpeg(source, COVER_PHOTO_SIDE);
}
