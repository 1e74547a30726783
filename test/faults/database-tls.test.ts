import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createSecureContext } from "node:tls";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { readSettings } from "@lidlift/env/settings";
import { createLog } from "@lidlift/server/create-log";
import { startServer } from "@lidlift/server/start-server";
import { createTestEnvironment } from "../support/test-environment";
import { startDatabaseProxy } from "./support/database-proxy";

const CREATE_CERTIFICATE =
	"req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -keyout key.pem -out ca.pem";

let directory: string;
let environment: Awaited<ReturnType<typeof createTestEnvironment>>;
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;

beforeAll(async () => {
	directory = await mkdtemp(join(tmpdir(), "lidlift-tls-"));
	await promisify(execFile)("openssl", CREATE_CERTIFICATE.split(" "), {
		cwd: directory,
	});
	environment = await createTestEnvironment({});
	proxy = await startDatabaseProxy(
		environment.databaseUrl,
		createSecureContext({
			key: await readFile(join(directory, "key.pem")),
			cert: await readFile(join(directory, "ca.pem")),
		}),
	);
});

afterAll(async () => {
	proxy.close();
	await environment.close();
	await rm(directory, { recursive: true });
});

function startServerWithQuery(query: string) {
	const url = new URL(`?${query}`, proxy.url);
	url.hostname = "localhost";
	return startServer({
		settings: readSettings({ ...environment.settings, DATABASE_URL: url.href }),
		log: createLog({ write: () => {} }),
	});
}

test("names the cause and the fix when sslmode=require meets a private CA", async () => {
	await expect(startServerWithQuery("sslmode=require")).rejects.toThrow(
		/^DATABASE_URL can't be used \(self.signed certificate.*sslmode=require.*sslrootcert=/,
	);
});

test("signs a user in with the CA as sslrootcert", async () => {
	const server = await startServerWithQuery(
		`sslmode=require&sslrootcert=${join(directory, "ca.pem")}`,
	);
	onTestFinished(server.close);
	expect(await environment.newPerson()).toHaveProperty("token");
});

test("signs a user in with sslmode=no-verify", async () => {
	const server = await startServerWithQuery("sslmode=no-verify");
	onTestFinished(server.close);
	expect(await environment.newPerson()).toHaveProperty("token");
});
