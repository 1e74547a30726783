import { randomUUID } from "node:crypto";
import type { EditInput } from "@lidlift/sync/queue/edit-routes";
import { createFakeServer } from "../../fake-server/fake-server";
import { createDevice, type TestApp } from "./test-device";

/** Ana's phone, synced once with a fake server. */
export async function setUp() {
	const server = createFakeServer();
	const ana = server.newPerson("Ana");
	const azul = server.game("Azul");
	const phone = createDevice(server);
	const app = await phone.open(ana);
	await app.sync();

	async function logPlay(
		fields: Partial<EditInput<"createPlay">["body"]> = {},
		on: TestApp = app,
	) {
		const body = {
			id: randomUUID(),
			gameId: azul.id,
			playedOn: "2026-03-14",
			...fields,
		};
		await on.edit("createPlay", { body }, { games: [azul] });
		return { id: body.id };
	}

	return {
		server,
		ana,
		azul,
		phone,
		app,
		logPlay,
		addAzul: () =>
			app.edit("addToShelf", { body: { gameId: azul.id } }, { games: [azul] }),
		playsOnServer: () =>
			[...server.world.plays.values()].map(({ value }) => value),
	};
}
