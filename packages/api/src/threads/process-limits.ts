import type { TaskModuleName } from "./run-task";

export interface ProcessLimits {
	/** The resident set size at which the process is killed. */
	maxMemoryMb: number;
	/** A larger young generation costs memory, and saves garbage collection time. */
	youngGenerationMb: number;
	taskTimeoutMs: number;
	/** With 0, each task gets a new process, and so the whole of `maxMemoryMb`. */
	idleTimeoutMs: number;
}

/** Bounds the sum of `maxMemoryMb` over a server's running processes. docs/deployment.md states it. */
export const MEMORY_BUDGET_MB = 768;

export const STANDARD_LIMITS: ProcessLimits = {
	maxMemoryMb: 224,
	youngGenerationMb: 12,
	taskTimeoutMs: 15_000,
	idleTimeoutMs: 15_000,
};

/** For tasks that exceeded their first limits. Any one other process fits beside it, so ordinary tasks never wait for a large one. */
export const LARGE_LIMITS: ProcessLimits = {
	maxMemoryMb: 512,
	youngGenerationMb: 48,
	taskTimeoutMs: 5 * 60_000,
	idleTimeoutMs: 0,
};

/** A module that keeps state between its tasks has a process of its own, in place of the standard one. */
export const MODULE_LIMITS: Partial<Record<TaskModuleName, ProcessLimits>> = {
	// The idle timeout keeps Tesseract loaded between consecutive scans.
	ocr: {
		...STANDARD_LIMITS,
		maxMemoryMb: 256,
		taskTimeoutMs: 60_000,
		idleTimeoutMs: 120_000,
	},
	// Questions come in bursts during a game, so the search indexes outlive the pauses between them.
	ranking: {
		...STANDARD_LIMITS,
		maxMemoryMb: 256,
		taskTimeoutMs: 60_000,
		idleTimeoutMs: 15 * 60_000,
	},
};
