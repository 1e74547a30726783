export const TITLE_LINE_HEIGHT = 1.15;
/** Slightly more than the pattern's last row, which the title hides. */
export const TITLE_MIN_HEIGHT = "33.5%";
export const TITLE_PADDING_RATIO = 0.07;

const MIN_FONT_SIZE = 9;
const MAX_FONT_RATIO = 0.15;
const MIN_FONT_RATIO = 0.1;
/** The average advance width of Geist Bold, plus a margin. */
const CHARACTER_WIDTH_EM = 0.6;
const MAX_ONE_LINE_LENGTH = 12;
/** How much wider than `CHARACTER_WIDTH_EM` an M or a W is. */
const WIDE_LETTER_EXTRA_EM = 0.3;

function estimateWordWidthEm(word: string): number {
	const wideLetterCount = word.match(/[mw]/gi)?.length ?? 0;
	return (
		word.length * CHARACTER_WIDTH_EM + wideLetterCount * WIDE_LETTER_EXTRA_EM
	);
}

/** The font size for `title` on a cover `size` px wide, and whether two lines may cut it off. */
export function fitCoverTitle(
	title: string,
	size: number,
): { fontSize: number; mayOverflow: boolean } {
	const splitLengths =
		title.length > MAX_ONE_LINE_LENGTH
			? [...title.matchAll(/ /g)].map(({ index }) =>
					Math.max(index, title.length - index - 1, MAX_ONE_LINE_LENGTH),
				)
			: [];
	const lineLength = Math.min(title.length, ...splitLengths);
	// A word that is wider than the line would break between two letters.
	const lineWidthEm = Math.max(
		lineLength * CHARACTER_WIDTH_EM,
		...title.split(" ").map(estimateWordWidthEm),
	);
	const fittingSize = (size * (1 - 2 * TITLE_PADDING_RATIO)) / lineWidthEm;
	const minSize = Math.max(MIN_FONT_SIZE, size * MIN_FONT_RATIO);
	const fontSize = Math.floor(
		Math.max(minSize, Math.min(size * MAX_FONT_RATIO, fittingSize)),
	);
	return { fontSize, mayOverflow: fittingSize < fontSize };
}
