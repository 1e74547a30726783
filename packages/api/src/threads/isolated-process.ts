import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { Mutex } from "es-toolkit";
import type { ApiError } from "@lidlift/core/http/api-error";
import { oncePerServer } from "../context";
import {
	unwrapResult,
	type TaskModuleName,
	type TaskRequest,
	type TaskResult,
	type TaskRunner,
} from "./run-task";

interface ProcessLimits {
	/** The resident set size at which the process is killed. */
	maxMemoryMb: number;
	/** A larger young generation costs memory, and saves garbage collection time. */
	youngGenerationMb: number;
	taskTimeoutMs: number;
	/** With 0, each task gets a new process, and so the whole of `maxMemoryMb`. */
	idleTimeoutMs: number;
}

/**
 * A task that exceeds the first limits runs again under the second, so ordinary files never queue behind a large one.
 * The sum of `maxMemoryMb` is part of the memory requirement in docs/deployment.md.
 */
const PROCESS_LIMITS: ProcessLimits[] = [
	{
		maxMemoryMb: 224,
		youngGenerationMb: 12,
		taskTimeoutMs: 15_000,
		idleTimeoutMs: 15_000,
	},
	{
		maxMemoryMb: 512,
		youngGenerationMb: 48,
		taskTimeoutMs: 5 * 60_000,
		idleTimeoutMs: 0,
	},
];

/** A child process, started on demand, that runs one task at a time. */
class IsolatedProcess {
	private readonly mutex = new Mutex();
	private child: ChildProcess | undefined;
	private timer: NodeJS.Timeout | undefined;
	private isClosed = false;

	constructor(private readonly limits: ProcessLimits) {}

	/** Resolves to undefined if the task exceeded a limit or crashed the process. */
	async runTask(
		request: TaskRequest,
		signal?: AbortSignal,
	): Promise<TaskResult | undefined> {
		await this.mutex.acquire();
		signal?.addEventListener("abort", this.kill);
		try {
			this.throwIfCancelled(signal);
			const result = await this.sendRequest(request);
			this.throwIfCancelled(signal);
			return result;
		} finally {
			signal?.removeEventListener("abort", this.kill);
			this.killAfter(this.limits.idleTimeoutMs);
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

	private async sendRequest(
		request: TaskRequest,
	): Promise<TaskResult | undefined> {
		if (!this.child?.connected)
			this.child = fork(
				new URL("./process-entry.js", import.meta.url),
				[this.limits.maxMemoryMb, this.limits.youngGenerationMb].map(String),
				{ execArgv: [], serialization: "advanced" },
			);
		const listeners = new AbortController();
		const reply = once(this.child, "message", listeners);
		const exit = once(this.child, "exit", listeners);
		this.killAfter(this.limits.taskTimeoutMs);
		// A failed send means that the process has ended, which `exit` reports.
		this.child.send(request, () => {});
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

	private readonly kill = (): void => {
		this.child?.kill("SIGKILL");
		this.child = undefined;
	};
}

const getProcesses = oncePerServer((context) =>
	PROCESS_LIMITS.map((limits) => {
		const isolatedProcess = new IsolatedProcess(limits);
		context.onClose(() => isolatedProcess.close());
		return isolatedProcess;
	}),
);

/**
 * For code that parses a user's file: runs a module's exported functions under limits on memory and time that hold for
 * any library. A task must be safe to repeat, and its result must be small.
 * `isLarge` skips the first limits, for tasks that are expected to exceed them.
 */
export function createIsolatedRunner<ModuleName extends TaskModuleName>(
	moduleName: ModuleName,
	createLimitError: () => ApiError,
	{ isLarge = false } = {},
): TaskRunner<ModuleName> {
	return async (context, taskName, input, signal) => {
		for (const isolatedProcess of getProcesses(context).slice(
			isLarge ? 1 : 0,
		)) {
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
