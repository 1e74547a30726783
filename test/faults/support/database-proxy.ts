import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { TLSSocket, type SecureContext } from "node:tls";

function connectUpstream(databaseUrl: string) {
	const url = new URL(databaseUrl);
	const host = url.searchParams.get("host") ?? url.hostname;
	const port = Number(url.port || 5432);
	return host.startsWith("/")
		? connect(`${host}/.s.PGSQL.${port}`)
		: connect(port, host);
}

/** Accepts the SSLRequest with which a PostgreSQL client opens its connection. */
async function acceptTls(socket: Socket, secureContext: SecureContext) {
	await once(socket, "data");
	socket.write("S");
	return new TLSSocket(socket, { isServer: true, secureContext });
}

/** A loopback TCP proxy for the test database. With `secureContext`, it terminates TLS. */
export async function startDatabaseProxy(
	databaseUrl: string,
	secureContext?: SecureContext,
) {
	const sockets: Socket[] = [];
	const listener = createServer(async (socket) => {
		const client = secureContext
			? await acceptTls(socket, secureContext)
			: socket;
		const upstream = connectUpstream(databaseUrl);
		sockets.push(client, upstream);
		client.on("error", () => upstream.destroy());
		upstream.on("error", () => client.destroy());
		client.pipe(upstream).pipe(client);
	}).listen(0, "127.0.0.1");
	await once(listener, "listening");

	const url = new URL(databaseUrl);
	url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
	url.search = "";
	return {
		url: url.href,
		/** Stops forwarding on the open connections, and closes neither side. New connections work. */
		dropPackets() {
			for (const socket of sockets) socket.unpipe();
		},
		close() {
			for (const socket of sockets) socket.destroy();
			listener.close();
		},
	};
}
