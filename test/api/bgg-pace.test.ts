import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import {
	afterAll,
	beforeAll,
	beforeEach,
	expect,
	it,
	onTestFinished,
} from "vitest";
import type { Context } from "@lidlift/api/context";
import { askBgg } from "@lidlift/api/features/bgg/client/ask-bgg";
import { importRoutes } from "@lidlift/core/imports/routes";
import { connectDatabase } from "@lidlift/db/database";
import { readSettings } from "@lidlift/env/settings";
import { createProcessBundler } from "@lidlift/server/scripts/bundle-server";
import {
	startServerProcess,
	type ServerProcess,
} from "../support/server-process";

// With an hour between calls, a test sees who gets a turn without measuring any time.
const GAP_MS = 3_600_000;

let server: ServerProcess;
beforeAll(async () => {
	server = await startServerProcess({
		standIns: true,
		settings: { BGG_REQUEST_GAP_MS: String(GAP_MS) },
	});
});
afterAll(() => server.close());
beforeEach(async () => {
	await server.sql(
		"UPDATE bgg_pace SET next_call_at = now(), booked_until = now()",
	);
	server.standIns.bgg.calls.length = 0;
});

/** Lets this process call BoardGameGeek beside the server's, as a second server would. */
function askFromHere(query: string, inBackground = false) {
	const db = connectDatabase(server.databaseUrl);
	const stop = new AbortController();
	const bundleDirectory = fileURLToPath(
		new URL(`../dist-${randomUUID()}`, import.meta.url),
	);
	const releases: (() => unknown)[] = [
		() => db.sequelize.close(),
		() => rm(bundleDirectory, { recursive: true, force: true }),
	];
	const context = {
		db,
		settings: readSettings(server.settings),
		getProcessEntry: createProcessBundler(bundleDirectory),
		onClose: (release) => void releases.push(release),
	} as Context;
	const answer = askBgg(
		{ context, signal: stop.signal, inBackground },
		"search",
		{ query },
	);
	onTestFinished(async () => {
		stop.abort();
		await Promise.allSettled([answer]);
		await Promise.all(releases.map((release) => release()));
	});
	return answer;
}

const asked = () =>
	server.standIns.bgg.calls.map(
		({ resource, query }) => query.get("query") ?? resource,
	);
const paceWhere = (condition: string) =>
	server.sql(`SELECT FROM bgg_pace WHERE ${condition}`);

it("keeps one pace for two processes", async () => {
	await askFromHere("first");
	const ana = await server.newPerson();
	await ana.call(importRoutes.startImport, {
		body: { source: "bgg", username: "newcomer" },
	});

	await expect
		.poll(() => paceWhere("booked_until > now() + interval '90 minutes'"))
		.toHaveLength(1);
	expect(asked()).toEqual(["first"]);
});

it("gives background work only a turn that nobody has booked", async () => {
	await server.sql(
		"UPDATE bgg_pace SET booked_until = now() + interval '1 hour'",
	);
	void askFromHere("background", true);
	void askFromHere("booked");
	await expect
		.poll(() => paceWhere("booked_until > now() + interval '90 minutes'"))
		.toHaveLength(1);
	expect(await paceWhere("next_call_at < now()")).toHaveLength(1);
	expect(asked()).toEqual([]);
});
