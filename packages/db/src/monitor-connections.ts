import { Socket } from "node:net";
import pg from "pg";

const HEARTBEAT_INTERVAL_MS = 2_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 5_000;
/** A backstop for one connection that fails while the heartbeat's works. */
const QUERY_TIMEOUT_MS = 300_000;

export const CONNECT_TIMEOUT_MS = 10_000;

export interface ConnectionMonitor {
	/** Pass them to every pool, so that its sockets are monitored. */
	clientOptions: pg.ClientConfig;
	close(): Promise<void>;
}

/**
 * Destroys all database sockets when a heartbeat query times out, so that their queries fail and their pools reconnect.
 * A short query timeout could not tell dropped packets from a slow statement, such as deleting a large account.
 */
export function monitorConnections(
	connectionString: string,
	onTimeout: () => void,
): ConnectionMonitor {
	const sockets = new Set<Socket>();

	function createSocket(): Socket {
		const socket = new Socket().setKeepAlive(true, KEEP_ALIVE_DELAY_MS);
		sockets.add(socket);
		return socket.once("close", () => sockets.delete(socket));
	}

	function destroySockets(): void {
		onTimeout();
		for (const socket of sockets) socket.destroy();
	}

	// A refused or closed connection needs no action: each pool detects its own.
	const ignoreError = (): void => {};
	const pool = new pg.Pool({ connectionString, stream: createSocket, max: 1 });
	pool.on("error", ignoreError);

	let pendingTimeout: NodeJS.Timeout | undefined;
	async function sendHeartbeat(): Promise<void> {
		if (pendingTimeout) return;
		pendingTimeout = setTimeout(destroySockets, HEARTBEAT_TIMEOUT_MS);
		await pool.query("SELECT 1").catch(ignoreError);
		clearTimeout(pendingTimeout);
		pendingTimeout = undefined;
	}
	const interval = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
	void sendHeartbeat();

	return {
		clientOptions: {
			connectionString,
			stream: createSocket,
			connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
			query_timeout: QUERY_TIMEOUT_MS,
		},
		close() {
			clearInterval(interval);
			return pool.end();
		},
	};
}
