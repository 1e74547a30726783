import { ApiError } from "@lidlift/core/http/api-error";
import {
	createThreadPool,
	getBulkTaskOptions,
} from "../../../threads/thread-pool";

const MAX_HEAP_MB = 3072;

const runTask = createThreadPool(
	"importFiles",
	getBulkTaskOptions(MAX_HEAP_MB),
);

/** Bounds the time for which one file can occupy a worker thread. */
const TASK_TIMEOUT_MS = 5 * 60_000;

export const runFileTask: typeof runTask = async (
	context,
	name,
	input,
	signal,
) => {
	const timeout = AbortSignal.timeout(TASK_TIMEOUT_MS);
	try {
		return await runTask(
			context,
			name,
			input,
			signal ? AbortSignal.any([signal, timeout]) : timeout,
		);
	} catch (error) {
		const isOutOfMemory =
			(error as NodeJS.ErrnoException).code === "ERR_WORKER_OUT_OF_MEMORY";
		if (!isOutOfMemory && !timeout.aborted) throw error;
		throw new ApiError(
			413,
			"too_large",
			"This file holds too much to read at once. Split it in two.",
		);
	}
};
