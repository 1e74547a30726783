// A play that is scored by round has the categories "Round 1" to "Round n", so it merges and exports like any other.

export function getRoundCategory(rowIndex: number): string {
	return `Round ${rowIndex + 1}`;
}

export function createRoundCategories(roundCount: number): string[] {
	return Array.from({ length: roundCount }, (_, index) =>
		getRoundCategory(index),
	);
}

export function isRoundSheet(categories: readonly string[]): boolean {
	return (
		categories.length > 0 &&
		categories.every((name, index) => name === getRoundCategory(index))
	);
}
