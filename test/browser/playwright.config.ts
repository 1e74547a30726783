import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/find-chromium";

export default defineConfig({
	testMatch: "*.spec.ts",
	globalSetup: "./support/build-web-app.ts",
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		launchOptions: { executablePath: findChromium() },
		viewport: { width: 390, height: 844 },
		colorScheme: "dark",
		locale: "en-US",
		contextOptions: { reducedMotion: "reduce" },
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
