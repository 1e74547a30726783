import { Refusal } from "@lidlift/core/refusal";
import { Piscina } from "piscina";
import { oncePerServer, type Context } from "../context";
import type {
	TaskModule,
	TaskModuleName,
	TaskRequest,
	TaskResult,
} from "./run-task";

type Input<Task> = Task extends (input: infer I) => unknown ? I : never;
type Output<Task> = Task extends (input: never) => infer O ? Awaited<O> : never;

type RunInThread<Tasks> = <Name extends keyof Tasks>(
	context: Context,
	taskName: Name,
	input: Input<Tasks[Name]>,
	signal?: AbortSignal,
) => Promise<Output<Tasks[Name]>>;

/** Runs a module's exported functions off the event loop. Aborting `signal` terminates the worker thread. */
export function createThreadPool<ModuleName extends TaskModuleName>(
	moduleName: ModuleName,
	options: ConstructorParameters<typeof Piscina>[0] = {},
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
		if (refusal) throw new Refusal(...refusal);
		return value as never;
	};
}
