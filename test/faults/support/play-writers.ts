import { vi } from "vitest";
import { playRoutes } from "@lidlift/core/plays/routes";
import { createPeople } from "../../support/create-people";
import { catalogGame, playsOf, queued } from "../../support/records";
import type { ServerProcess } from "../../support/server-process";
import type { TestPerson } from "../../support/test-server";

const WRITER_COUNT = 4;
const PLAYS_PER_WRITER = 20;
export const PLAY_COUNT = WRITER_COUNT * PLAYS_PER_WRITER;

/**
 * Logs plays from several accounts concurrently, retrying each under the same edit id as a device's queue does.
 * The server generates the play ids, so an edit that is applied twice creates a second play.
 * `injectFault` runs after every `faultInterval` acknowledgements, while the other writers have requests in flight.
 */
export async function writePlaysWithFaults(
	server: ServerProcess,
	faultInterval: number,
	injectFault: () => Promise<unknown>,
) {
	const writers = await createPeople(server, WRITER_COUNT);
	const game = await catalogGame(writers[0], "Azul");
	const acknowledgedIds: string[] = [];
	let pendingFault: Promise<unknown> = Promise.resolve();

	async function writePlays(writer: TestPerson) {
		const body = {
			gameId: game.id,
			playedOn: "2026-04-16",
			participants: [{ profileId: writer.id }],
		};
		for (let index = 0; index < PLAYS_PER_WRITER; index++) {
			const editOptions = queued();
			const play = await vi.waitFor(
				() => writer.call(playRoutes.createPlay, { body }, editOptions),
				{ timeout: 100_000, interval: 100 },
			);
			acknowledgedIds.push(play.id);
			if (acknowledgedIds.length % faultInterval === 0)
				pendingFault = pendingFault.then(injectFault);
		}
	}

	await Promise.all(writers.map(writePlays));
	await pendingFault;
	const storedPlays = await vi.waitFor(
		() => Promise.all(writers.map(playsOf)),
		{ timeout: 60_000 },
	);
	return {
		acknowledgedIds: acknowledgedIds.sort(),
		storedIds: storedPlays
			.flat()
			.map(({ id }) => id)
			.sort(),
	};
}
