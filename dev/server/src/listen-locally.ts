import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface LocalSite {
	url: string;
	close(): Promise<void>;
}

/** Serves on this computer alone, and on any free port unless one is given. */
export async function listenLocally(
	listener: RequestListener,
	port = 0,
): Promise<LocalSite> {
	const server = createServer(listener).listen(port, "127.0.0.1");
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		close: () =>
			new Promise((resolve) => {
				server.close(() => resolve());
				server.closeAllConnections();
			}),
	};
}
