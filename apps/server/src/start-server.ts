import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";
import type { Context, ServerDependencies } from "@lidlift/api/context";
import { createApi } from "@lidlift/api/create-api";
import { recordRestore } from "@lidlift/api/features/sync/restore-repository";
import type { Settings } from "@lidlift/env/settings";
import { createApp } from "./create-app";
import { createLog } from "./create-log";

interface ServerOptions extends ServerDependencies {
	settings: Settings;
	/** The folder of the web build. Without it, only the API is served. */
	webRoot?: string;
	log?: Logger;
}

export interface RunningServer {
	port: number;
	context: Context;
	/** Lets requests and jobs under way finish, for a few seconds. */
	close(): Promise<void>;
}

const GRACE_MS = 5_000;

async function stopListening(server: Server): Promise<void> {
	// close() ends only the connections that are idle at that moment.
	const sweep = setInterval(() => server.closeIdleConnections(), 50);
	const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
	await new Promise((resolve) => server.close(resolve));
	clearInterval(sweep);
	clearTimeout(deadline);
}

export async function startServer({
	settings,
	webRoot,
	log = createLog(),
	...serverDependencies
}: ServerOptions): Promise<RunningServer> {
	const api = await createApi(settings, log, serverDependencies);
	if (await recordRestore(api.context.db))
		log.info("database was restored; ended all sessions");
	const server = createServer(
		{
			// Longer than a proxy's usual minute, so that it never reuses a connection that we are closing.
			keepAliveTimeout: 65_000,
			// A large archive on a slow line outlasts the default of five minutes.
			requestTimeout: 60 * 60_000,
		},
		createApp(api, webRoot),
	);
	try {
		await once(
			server.listen(settings.PORT, settings.LISTEN_ADDRESS),
			"listening",
		);
	} catch (cause) {
		await api.close();
		throw new Error(`PORT can't be used (${(cause as Error).message})`, {
			cause,
		});
	}

	const { port } = server.address() as AddressInfo;
	log.info({ port }, "listening");
	let closing: Promise<void> | undefined;
	return {
		port,
		context: api.context,
		close: () => (closing ??= stopListening(server).then(api.close)),
	};
}
