import { Refusal } from "@lidlift/core/refusal";
import { Piscina } from "piscina";
import { oncePerServer, type Context } from "../context";

type Input<Task> = Task extends (input: infer I) => unknown ? I : never;
type Output<Task> = Task extends (input: never) => infer O ? Awaited<O> : never;

type RunInThread<Tasks> = <Name extends keyof Tasks>(
	context: Context,
	name: Name,
	input: Input<Tasks[Name]>,
	signal?: AbortSignal,
) => Promise<Output<Tasks[Name]>>;

/** Runs a module's exported functions off the event loop. Aborting the signal ends the thread. */
export function threadPool<Tasks>(
	moduleUrl: URL,
	options: ConstructorParameters<typeof Piscina>[0] = {},
): RunInThread<Tasks> {
	const poolOf = oncePerServer((context) => {
		const pool = new Piscina({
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

	return async (context, name, input, signal) => {
		const { value, refusal } = await poolOf(context).run(
			{ moduleUrl: moduleUrl.href, name, input },
			{ signal },
		);
		if (refusal)
			throw new Refusal(...(refusal as ConstructorParameters<typeof Refusal>));
		return value;
	};
}
