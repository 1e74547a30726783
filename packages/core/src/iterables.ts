/** A view of `values` that is evaluated again by each iteration, and so holds no memory. */
export function filterLazily<T>(
	values: Iterable<T>,
	predicate: (value: T) => boolean,
): Iterable<T> {
	return {
		*[Symbol.iterator]() {
			for (const value of values) if (predicate(value)) yield value;
		},
	};
}

/** The first `count` of `values`. The rest is not evaluated. */
export function* takeLazily<T>(
	values: Iterable<T>,
	count: number,
): Generator<T> {
	let remainingCount = count;
	for (const value of values) {
		if (remainingCount-- === 0) return;
		yield value;
	}
}
