import { expect, test } from "vitest";
import { playsOf } from "../support/records";
import { pdfOfLength, processed, uploadRulebook } from "../support/rulebooks";
import { useServerProcess } from "../support/use-server-process";
import { lockTable } from "./support/lock-table";
import { PLAY_COUNT, writePlaysWithFaults } from "./support/play-writers";
import { startBlockedWrite } from "./support/start-blocked-write";

const server = useServerProcess();

test("stores every acknowledged play exactly once across a SIGKILL", async () => {
	const { acknowledgedIds, storedIds } = await writePlaysWithFaults(
		server,
		45,
		server.restart,
	);
	expect(storedIds).toHaveLength(PLAY_COUNT);
	expect(storedIds).toEqual(acknowledgedIds);
});

test("stores no part of a play when SIGKILL interrupts its transaction", async () => {
	const { person, lock, result } = await startBlockedWrite(server);

	await server.kill();
	await lock.release();
	await server.restart();

	expect(await result).toMatchObject({ name: "NoConnection" });
	expect(await playsOf(person)).toEqual([]);
});

test("finishes a rulebook after SIGKILL interrupts its processing", async () => {
	const readChunks = ({ id }: { id: string }) =>
		server.sql(
			"SELECT position, page, text FROM rulebook_chunks WHERE rulebook_id = $1 ORDER BY position",
			[id],
		);
	const person = await server.newPerson();
	const pdf = await pdfOfLength(20);
	const lock = await lockTable(server, "rulebook_chunks");
	const interrupted = await uploadRulebook(person, pdf);
	await lock.waitForBlockedWrite();

	await server.kill();
	await lock.release();
	await server.restart();

	const uninterrupted = await processed(
		person,
		await uploadRulebook(person, pdf),
	);
	expect(await processed(person, interrupted)).toMatchObject({
		status: "ready",
		pages: 20,
	});
	const expectedChunks = await readChunks(uninterrupted);
	expect(expectedChunks).not.toEqual([]);
	expect(await readChunks(interrupted)).toEqual(expectedChunks);
});
