import { availableParallelism } from "node:os";
import { defaultExclude, defineConfig } from "vitest/config";

// Each file's server holds up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKERS = 4;
// This file fills the pools of two servers, so it runs alone.
const TWO_PROCESS_TEST = "test/faults/two-processes.test.ts";

// Not `extends: true`: a project would inherit `maxWorkers`, and then ignore `--maxWorkers`.
const projectOptions = {
	// Importing the server costs more than most files' tests, so each worker imports it once.
	isolate: false,
	setupFiles: ["test/support/restore-globals.ts"],
	// No test restarts PostgreSQL, so a commit need not wait for the disk.
	env: { PGOPTIONS: "-c synchronous_commit=off" },
	experimental: { fsModuleCache: true },
	testTimeout: 120_000,
	hookTimeout: 120_000,
	expect: { poll: { timeout: 60_000 } },
};

export default defineConfig({
	test: {
		projects: [
			{
				test: {
					...projectOptions,
					name: "parallel",
					include: ["{packages,dev,test,apps/server}/**/*.test.ts"],
					exclude: [...defaultExclude, TWO_PROCESS_TEST],
				},
			},
			{
				test: {
					...projectOptions,
					name: "serial",
					include: [TWO_PROCESS_TEST],
					sequence: { groupOrder: 1 },
				},
			},
		],
		globalSetup: "test/support/global-setup.ts",
		maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
		reporters: ["dot"],
		silent: "passed-only",
	},
});
