import { expect, it } from "vitest";
import { followImport, startFileImport } from "../support/run-import";
import { useServerProcess } from "../support/use-server-process";

const PLAY_COUNT = 8_000;

const server = useServerProcess();

async function countPlays() {
	const [{ count }] = await server.sql("SELECT count(*)::int FROM plays");
	return count;
}

it("finishes an import without duplicates after the server is killed", async () => {
	const ana = await server.newPerson("Ana");
	const rows = Array.from(
		{ length: PLAY_COUNT },
		(_, index) => `2024-03-25,Prototype ${index % 300},Ana: ${index}; Ben: 30`,
	);
	const job = await startFileImport(
		ana,
		["Date,Game,Players", ...rows].join("\n"),
	);
	await followImport(ana, job, ({ counts }) => counts.plays > 0);
	await server.kill();
	expect(await countPlays()).toBeLessThan(PLAY_COUNT);

	await server.restart();
	expect(await followImport(ana, job)).toMatchObject({
		state: "done",
		added: PLAY_COUNT,
		skipped: 0,
		unmatchedCount: 300,
	});
	expect(await countPlays()).toBe(PLAY_COUNT);
});
