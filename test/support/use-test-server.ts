import { afterAll, beforeAll } from "vitest";
import {
	startTestServer,
	type TestServer,
	type TestServerOptions,
} from "./test-server";

/** One server for a Vitest file or `describe`. The object is filled before the first test. */
export function useTestServer(options?: TestServerOptions) {
	const server = {} as TestServer;
	beforeAll(async () => {
		Object.assign(server, await startTestServer(options));
	});
	afterAll(() => server.close?.());
	return server;
}
