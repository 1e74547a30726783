const MAX_ENTRY_COUNT = 10_000;
const MAX_KEY_LENGTH = 100;

/** Caches `compute` for short texts, such as the dates and names that thousands of rows repeat. */
export function memoizeByText<Result>(
	compute: (text: string) => Result,
): (text: string) => Result {
	const results = new Map<string, Result>();
	return (text) => {
		const cached = results.get(text);
		if (cached !== undefined || results.has(text)) return cached as Result;
		if (text.length > MAX_KEY_LENGTH) return compute(text);
		if (results.size >= MAX_ENTRY_COUNT) results.clear();
		// A substring keeps its whole parent in memory, which here is an uploaded file.
		const key = [...text].join("");
		const result = compute(key);
		results.set(key, result);
		return result;
	};
}
