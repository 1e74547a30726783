import { writeFile } from "node:fs/promises";
import {
	test as base,
	expect,
	type BrowserContext,
	type BrowserContextOptions,
	type Page,
} from "@playwright/test";
import type { Identity } from "@lidlift/dev-server/sign-up";
import type {
	TestPerson,
	TestServer,
	TestServerOptions,
} from "../../support/test-server";
import { addSessionCookie } from "./add-session-cookie";
import { WEB_ROOT } from "./build-web-app";
import { watchForFaults } from "./watch-for-faults";

export interface BrowserPerson extends TestPerson {
	page: Page;
	/** Waits until the app could be reopened without a connection, and then cuts it. */
	goOffline(): Promise<void>;
	goOnline(): Promise<void>;
}

interface TestFixtures {
	/** By default only `goOffline` installs it, because precaching the app takes a quarter of a short test. */
	installsServiceWorker: boolean;
	/** Adds the errors that the server logged during a failed test to that test's report. */
	attachServerErrors: void;
	/** Must be empty when the test ends. A test that provokes one takes it out. */
	faults: string[];
	/** A signed-in person with a browser of their own. Pass a person for their second device. */
	newPerson(
		who?: string | Partial<Identity> | TestPerson,
		device?: BrowserContextOptions,
	): Promise<BrowserPerson>;
}

interface WorkerFixtures {
	serverOptions: TestServerOptions;
	serverErrorLines: string[];
	server: TestServer;
}

function skipRegistration(context: BrowserContext) {
	return context.route("**/register-service-worker.js", (route) =>
		route.fulfill({ contentType: "text/javascript", body: "" }),
	);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
	serverOptions: [{ standIns: true }, { scope: "worker", option: true }],
	installsServiceWorker: [false, { option: true }],
	serverErrorLines: [[], { scope: "worker" }],
	server: [
		async ({ serverOptions, serverErrorLines }, use) => {
			// A static import would also load the server in the process that only lists the tests.
			const { startTestServer } = await import("../../support/test-server");
			const server = await startTestServer({
				webRoot: WEB_ROOT,
				onErrorLine: (line) => serverErrorLines.push(line),
				...serverOptions,
			});
			await use(server);
			await server.close();
		},
		{ scope: "worker", timeout: 120_000 },
	],
	attachServerErrors: [
		async ({ serverErrorLines }, use, testInfo) => {
			await use();
			const errorLines = serverErrorLines.splice(0);
			if (testInfo.status === testInfo.expectedStatus) return;
			if (errorLines.length === 0) return;
			const path = testInfo.outputPath("server-errors.log");
			await writeFile(path, errorLines.join("\n"));
			await testInfo.attach("server errors", { path });
		},
		{ auto: true },
	],
	baseURL: ({ server }, use) => use(server.url),
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	async faults({}, use) {
		const faults: string[] = [];
		await use(faults);
		expect(faults).toEqual([]);
	},
	async context({ context, faults, installsServiceWorker }, use) {
		await watchForFaults(context, faults);
		if (!installsServiceWorker) await skipRegistration(context);
		await use(context);
	},
	async newPerson({ browser, server, faults, installsServiceWorker }, use) {
		const contexts: BrowserContext[] = [];
		await use(async (who, device) => {
			const person =
				typeof who === "object" && "token" in who
					? who
					: await server.newPerson(who);
			const context = await browser.newContext(device);
			contexts.push(context);
			await watchForFaults(context, faults);
			if (!installsServiceWorker) await skipRegistration(context);
			await addSessionCookie(context, server.url, person.token);
			return {
				...person,
				page: await context.newPage(),
				async goOffline() {
					const [page] = context.pages();
					if (!installsServiceWorker)
						await page?.evaluate(
							() => void navigator.serviceWorker.register("/service-worker.js"),
						);
					await page?.evaluate(() =>
						navigator.serviceWorker.ready.then(() => true),
					);
					await context.setOffline(true);
				},
				goOnline: () => context.setOffline(false),
			};
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
});
