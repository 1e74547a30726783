/** One value a pixel, row by row. */
export interface Plane {
	values: Uint8ClampedArray;
	width: number;
	height: number;
}

/** `right` and `bottom` lie just outside. */
export interface Bounds {
	left: number;
	top: number;
	right: number;
	bottom: number;
}

interface Run {
	y: number;
	from: number;
	to: number;
	/** Union-find: a run of the same blob, or none for the blob's first. */
	joined?: Run;
}

/** Touching pixels on one side of a threshold: a letter, or a piece of the artwork. */
export interface Blob extends Bounds {
	area: number;
	runs: Run[];
}

function rootOf(run: Run): Run {
	let root = run;
	while (root.joined) {
		root.joined = root.joined.joined ?? root.joined;
		root = root.joined;
	}
	return root;
}

function runsOfRow(
	{ values, width }: Plane,
	y: number,
	threshold: number,
	light: boolean,
): Run[] {
	const runs: Run[] = [];
	let from = -1;
	for (let x = 0; x <= width; x++) {
		const inked =
			x < width && (values[y * width + x] ?? 0) > threshold === light;
		if (inked && from < 0) from = x;
		if (inked || from < 0) continue;
		runs.push({ y, from, to: x, joined: undefined });
		from = -1;
	}
	return runs;
}

function joinTouching(above: Run[], below: Run[]): void {
	for (let a = 0, b = 0; ;) {
		const upper = above[a];
		const lower = below[b];
		if (!upper || !lower) return;
		if (upper.from < lower.to && lower.from < upper.to) {
			const root = rootOf(upper);
			const other = rootOf(lower);
			if (root !== other) other.joined = root;
		}
		if (upper.to < lower.to) a++;
		else b++;
	}
}

/** The connected patches that are lighter, or else darker, than the threshold. */
export function findBlobs(
	plane: Plane,
	threshold: number,
	light: boolean,
): Blob[] {
	const rows: Run[][] = [];
	for (let y = 0; y < plane.height; y++) {
		const row = runsOfRow(plane, y, threshold, light);
		joinTouching(rows.at(-1) ?? [], row);
		rows.push(row);
	}

	const blobs = new Map<Run, Blob>();
	for (const run of rows.flat()) {
		const root = rootOf(run);
		const { y, from, to } = run;
		let blob = blobs.get(root);
		if (!blob) {
			blob = { left: from, right: to, top: y, bottom: y, area: 0, runs: [] };
			blobs.set(root, blob);
		}
		blob.left = Math.min(blob.left, from);
		blob.right = Math.max(blob.right, to);
		blob.bottom = y + 1;
		blob.area += to - from;
		blob.runs.push(run);
	}
	return [...blobs.values()];
}
