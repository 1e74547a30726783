import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

// Each file's server holds up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKERS = 4;

export default defineConfig({
	test: {
		include: ["{packages,dev,test,apps/server}/**/*.test.ts"],
		// Importing the server costs more than most files' tests, so each worker imports it once.
		isolate: false,
		setupFiles: ["test/support/restore-globals.ts"],
		maxWorkers: Math.min(availableParallelism(), MAX_WORKERS),
		experimental: { fsModuleCache: true },
		reporters: ["dot"],
		silent: "passed-only",
		testTimeout: 120_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 60_000 } },
	},
});
