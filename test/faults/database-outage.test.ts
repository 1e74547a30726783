import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { healthRoutes } from "@lidlift/core/http/health-routes";
import { queryOnce, siblingUrl } from "@lidlift/dev-server/postgres";
import { playsOf, shelfOf } from "../support/records";
import { pdfOfLength, processed, uploadRulebook } from "../support/rulebooks";
import type { TestPerson } from "../support/test-server";
import { useServerProcess } from "../support/use-server-process";
import { lockTable } from "./support/lock-table";
import { PLAY_COUNT, writePlaysWithFaults } from "./support/play-writers";
import { startBlockedWrite } from "./support/start-blocked-write";

const TERMINATE_CONNECTIONS = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
	WHERE datname = $1 AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

const server = useServerProcess();

const getDatabaseName = () => new URL(server.databaseUrl).pathname.slice(1);
const runAdminQuery = (sql: string, values?: unknown[]) =>
	queryOnce(siblingUrl(server.databaseUrl, "postgres"), sql, values);
const terminateConnections = () =>
	runAdminQuery(TERMINATE_CONNECTIONS, [getDatabaseName()]);
const setConnectionsAllowed = (isAllowed: boolean) =>
	runAdminQuery(
		`ALTER DATABASE ${getDatabaseName()} ALLOW_CONNECTIONS ${isAllowed}`,
	);

test("stores every acknowledged play exactly once while connections are terminated", async () => {
	const { acknowledgedIds, storedIds } = await writePlaysWithFaults(
		server,
		9,
		terminateConnections,
	);
	expect(storedIds).toHaveLength(PLAY_COUNT);
	expect(storedIds).toEqual(acknowledgedIds);
});

test("returns 503 and rolls back when a write's connection is terminated", async () => {
	const { person, lock, result } = await startBlockedWrite(server);

	await lock.client.query(TERMINATE_CONNECTIONS, [getDatabaseName()]);
	await lock.release();

	expect(await result).toMatchObject({ status: 503 });
	await expect.poll(() => playsOf(person)).toEqual([]);
});

test("finishes a job whose connection was terminated", async () => {
	const person = await server.newPerson();
	const lock = await lockTable(server, "rulebook_chunks");
	const rulebook = await uploadRulebook(person, await pdfOfLength(3));
	await lock.waitForBlockedWrite();

	await lock.client.query(TERMINATE_CONNECTIONS, [getDatabaseName()]);
	await lock.release();

	await expect
		.poll(() => processed(person, rulebook))
		.toMatchObject({ status: "ready" });
});

describe("while the database refuses connections", () => {
	let person: TestPerson;
	beforeEach(async () => {
		person = await server.newPerson();
		await setConnectionsAllowed(false);
		await terminateConnections();
	});
	afterEach(() => setConnectionsAllowed(true));

	test("returns 503 from the health check", async () => {
		await expect(
			server.visitor.call(healthRoutes.checkHealth, {}),
		).rejects.toMatchObject({ status: 503 });
	});

	test("returns 503, not 401, and accepts the same token afterwards", async () => {
		await expect(shelfOf(person)).rejects.toMatchObject({ status: 503 });
		await setConnectionsAllowed(true);
		await expect.poll(() => shelfOf(person)).toEqual([]);
	});
});
