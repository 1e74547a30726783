import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import type { SettingsSource } from "@lidlift/env/settings";
import { bundleServer } from "@lidlift/server/scripts/bundle-server";
import { createApiClient } from "@lidlift/sync/api-client";
import { keepLogLine } from "./keep-log-line";
import {
	createTestEnvironment,
	findFreePort,
	type TestEnvironmentOptions,
} from "./test-environment";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
export const PRODUCTION_ENTRY = "apps/server/src/main.ts";
/** The production server with the local answering engine and verifier injected. */
export const DEV_API_ENTRY = "test/support/dev-api-entry.ts";

export interface ServerProcessOptions extends TestEnvironmentOptions {
	/** Relative to the repository root. */
	entry?: string;
}

function createProcessController(entry: string, settings: SettingsSource) {
	const url = `http://127.0.0.1:${settings.PORT}`;
	const logLines: string[] = [];
	let child: ChildProcess | undefined;
	let closed: Promise<unknown[]> = Promise.resolve([]);

	/** Resolves to the exit code, which is null when the signal terminated the process. */
	async function kill(signal: NodeJS.Signals = "SIGKILL") {
		child?.kill(signal);
		const [exitCode] = await closed;
		return exitCode;
	}

	/** Kills the process if it is running, and starts it on the same database and port. */
	async function restart() {
		await kill();
		const started = spawn(process.execPath, [entry], {
			cwd: ROOT_DIRECTORY,
			env: { ...process.env, ...settings },
			stdio: ["ignore", "pipe", "pipe"],
		});
		child = started;
		closed = once(started, "close");
		createInterface(started.stderr).on("line", (line) => {
			logLines.push(line);
			console.error(line);
		});
		await new Promise<void>((resolve, reject) => {
			createInterface(started.stdout).on("line", (line) => {
				keepLogLine(logLines, line);
				if (line.includes('"msg":"listening"')) resolve();
			});
			closed.then(
				([exitCode]) =>
					reject(
						new Error(`${entry} exited with code ${exitCode} before listening`),
					),
				reject,
			);
		});
	}

	return {
		url,
		/** Both stdout and stderr. */
		logLines,
		kill,
		restart,
		getPid: () => child?.pid,
		/** An API client that sends `token` to this process. */
		createClient: ({ token }: { token: string | null }) =>
			createApiClient({ serverUrl: url, getToken: () => token }),
	};
}

/** Bundles `entry` into a temporary directory, as `npm run build` does. */
export async function createServerBundle(entry: string) {
	// A sibling of apps/server/dist, so that the entry finds the web build at the same relative path.
	const directory = await mkdtemp(join(ROOT_DIRECTORY, "apps/server/dist-"));
	return {
		bundlePath: await bundleServer(entry, directory),
		removeBundle: () => rm(directory, { recursive: true, force: true }),
	};
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Bundles `entry` and starts it as a child process on a new database. */
export async function startServerProcess({
	entry = PRODUCTION_ENTRY,
	...options
}: ServerProcessOptions = {}) {
	const { bundlePath, removeBundle } = await createServerBundle(entry);
	const environment = await createTestEnvironment(options);
	const firstProcess = createProcessController(
		bundlePath,
		environment.settings,
	);
	const processes = [firstProcess];

	/** Starts another process on its own port, with the same settings except for `overrides`. */
	async function startAdditionalProcess(overrides: SettingsSource = {}) {
		const additionalProcess = createProcessController(bundlePath, {
			...environment.settings,
			PORT: String(await findFreePort()),
			...overrides,
		});
		processes.push(additionalProcess);
		await additionalProcess.restart();
		return additionalProcess;
	}

	async function close() {
		await Promise.all(processes.map(({ kill }) => kill()));
		await environment.close();
		await removeBundle();
	}

	await firstProcess.restart().catch(async (error) => {
		await close();
		throw error;
	});
	return { ...environment, ...firstProcess, startAdditionalProcess, close };
}
