/** Values for `maxFontSizeMultiplier`, which limits the system's text size setting. */
export const MAX_FONT_SCALE = {
	regular: 2,
	/** For text that is already large, or whose cell has a fixed share of the width. */
	compact: 1.4,
};
