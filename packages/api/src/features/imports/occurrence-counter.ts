/** The returned function counts its calls for each key, from 1. */
export function createOccurrenceCounter(): (key: string) => number {
	const counts = new Map<string, number>();
	return (key) => {
		const count = (counts.get(key) ?? 0) + 1;
		counts.set(key, count);
		return count;
	};
}
