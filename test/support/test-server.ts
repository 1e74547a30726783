import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { ServerDependencies } from "@lidlift/api/context";
import { readSettings } from "@lidlift/env/settings";
import { createLog } from "@lidlift/server/create-log";
import { createProcessBundler } from "@lidlift/server/scripts/bundle-server";
import { startServer } from "@lidlift/server/start-server";
import { keepLogLine } from "./keep-log-line";
import {
	createTestEnvironment,
	type TestEnvironmentOptions,
} from "./test-environment";

export type { SignedInPerson as TestPerson } from "@lidlift/dev-server/sign-up";

export interface TestServerOptions
	extends TestEnvironmentOptions, ServerDependencies {
	webRoot?: string;
	/** Receives each log line of level error or fatal. The default prints it. */
	onErrorLine?: (line: string) => void;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process, on a database of its own that `close` drops. */
export async function startTestServer({
	standIns,
	settings,
	templateName,
	onErrorLine,
	...parts
}: TestServerOptions = {}) {
	const environment = await createTestEnvironment({
		standIns,
		settings,
		templateName,
	});
	const logLines: string[] = [];
	const bundleDirectory = fileURLToPath(
		new URL(`../dist-${randomUUID()}`, import.meta.url),
	);
	try {
		const server = await startServer({
			...(standIns && environment.standIns.serverDependencies),
			...parts,
			getProcessEntry: createProcessBundler(bundleDirectory),
			settings: readSettings(environment.settings),
			log: createLog({
				write: (line) => keepLogLine(logLines, line, onErrorLine),
			}),
		});
		return {
			...environment,
			context: server.context,
			db: server.context.db,
			logLines,
			async close() {
				await server.close();
				await environment.close();
				await rm(bundleDirectory, { recursive: true, force: true });
			},
		};
	} catch (error) {
		await environment.close();
		throw error;
	}
}
