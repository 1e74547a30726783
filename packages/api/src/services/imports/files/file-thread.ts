import { Refusal } from "@lidlift/core/refusal";
import { threadPool } from "../../../threads/thread-pool";
import type * as tasks from "./file-tasks";

const run = threadPool<typeof tasks>(
	new URL("./file-tasks.ts", import.meta.url),
	{
		resourceLimits: { maxOldGenerationSizeMb: 3072 },
	},
);

export const inFileThread: typeof run = (...call) =>
	run(...call).catch((error: NodeJS.ErrnoException) => {
		if (error.code !== "ERR_WORKER_OUT_OF_MEMORY") throw error;
		throw new Refusal(
			413,
			"too_large",
			"This file holds too much to read at once. Split it in two.",
		);
	});
