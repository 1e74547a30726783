import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

// Debian and its kin trust the current user on this socket, and ask for a password over TCP.
const SOCKET_FOLDER = "/var/run/postgresql";

/** DATABASE_URL, or else lidlift_dev on this computer's server, as the current user. */
export function developmentDatabaseUrl(): string {
	if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
	const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/lidlift_dev`;
	return existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`)
		? `${url}?host=${SOCKET_FOLDER}`
		: url;
}

/** Another database on the same server. */
export function siblingUrl(databaseUrl: string, name: string): string {
	const url = new URL(databaseUrl);
	url.pathname = `/${name}`;
	return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends pg.QueryResultRow>(
	databaseUrl: string,
	sql: string,
	values?: unknown[],
): Promise<Row[]> {
	const client = new pg.Client({
		connectionString: databaseUrl,
		connectionTimeoutMillis: 30_000,
	});
	// A cut connection also rejects the query, which is where it is reported.
	client.on("error", () => {});
	await client.connect();
	try {
		return (await client.query<Row>(sql, values)).rows;
	} finally {
		await client.end();
	}
}

function quotedName(databaseUrl: string): string {
	return pg.escapeIdentifier(
		decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
	);
}

export async function createDatabase(
	databaseUrl: string,
	templateName = "template0",
): Promise<void> {
	await queryOnce(
		siblingUrl(databaseUrl, "postgres"),
		`CREATE DATABASE ${quotedName(databaseUrl)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
	);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
	await queryOnce(
		siblingUrl(databaseUrl, "postgres"),
		`DROP DATABASE IF EXISTS ${quotedName(databaseUrl)} WITH (FORCE)`,
	);
}
