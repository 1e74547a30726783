import { Piscina } from "piscina";
import { oncePerServer } from "../context";
import {
	unwrapResult,
	type TaskModuleName,
	type TaskRequest,
	type TaskResult,
	type TaskRunner,
} from "./run-task";

type PoolOptions = ConstructorParameters<typeof Piscina>[0];

/** Runs a module's exported functions off the event loop. Aborting `signal` terminates the worker thread. */
export function createThreadPool<ModuleName extends TaskModuleName>(
	moduleName: ModuleName,
	options: PoolOptions = {},
): TaskRunner<ModuleName> {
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
		const result = await getPool(context).run(
			{ moduleName, taskName, input },
			{ signal },
		);
		return unwrapResult(result) as never;
	};
}
