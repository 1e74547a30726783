import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findHeadlessChromium } from "./support/find-chromium";

// Each worker's server holds up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKERS = 4;
// A worker's server and browser together occupy more than one core.
const WORKERS_PER_CORE = 0.75;

export default defineConfig({
	testMatch: "*.spec.ts",
	globalSetup: "./support/build-web-app.ts",
	workers: Math.min(
		Math.ceil(availableParallelism() * WORKERS_PER_CORE),
		MAX_WORKERS,
	),
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "dot",
	use: {
		launchOptions: { executablePath: findHeadlessChromium() },
		viewport: { width: 390, height: 844 },
		colorScheme: "dark",
		locale: "en-US",
		contextOptions: { reducedMotion: "reduce" },
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
