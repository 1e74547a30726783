import { execFile } from "node:child_process";
import { setTimeout } from "node:timers/promises";
import { promisify } from "node:util";

const SAMPLE_INTERVAL_MS = 50;

/** The process `pid` and its children, with their resident set sizes. */
export async function listProcessTree(pid: number | undefined) {
	const { stdout } = await promisify(execFile)("ps", ["-Ao", "pid,ppid,rss"]);
	return stdout
		.split("\n")
		.map((line) => line.trim().split(/\s+/).map(Number))
		.filter(
			([id, parentId, residentKb]) =>
				(id === pid || parentId === pid) && residentKb,
		)
		.map(([id, , residentKb = 0]) => ({
			pid: id,
			residentMb: residentKb / 1024,
		}));
}

/** Samples the total resident size of `pid` and its children until `operation` settles. */
export async function measurePeakMb(
	pid: number | undefined,
	operation: Promise<unknown>,
) {
	let isSettled = false;
	void Promise.allSettled([operation]).then(() => (isSettled = true));
	let peakMb = 0;
	do {
		const processes = await listProcessTree(pid);
		peakMb = Math.max(
			peakMb,
			processes.reduce((sum, { residentMb }) => sum + residentMb, 0),
		);
		await setTimeout(SAMPLE_INTERVAL_MS);
	} while (!isSettled);
	return peakMb;
}
