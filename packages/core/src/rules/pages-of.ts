/** Each page once, in the order of first mention. */
export function pagesOf(texts: { page: number }[]): number[] {
	return [...new Set(texts.map(({ page }) => page))];
}
