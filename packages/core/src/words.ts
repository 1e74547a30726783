const wholeNumbers = new Intl.NumberFormat("en");

export function formatCount(count: number): string {
	return wholeNumbers.format(count);
}

/** "1 play", "3,000 plays". */
export function plural(count: number, one: string, many = `${one}s`): string {
	return `${formatCount(count)} ${count === 1 ? one : many}`;
}
