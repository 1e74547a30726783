import { catalogGame, logPlay } from "../../support/records";
import type { ServerProcess } from "../../support/server-process";
import { lockTable } from "./lock-table";

/**
 * Logs a play and suspends its transaction between the play's row and its participants.
 * `result` resolves to the play or to the request's error.
 */
export async function startBlockedWrite(server: ServerProcess) {
	const person = await server.newPerson();
	const game = await catalogGame(person, "Azul");
	const lock = await lockTable(server, "play_participants");
	const result = logPlay(person, game, {
		participants: [{ guestName: "Jon" }],
	}).catch((error) => error);
	await lock.waitForBlockedWrite();
	return { person, lock, result };
}
