import { mergeBoxes } from "./boxes";
import type { Box } from "./schemas";

export const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };
const PASSAGE_CROP_ASPECT_RATIO = 1.45;

/** In line heights, so that a short sentence is not magnified. */
const MIN_CROP_WIDTH = 20;
const MAX_CONTEXT_WIDTH = 32;

/** A crop of at most the whole page, as near to centered on `target` as the page's edges allow. */
function centerCrop(target: Box, cropWidth: number, cropHeight: number): Box {
	const width = Math.min(1, cropWidth);
	const height = Math.min(1, cropHeight);
	return {
		x: Math.min(Math.max(target.x + (target.width - width) / 2, 0), 1 - width),
		y: Math.min(
			Math.max(target.y + (target.height - height) / 2, 0),
			1 - height,
		),
		width,
		height,
	};
}

/** Shows all of `highlights`, and all of the passage's `region` unless that would make the text much smaller. */
export function cropToPassage(
	highlights: Box[],
	region: Box | null,
	pageAspectRatio: number,
): Box {
	const [firstLine] = highlights;
	if (!firstLine || !region) return WHOLE_PAGE;
	const lineHeight = firstLine.height / pageAspectRatio;
	const heightPerWidth = pageAspectRatio / PASSAGE_CROP_ASPECT_RATIO;
	const getWidth = ({ width, height }: Box) =>
		Math.max(width, height / heightPerWidth, MIN_CROP_WIDTH * lineHeight) +
		2 * lineHeight;

	const sentence = mergeBoxes(highlights);
	const maxWidth = Math.max(
		getWidth(sentence) * 1.25,
		MAX_CONTEXT_WIDTH * lineHeight,
	);
	// A passage that is too tall still gives the width of its column.
	const targets = [region, { ...sentence, x: region.x, width: region.width }];
	const target = targets.find((box) => getWidth(box) <= maxWidth) ?? sentence;
	const width = getWidth(target);
	return centerCrop(
		target,
		width,
		Math.max(target.height, Math.min(1, width) * heightPerWidth),
	);
}

/** Shows `lines` and almost nothing else. */
export function cropToLines(lines: Box[]): Box {
	const [firstLine] = lines;
	if (!firstLine) return WHOLE_PAGE;
	const bounds = mergeBoxes(lines);
	return centerCrop(
		bounds,
		bounds.width + firstLine.height * 1.5,
		bounds.height + firstLine.height / 3,
	);
}
