import { Piscina } from "piscina";
import { ApiError } from "@lidlift/core/http/api-error";
import { oncePerServer, type Context } from "../context";
import type {
	TaskModule,
	TaskModuleName,
	TaskRequest,
	TaskResult,
} from "./run-task";

type Input<Task> = Task extends (input: infer I) => unknown ? I : never;
type Output<Task> = Task extends (input: never) => infer O ? Awaited<O> : never;

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

type RunInThread<Tasks> = <Name extends keyof Tasks>(
	context: Context,
	taskName: Name,
	input: Input<Tasks[Name]>,
	signal?: AbortSignal,
) => Promise<Output<Tasks[Name]>>;

/** For tasks that take seconds and allocate heavily, so that they leave CPU time and memory to requests. */
export function getBulkTaskOptions(maxHeapMb: number): PoolOptions {
	return {
		// A worker's heap is released only when the worker exits.
		idleTimeout: 3_000,
		niceIncrement: 15,
		resourceLimits: {
			maxOldGenerationSizeMb: maxHeapMb,
			maxYoungGenerationSizeMb: 12,
		},
	};
}

/** Runs a module's exported functions off the event loop. Aborting `signal` terminates the worker thread. */
export function createThreadPool<ModuleName extends TaskModuleName>(
	moduleName: ModuleName,
	options: PoolOptions = {},
): RunInThread<TaskModule<ModuleName>> {
	const getPool = oncePerServer((context) => {
		const pool = new Piscina<TaskRequest, TaskResult>({
			filename: new URL("./thread-entry.js", import.meta.url).href,
			minThreads: 0,
			maxThreads: 2,
			idleTimeout: 30_000,
			...options,
		});
		pool.on("error", (error) =>
			context.log.warn({ err: error }, "thread failed"),
		);
		context.onClose(() => pool.destroy());
		return pool;
	});

	return async (context, taskName, input, signal) => {
		const { value, refusal } = await getPool(context).run(
			{ moduleName, taskName, input },
			{ signal },
		);
		if (refusal) throw new ApiError(...refusal);
		return value as never;
	};
}
