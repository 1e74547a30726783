export interface Size {
	width: number;
	height: number;
}

/** A square, in the pixels of the photo. */
export interface Crop {
	x: number;
	y: number;
	side: number;
}

const MAX_ZOOM = 4;

const clamp = (value: number, min: number, max: number): number =>
	Math.round(Math.min(Math.max(value, min), max));

export function createCenteredCrop({ width, height }: Size): Crop {
	const side = Math.min(width, height);
	return {
		x: Math.floor((width - side) / 2),
		y: Math.floor((height - side) / 2),
		side,
	};
}

/** Stops at the edges of `photo`. */
export function moveCrop(
	{ x, y, side }: Crop,
	photo: Size,
	deltaX: number,
	deltaY: number,
): Crop {
	return {
		x: clamp(x + deltaX, 0, photo.width - side),
		y: clamp(y + deltaY, 0, photo.height - side),
		side,
	};
}

/** Zooms about the center. A `factor` above 1 zooms in. */
export function zoomCrop(crop: Crop, photo: Size, factor: number): Crop {
	const maxSide = Math.min(photo.width, photo.height);
	const side = clamp(
		crop.side / factor,
		Math.ceil(maxSide / MAX_ZOOM),
		maxSide,
	);
	const offset = (crop.side - side) / 2;
	return moveCrop({ ...crop, side }, photo, offset, offset);
}
