import { afterAll, beforeAll } from "vitest";
import {
	startServerProcess,
	type ServerProcess,
	type ServerProcessOptions,
} from "./server-process";

/** One server process for a Vitest file or `describe`. The object is populated before the first test. */
export function useServerProcess(options?: ServerProcessOptions) {
	const server = {} as ServerProcess;
	beforeAll(async () => {
		Object.assign(server, await startServerProcess(options));
	});
	afterAll(() => server.close?.());
	return server;
}
