// `values` must not be empty in any of these functions.

export function getMean(values: readonly number[]): number {
	return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The mean, rounded to one decimal place. */
export function getAverageScore(values: readonly number[]): number {
	return Math.round(getMean(values) * 10) / 10;
}

export function getMedian(values: readonly number[]): number {
	const middleIndex = (values.length - 1) / 2;
	const sortedValues = [...values].sort((a, b) => a - b);
	return getMean(
		sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
	);
}
