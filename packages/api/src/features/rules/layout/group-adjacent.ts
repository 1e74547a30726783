/** Splits `items` into runs. An item joins the run before it if `continuesRun` returns true. */
export function groupAdjacent<T>(
	items: readonly T[],
	continuesRun: (item: T, previous: T, run: [T, ...T[]]) => boolean,
): [T, ...T[]][] {
	const runs: [T, ...T[]][] = [];
	for (const item of items) {
		const run = runs.at(-1);
		if (run && continuesRun(item, run.at(-1) ?? run[0], run)) run.push(item);
		else runs.push([item]);
	}
	return runs;
}
