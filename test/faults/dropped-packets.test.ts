import { expect, onTestFinished, test } from "vitest";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { importFile } from "../support/run-import";
import { useServerProcess } from "../support/use-server-process";
import { startDatabaseProxy } from "./support/database-proxy";
import { lockTable } from "./support/lock-table";

const server = useServerProcess();

test("recovers requests, locks and jobs after the database drops packets", async () => {
	const [writer, reader] = [await server.newPerson(), await server.newPerson()];
	const game = await catalogGame(writer, "Azul");
	const play = { participants: [{ profileId: writer.id }] };
	const proxy = await startDatabaseProxy(server.databaseUrl);
	onTestFinished(proxy.close);
	await server.kill();
	await server.startAdditionalProcess({
		DATABASE_URL: proxy.url,
		PORT: server.settings.PORT,
	});

	const lock = await lockTable(server, "play_participants");
	const interruptedWrite = logPlay(writer, game, play).catch((error) => error);
	await lock.waitForBlockedWrite();
	proxy.dropPackets();
	await lock.release();

	expect(await interruptedWrite).toMatchObject({ status: 503 });
	await expect.poll(() => playsOf(reader)).toEqual([]);
	expect(await importFile(reader, "Name\nAzul\n")).toMatchObject({
		state: "done",
	});
	// PostgreSQL has not seen the disconnect, so the interrupted transaction locks the profile until it times out.
	await logPlay(writer, game, play);
	expect(await playsOf(writer)).toHaveLength(1);
});
