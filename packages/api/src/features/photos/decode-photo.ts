import sharp, { type Metadata, type Sharp } from "sharp";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import { limits } from "@lidlift/core/limits";

const FORMATS = new Set(["jpeg", "png", "webp", "heif"]);

function refuseUnreadable(): never {
	throw invalid(
		"That photo can't be read. Choose a JPEG, PNG or WebP picture.",
	);
}

async function readHeader(source: Buffer | string): Promise<Metadata> {
	return sharp(source, { limitInputPixels: false }).metadata();
}

/** An uploaded picture's pixels, upright and at most `longestSide` across, with nothing else that the file held. */
export async function decodePhoto(
	source: Buffer | string,
	longestSide: number,
): Promise<Sharp> {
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
	const { data, info } = await sharp(source, { failOn: "error" })
		.autoOrient()
		.resize(longestSide, longestSide, {
			fit: "inside",
			withoutEnlargement: true,
		})
		.flatten({ background: "white" })
		.raw()
		.toBuffer({ resolveWithObject: true })
		.catch(refuseUnreadable);
	return sharp(data, { raw: info });
}
