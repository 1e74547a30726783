import { afterAll, beforeAll } from "vitest";
import { getTemplateDatabase } from "./template-database";
import {
	startTestServer,
	type TestServer,
	type TestServerOptions,
} from "./test-server";

/** One server for a Vitest file or `describe`. The object is filled before the first test. */
export function useTestServer(options?: TestServerOptions) {
	const server = {} as TestServer;
	beforeAll(async () => {
		const templateName = await getTemplateDatabase();
		Object.assign(server, await startTestServer({ templateName, ...options }));
	});
	afterAll(() => server.close?.());
	return server;
}
