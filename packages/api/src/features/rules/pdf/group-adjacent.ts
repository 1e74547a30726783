/** Parts a list into runs. An item joins the run before it if it `belongs` there. */
export function groupAdjacent<T>(
	items: readonly T[],
	belongs: (item: T, run: [T, ...T[]]) => boolean,
): [T, ...T[]][] {
	const runs: [T, ...T[]][] = [];
	for (const item of items) {
		const run = runs.at(-1);
		if (run && belongs(item, run)) run.push(item);
		else runs.push([item]);
	}
	return runs;
}
