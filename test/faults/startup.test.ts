import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { listenLocally } from "@lidlift/dev-server/listen-locally";
import type { SettingsSource } from "@lidlift/env/settings";
import {
	createServerBundle,
	PRODUCTION_ENTRY,
	ROOT_DIRECTORY,
} from "../support/server-process";
import { createTestEnvironment } from "../support/test-environment";

let environment: Awaited<ReturnType<typeof createTestEnvironment>>;
let bundle: Awaited<ReturnType<typeof createServerBundle>>;
beforeAll(async () => {
	bundle = await createServerBundle(PRODUCTION_ENTRY);
	environment = await createTestEnvironment({});
});
afterAll(() => Promise.all([environment.close(), bundle.removeBundle()]));

function runServer(overrides: SettingsSource) {
	return promisify(execFile)(process.execPath, [bundle.bundlePath], {
		cwd: ROOT_DIRECTORY,
		env: { ...process.env, ...environment.settings, ...overrides },
		timeout: 100_000,
	});
}

test("exits with code 1 and names a missing setting", async () => {
	await expect(runServer({ AUTH_SECRET: undefined })).rejects.toMatchObject({
		code: 1,
		stderr: "Lidlift can't start: AUTH_SECRET is not set\n",
	});
});

test("exits with code 1 and names DATABASE_URL when the database does not exist", async () => {
	const url = new URL(environment.databaseUrl);
	url.pathname += "_missing";
	await expect(runServer({ DATABASE_URL: url.href })).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringMatching(/^Lidlift can't start: DATABASE_URL .*\n$/),
	});
});

test("exits with code 1 and names PORT when the port is in use", async () => {
	const listener = await listenLocally((_request, response) => response.end());
	onTestFinished(listener.close);
	await expect(
		runServer({ PORT: new URL(listener.url).port }),
	).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringMatching(/^Lidlift can't start: PORT .*\n$/),
	});
});
