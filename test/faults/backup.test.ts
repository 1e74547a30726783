import { execFileSync } from "node:child_process";
import { afterAll, beforeAll, expect, test } from "vitest";
import { exportFiles } from "@lidlift/core/export/format";
import { createDatabase, dropDatabase } from "@lidlift/dev-server/postgres";
import { signUp } from "@lidlift/dev-server/sign-up";
import type { ApiClient } from "@lidlift/sync/api-client";
import { download, unzip } from "../support/exports";
import { populateAccount } from "../support/populate-account";
import { catalogGame } from "../support/records";
import { importFile } from "../support/run-import";
import { DEV_API_ENTRY } from "../support/server-process";
import { useServerProcess } from "../support/use-server-process";

let restoredDatabaseUrl: string;
// Registered first, so that it runs after the server processes have stopped.
afterAll(() => dropDatabase(restoredDatabaseUrl));
const server = useServerProcess({ entry: DEV_API_ENTRY });

async function readExport(person: ApiClient) {
	const files = await unzip(await download(person, "exportEverything"));
	const { exportedAt, ...json } = JSON.parse(
		files[exportFiles.json].toString(),
	);
	return { ...files, [exportFiles.json]: json };
}

let originalExport: object;
let restoredClient: ApiClient;

beforeAll(async () => {
	const url = new URL(server.databaseUrl);
	url.pathname += "_restored";
	restoredDatabaseUrl = url.href;

	const person = await server.newPerson();
	await populateAccount(person);
	originalExport = await readExport(person);
	const dump = execFileSync(
		"pg_dump",
		["--format=custom", server.databaseUrl],
		{ maxBuffer: Infinity },
	);
	await server.kill();

	await createDatabase(restoredDatabaseUrl);
	execFileSync(
		"pg_restore",
		["--no-owner", "--exit-on-error", `--dbname=${restoredDatabaseUrl}`],
		{ input: dump },
	);
	const restoredServer = await server.startAdditionalProcess({
		DATABASE_URL: restoredDatabaseUrl,
	});
	restoredClient = await signUp(
		{ url: restoredServer.url, mailbox: server.mailbox },
		person,
	);
});

test("exports the same files, photo included, from a restored pg_dump", async () => {
	expect(Object.keys(originalExport)).toContainEqual(
		expect.stringMatching(/\.jpg$/),
	);
	expect(await readExport(restoredClient)).toEqual(originalExport);
});

test("corrects a misspelled search on the restored database", async () => {
	expect(await catalogGame(restoredClient, "Wingspam")).toMatchObject({
		name: "Wingspan",
	});
});

test("runs jobs on the restored database", async () => {
	expect(await importFile(restoredClient, "Name\nCarcassonne\n")).toMatchObject(
		{ state: "done", added: 1 },
	);
});
