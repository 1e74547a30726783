import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		include: ["{packages,dev,test,apps/server}/**/*.test.ts"],
		testTimeout: 120_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 60_000 } },
		// Each file's server holds up to 20 connections, and PostgreSQL allows 100 by default.
		maxWorkers: 3,
	},
});
