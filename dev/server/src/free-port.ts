import { once } from "node:events";
import { createServer } from "node:net";

/** The first port from `port` upwards that nothing on this computer listens on. */
export async function freePortFrom(port: number): Promise<number> {
	const probe = createServer().listen(port, "127.0.0.1");
	try {
		await once(probe, "listening");
	} catch (error) {
		if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
		return freePortFrom(port + 1);
	}
	await once(probe.close(), "close");
	return port;
}
