import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { Mutex } from "es-toolkit";
import type { ApiError } from "@lidlift/core/http/api-error";
import { oncePerServer, type Context } from "../context";
import { MemoryBudget } from "./memory-budget";
import {
	LARGE_LIMITS,
	MEMORY_BUDGET_MB,
	MODULE_LIMITS,
	STANDARD_LIMITS,
	type ProcessLimits,
} from "./process-limits";
import {
	unwrapResult,
	type TaskModuleName,
	type TaskRequest,
	type TaskResult,
	type TaskRunner,
} from "./run-task";

/** By default glibc keeps the freed buffers of pictures, which would count towards the process's limit. */
const MALLOC_SETTINGS = {
	MALLOC_ARENA_MAX: "2",
	MALLOC_MMAP_THRESHOLD_: String(128 * 1024),
};

/** A child process, started on demand, that runs one task at a time. It holds its share of `budget` until it exits. */
class IsolatedProcess {
	private readonly mutex = new Mutex();
	private child: ChildProcess | undefined;
	private timer: NodeJS.Timeout | undefined;
	private exited: Promise<unknown> = Promise.resolve();
	private isClosed = false;

	constructor(
		readonly limits: ProcessLimits,
		private readonly budget: MemoryBudget,
		private readonly getEntry = async (): Promise<string | URL> =>
			new URL("./process-entry.js", import.meta.url),
	) {}

	get isIdle(): boolean {
		return this.child?.connected === true && !this.mutex.isLocked;
	}

	/** Resolves to undefined if the task exceeded a limit or crashed the process. */
	async runTask(
		request: TaskRequest,
		signal?: AbortSignal,
	): Promise<TaskResult | undefined> {
		await this.mutex.acquire();
		signal?.addEventListener("abort", this.kill);
		try {
			this.throwIfCancelled(signal);
			if (!this.child?.connected) this.child = await this.startChild();
			this.throwIfCancelled(signal);
			const result = await this.sendRequest(this.child, request);
			this.throwIfCancelled(signal);
			return result;
		} finally {
			signal?.removeEventListener("abort", this.kill);
			const mustExit = this.isClosed || this.budget.hasWaiters;
			this.killAfter(mustExit ? 0 : this.limits.idleTimeoutMs);
			this.mutex.release();
		}
	}

	close(): void {
		this.isClosed = true;
		this.kill();
	}

	private throwIfCancelled(signal?: AbortSignal): void {
		signal?.throwIfAborted();
		if (this.isClosed)
			throw new Error("The server closed before the task finished");
	}

	private async startChild(): Promise<ChildProcess> {
		const { maxMemoryMb, youngGenerationMb } = this.limits;
		const entry = await this.getEntry();
		await this.exited;
		return new Promise((resolve, reject) => {
			this.exited = this.budget
				.withReservation(maxMemoryMb, () => {
					const child = fork(
						entry,
						[maxMemoryMb, youngGenerationMb].map(String),
						{
							execArgv: [],
							serialization: "advanced",
							env: { ...process.env, ...MALLOC_SETTINGS },
						},
					);
					resolve(child);
					return once(child, "exit");
				})
				.catch(reject);
		});
	}

	private sendRequest(
		child: ChildProcess,
		request: TaskRequest,
	): Promise<TaskResult | undefined> {
		const listeners = new AbortController();
		const reply = once(child, "message", listeners);
		const exit = once(child, "exit", listeners);
		this.killAfter(this.limits.taskTimeoutMs);
		// A failed send means that the process has ended, which `exit` reports.
		child.send(request, () => {});
		return Promise.race([
			reply.then(([result]) => result as TaskResult),
			exit.then(([exitCode, killSignal]) => {
				this.kill();
				if (killSignal) return undefined;
				throw new Error(`The isolated process exited with code ${exitCode}`);
			}),
		]).finally(() => listeners.abort());
	}

	private killAfter(delayMs: number): void {
		clearTimeout(this.timer);
		if (delayMs === 0) this.kill();
		else this.timer = setTimeout(this.kill, delayMs).unref();
	}

	readonly kill = (): void => {
		this.child?.kill("SIGKILL");
		this.child = undefined;
	};
}

/** One process for each set of limits, in the order in which they are tried and reclaimed. */
const getProcesses = oncePerServer((context) => {
	const budget: MemoryBudget = new MemoryBudget(MEMORY_BUDGET_MB, () =>
		processes.find(({ isIdle }) => isIdle)?.kill(),
	);
	const processes = [
		STANDARD_LIMITS,
		...Object.values(MODULE_LIMITS),
		LARGE_LIMITS,
	].map(
		(limits) => new IsolatedProcess(limits, budget, context.getProcessEntry),
	);
	context.onClose(() =>
		processes.forEach((isolatedProcess) => isolatedProcess.close()),
	);
	return processes;
});

/** It keeps no state between tasks, so its memory is better spent on a large one. */
function endIdleStandardProcess(context: Context): void {
	getProcesses(context)
		.find(({ limits, isIdle }) => limits === STANDARD_LIMITS && isIdle)
		?.kill();
}

/**
 * For work whose cost depends on a user's input: runs a module's exported functions under limits on memory and time that
 * hold for any library. A task must be safe to repeat, and its result must be small.
 * `isLarge` skips the first limits, for tasks that are expected to exceed them.
 */
export function createIsolatedRunner<ModuleName extends TaskModuleName>(
	moduleName: ModuleName,
	createLimitError: () => ApiError,
	{ isLarge = false } = {},
): TaskRunner<ModuleName> {
	const firstLimits = MODULE_LIMITS[moduleName] ?? STANDARD_LIMITS;
	const attempts = isLarge ? [LARGE_LIMITS] : [firstLimits, LARGE_LIMITS];
	return async (context, taskName, input, signal) => {
		for (const isolatedProcess of getProcesses(context)) {
			if (!attempts.includes(isolatedProcess.limits)) continue;
			if (isolatedProcess.limits === LARGE_LIMITS)
				endIdleStandardProcess(context);
			const result = await isolatedProcess.runTask(
				{ moduleName, taskName, input },
				signal,
			);
			if (result) return unwrapResult(result) as never;
		}
		context.log.warn({ moduleName, taskName }, "task exceeded its limits");
		throw createLimitError();
	};
}
