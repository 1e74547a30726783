import type { SettingsSource } from "@lidlift/env/settings";
import { createApiClient } from "@lidlift/sync/api-client";
import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { keepLogLine } from "./keep-log-line";
import {
	prepareSurroundings,
	sparePort,
	type SurroundingsOptions,
} from "./surroundings";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const PRODUCTION_ENTRY = "apps/server/src/main.ts";
/** Like the production entry, with the local answering engine and verifier handed in. */
export const DEV_API_ENTRY = "test/support/dev-api-entry.ts";

function controlProcess(entry: string, settings: SettingsSource) {
	const url = `http://127.0.0.1:${settings.PORT}`;
	const logLines: string[] = [];
	let child: ChildProcess | undefined;
	let exited: Promise<unknown[]> = Promise.resolve([]);

	/** Resolves to the exit code, which is null when the signal ended the process. */
	async function kill(signal: NodeJS.Signals = "SIGKILL") {
		child?.kill(signal);
		return (await exited)[0];
	}

	/** Kills the process if it runs, and starts it on the same database and port. */
	async function restart() {
		await kill();
		const started = spawn(process.execPath, ["--import", "tsx", entry], {
			cwd: ROOT,
			env: { ...process.env, ...settings },
			stdio: ["ignore", "pipe", "inherit"],
		});
		child = started;
		exited = once(started, "exit");
		await new Promise<void>((resolve, reject) => {
			createInterface(started.stdout).on("line", (line) => {
				keepLogLine(logLines, line);
				if (line.includes('"msg":"listening"')) resolve();
			});
			exited.then(() => reject(new Error("The server did not start")), reject);
		});
	}

	return {
		url,
		logLines,
		kill,
		restart,
		pid: () => child?.pid,
		/** The same person, talking to this process. */
		as: ({ token }: { token: string }) =>
			createApiClient({ serverUrl: url, getToken: () => token }),
	};
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The production entry, or another `entry` (a path from the root), as a child process on a database of its own. */
export async function startServerProcess({
	entry = PRODUCTION_ENTRY,
	...options
}: SurroundingsOptions & { entry?: string } = {}) {
	const surroundings = await prepareSurroundings(options);
	const first = controlProcess(entry, surroundings.settings);
	const processes = [first];

	/** Another process on the same database, with a port of its own. */
	async function startTwin() {
		const twin = controlProcess(entry, {
			...surroundings.settings,
			PORT: String(await sparePort()),
		});
		processes.push(twin);
		await twin.restart();
		return twin;
	}

	async function close() {
		await Promise.all(processes.map(({ kill }) => kill()));
		await surroundings.close();
	}

	await first.restart().catch(async (error) => {
		await close();
		throw error;
	});
	return { ...surroundings, ...first, startTwin, close };
}
