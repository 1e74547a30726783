import { defineConfig } from "@playwright/test";
import browserConfig from "../browser/playwright.config";

export default defineConfig(browserConfig, {
	testMatch: "capture-screenshots.ts",
	globalSetup: "../browser/support/build-web-app.ts",
});
