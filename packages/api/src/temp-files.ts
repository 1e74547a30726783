import { hash, randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { readdir, rm, stat, writeFile } from "node:fs/promises";
import { hostname, tmpdir } from "node:os";
import { join } from "node:path";
import type { Context } from "./context";

// Containers that share a directory have the same process ids, but different host names.
const HOST_ID = hash("sha256", hostname()).slice(0, 8);
const FILE_NAME = /^lidlift-upload-(\w+)-(\d+)-/;

const SWEEP_INTERVAL_MS = 60_000;
/** Longer than any request or job. It covers the files of other hosts, and reused process ids. */
const MAX_AGE_MS = 24 * 60 * 60_000;

/** Creates an empty file that only this user can read, and returns its path. The caller deletes it. */
export function createTempFile(): string {
	const path = join(
		tmpdir(),
		`lidlift-upload-${HOST_ID}-${process.pid}-${randomUUID()}`,
	);
	writeFileSync(path, "", { flag: "wx", mode: 0o600 });
	return path;
}

export async function withTempFile<T>(
	content: Iterable<Buffer> | AsyncIterable<Buffer>,
	useFile: (path: string) => Promise<T>,
): Promise<T> {
	const path = createTempFile();
	try {
		await writeFile(path, content);
		return await useFile(path);
	} finally {
		await rm(path, { force: true });
	}
}

function isProcessRunning(pid: number): boolean {
	try {
		// Signal 0 only tests for the process.
		return process.kill(pid, 0);
	} catch {
		return false;
	}
}

async function deleteIfOrphaned(name: string): Promise<void> {
	const [, hostId, pid] = FILE_NAME.exec(name) ?? [];
	if (!pid) return;
	const path = join(tmpdir(), name);
	const ageMs = Date.now() - (await stat(path)).mtimeMs;
	// A restarted container gives the new process the id of the killed one.
	const hasOwnerExited =
		Number(pid) === process.pid
			? ageMs > process.uptime() * 1000
			: !isProcessRunning(Number(pid));
	if ((hostId === HOST_ID && hasOwnerExited) || ageMs > MAX_AGE_MS)
		await rm(path);
}

/** Deletes the files that killed processes left, now and at intervals. */
export async function startTempFileSweeps({
	log,
	onClose,
}: Context): Promise<void> {
	const sweep = () =>
		readdir(tmpdir()).then(
			// A file may belong to another user, or be deleted meanwhile.
			(names) => Promise.allSettled(names.map(deleteIfOrphaned)),
			(error) => log.warn({ err: error }, "temp directory not readable"),
		);
	await sweep();
	const timer = setInterval(sweep, SWEEP_INTERVAL_MS).unref();
	onClose(() => clearInterval(timer));
}
