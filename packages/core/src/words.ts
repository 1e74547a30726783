/** "12,345.6". Not Intl.NumberFormat, whose first use loads locale data and delays the first screen. */
export function formatCount(count: number): string {
	return String(count).replace(/\d+/, (integerDigits) =>
		integerDigits.replace(/\B(?=(\d{3})+$)/g, ","),
	);
}

/** "1 play", "3,000 plays". */
export function plural(count: number, one: string, many = `${one}s`): string {
	return `${formatCount(count)} ${count === 1 ? one : many}`;
}
