import { randomBytes } from "node:crypto";
import * as fs from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect } from "@playwright/test";
import { playsOf } from "../support/records";
import { WEB_ROOT } from "./support/build-web-app";
import { test as base } from "./support/fixtures";
import {
	getPlayRows,
	openSyncedShelf,
	queuePlayOffline,
} from "./support/offline-steps";

function copyUncompressedBuild(directory) {
	return fs.cp(WEB_ROOT, directory, {
		recursive: true,
		filter: (file) => !/\.(br|gz)$/.test(file),
	});
}

/** Serves a copy of the build, which `publishRelease` modifies. */
const test = base.extend<object, { webRoot: string }>({
	webRoot: [
		// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
		async ({}, use) => {
			const directory = await fs.mkdtemp(path.join(tmpdir(), "lidlift-web-"));
			await copyUncompressedBuild(directory);
			await use(directory);
			await fs.rm(directory, { recursive: true });
		},
		{ scope: "worker" },
	],
	serverOptions: [({ webRoot }, use) => use({ webRoot }), { scope: "worker" }],
});

test.use({ installsServiceWorker: true });

test.afterEach(({ webRoot }) => copyUncompressedBuild(webRoot));

/** Gives every script a new content hash and removes the old files, as a deployment does. Returns the hashes' common prefix. */
async function publishRelease(webRoot) {
	const hashPrefix = randomBytes(4).toString("hex");
	const replaceHashes = (text) =>
		text
			.replaceAll(/-[0-9a-f]{8}(?=[0-9a-f]{24}\.js)/g, `-${hashPrefix}`)
			.replaceAll(/revision:"\w+"/g, `revision:"${hashPrefix}"`);
	for (const name of await fs.readdir(webRoot, { recursive: true })) {
		if (!/\.(html|js)$/.test(name)) continue;
		const file = path.join(webRoot, name);
		await fs.writeFile(file, replaceHashes(await fs.readFile(file, "utf8")));
		await fs.rename(file, replaceHashes(file));
	}
	return hashPrefix;
}

/** Resolves once the new service worker is active and has deleted the previous release's files. */
function updateServiceWorker(page) {
	return page.evaluate(async () => {
		const registration = await navigator.serviceWorker.ready;
		await registration.update();
		const worker =
			registration.installing ?? registration.waiting ?? registration.active!;
		while (worker.state !== "activated")
			await new Promise((resolve) => (worker.onstatechange = resolve));
	});
}

test("a new release opens the previous release's cache and sends its queue", async ({
	newPerson,
	webRoot,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await queuePlayOffline(ana);
	await page.context().route("**/api/**", (route) => route.abort());
	await ana.goOnline();

	const hashPrefix = await publishRelease(webRoot);
	await updateServiceWorker(page);
	await page.reload();
	await expect(
		page.locator(`script[src*="${hashPrefix}"]`).first(),
	).toBeAttached();
	await expect(getPlayRows(page)).toHaveText([/Azul.*Waiting to sync/]);

	await page.context().unroute("**/api/**");
	await page.reload();
	await expect.poll(() => playsOf(ana)).toHaveLength(1);
});

test("a page left open during a release still loads an on-demand screen offline", async ({
	newPerson,
	webRoot,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await openSyncedShelf(ana);
	await page.goto("/you");
	await updateServiceWorker(page);

	await publishRelease(webRoot);
	await updateServiceWorker(page);
	await ana.goOffline();
	await page.getByRole("link", { name: /^Export/ }).click();
	await expect(page.getByText("1 game").first()).toBeVisible();
});
