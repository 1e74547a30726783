import type { Box } from "@lidlift/core/rules/schemas";

export interface PageLocation {
	rulebookId: string;
	page: number;
	highlights?: Box[];
}

/** For the reader's `mark` URL parameter. */
export function formatHighlights(highlights: Box[]): string {
	return highlights
		.map(({ x, y, width, height }) => [x, y, width, height].join("-"))
		.join("_");
}

export function parseHighlights(text: string): Box[] {
	return text.split("_").flatMap((part) => {
		const [x = NaN, y = NaN, width = NaN, height = NaN] = part
			.split("-")
			.map(Number);
		return [x, y, width, height].every((value) => value >= 0 && value <= 1)
			? { x, y, width, height }
			: [];
	});
}

export function getReaderHref({
	rulebookId,
	page,
	highlights = [],
}: PageLocation): string {
	const mark =
		highlights.length > 0 ? `&mark=${formatHighlights(highlights)}` : "";
	return `/rulebooks/${rulebookId}?page=${page}${mark}`;
}
