import type { Context } from "../../../context";
import {
	createThreadPool,
	getBulkTaskOptions,
} from "../../../threads/thread-pool";
import type { RulebookText } from "./pdf-tasks";
import { unreadable } from "./unreadable";

const COUNT_TIMEOUT_MS = 60_000;
const READ_TIMEOUT_MS = 180_000;
const MAX_HEAP_MB = 384;

// One rulebook is read at a time, which leaves the second thread free to count an upload's pages.
const inThread = createThreadPool("pdf", {
	...getBulkTaskOptions(MAX_HEAP_MB),
	maxThreads: 2,
});

/** No sound rulebook runs out of time or memory. */
function blameFile(error: NodeJS.ErrnoException): never {
	const isRunaway =
		error.name === "AbortError" || error.code === "ERR_WORKER_OUT_OF_MEMORY";
	throw isRunaway ? unreadable("damaged") : error;
}

export function countPdfPages(context: Context, path: string): Promise<number> {
	return inThread(
		context,
		"countPages",
		path,
		AbortSignal.timeout(COUNT_TIMEOUT_MS),
	).catch(blameFile);
}

export function readPdfText(
	context: Context,
	path: string,
): Promise<RulebookText> {
	return inThread(
		context,
		"readText",
		path,
		AbortSignal.timeout(READ_TIMEOUT_MS),
	).catch(blameFile);
}
