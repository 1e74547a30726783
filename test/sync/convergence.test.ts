import axios from "axios";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { Library } from "@lidlift/core/library";
import {
	findGame,
	type ContractServer,
} from "../contract/support/both-servers";
import { createFakeServer } from "../fake-server/fake-server";
import { useTestServer } from "../support/use-test-server";
import {
	anyEdit,
	createDiary,
	makeEdit,
	type Diary,
} from "./support/random-edits";
import { createDevice, type Reachable } from "./support/test-device";

const SEED = 20_260_314;
const DAY_MS = 86_400_000;

const anyEvent = fc.oneof(
	{ weight: 10, arbitrary: anyEdit },
	{
		weight: 6,
		arbitrary: fc.record({
			syncMeets: fc.constantFrom(
				null,
				null,
				null,
				"loseReplies",
				"loseReplies",
				"disconnect",
				"fail",
			),
		}),
	},
	{ weight: 2, arbitrary: fc.record({ diesAfter: fc.nat(14) }) },
	{
		weight: 2,
		arbitrary: fc.record({
			clockError: fc.constantFrom(
				-400 * DAY_MS,
				-DAY_MS,
				0,
				5000,
				400 * DAY_MS,
			),
		}),
	},
);

function expectNothingLostOrDoubled(
	library: Library,
	diary: Diary,
	firstGameId: string,
) {
	const plays = new Map(library.plays.map((play) => [play.id, play]));
	// Where one device deleted a play and another restored it, either may have been last.
	const isSettled = (id: string) => !diary.restoredIds.has(id);
	expect(
		library.plays
			.map(({ id }) => id)
			.filter(isSettled)
			.sort(),
	).toEqual(
		[...diary.loggedIds].filter((id) => !diary.deletedIds.has(id)).sort(),
	);
	for (const play of library.plays) {
		const seated = diary.guests.filter(({ playId }) => playId === play.id);
		expect(
			play.participants
				.slice(1)
				.map((seat) => seat.guestName)
				.sort(),
		).toEqual(seated.map(({ name }) => name).sort());
	}
	expect([...(library.shelf.get(firstGameId)?.tags ?? [])].sort()).toEqual(
		[...diary.tags].sort(),
	);
	for (const [id, { written, replaced }] of diary.texts) {
		if (diary.deletedIds.has(id) && !plays.has(id)) continue;
		const text = plays.get(id)?.notes ?? library.personal.get(id)?.privateNote;
		expect(written).toContain(text);
		expect(replaced).not.toContain(text);
	}
}

function defineProperties(
	reach: () => ContractServer & Reachable,
	numRuns: number,
) {
	async function begin() {
		const server = reach();
		const person = await server.newPerson();
		const games = await Promise.all(
			["Wingspan", "Azul", "Pandemic"].map((name) => findGame(person, name)),
		);
		async function libraryOnServer() {
			const fresh = await createDevice(server).open(person);
			expect(await fresh.sync()).toBe(true);
			return fresh.library();
		}
		return { server, person, games, diary: createDiary(), libraryOnServer };
	}

	test("three devices with lost replies, wrong clocks and restarts converge, with nothing lost or doubled", () =>
		fc.assert(
			fc.asyncProperty(
				fc.array(fc.tuple(fc.nat(2), anyEvent), {
					maxLength: 120,
					size: "max",
				}),
				async (events) => {
					const { server, person, games, diary, libraryOnServer } =
						await begin();
					const devices = [0, 1, 2].map(() => createDevice(server));
					const apps = await Promise.all(
						devices.map((device) => device.open(person)),
					);

					for (const [step, [at, event]] of events.entries()) {
						const [device, app] = [devices[at]!, apps[at]!];
						if ("edit" in event) {
							await makeEdit(event, {
								app,
								games,
								diary,
								word: `word ${step}`,
							});
						} else if ("syncMeets" in event) {
							const mend =
								event.syncMeets &&
								device.network[event.syncMeets]({ times: 1 });
							await app.sync();
							mend?.();
						} else if ("diesAfter" in event) {
							await app.dieWhileSyncing(event.diesAfter);
							apps[at] = await device.open(person);
						} else {
							device.clock.error = event.clockError;
						}
					}

					for (const app of [...apps, ...apps])
						expect(await app.sync()).toBe(true);
					const library = await libraryOnServer();
					const reopened = await Promise.all(
						devices.map((device) => device.open(person)),
					);
					for (const app of [...apps, ...reopened]) {
						expect(app.backlog()).toEqual({ waiting: [], refused: [] });
						expect(app.library()).toEqual(library);
					}
					expectNothingLostOrDoubled(library, diary, games[0]!.id);
				},
			),
			{ seed: SEED, numRuns },
		));

	test("what a device shows offline is what the server makes of the same edits", () =>
		fc.assert(
			fc.asyncProperty(
				fc.array(anyEdit, { maxLength: 30, size: "max" }),
				async (edits) => {
					const { server, person, games, diary, libraryOnServer } =
						await begin();
					const device = createDevice(server);
					// Behind, so that no stamp is capped however fast the edits follow each other.
					device.clock.error = -DAY_MS;
					const app = await device.open(person);
					for (const [step, edit] of edits.entries())
						await makeEdit(edit, { app, games, diary, word: `word ${step}` });
					const shown = app.library();

					await app.sync();
					const {
						shelf,
						personal,
						plays,
						games: named,
					} = await libraryOnServer();
					expect([shown.shelf, shown.personal, shown.plays]).toEqual([
						shelf,
						personal,
						plays,
					]);
					for (const [id, game] of named)
						expect(shown.games.get(id)).toEqual(game);
				},
			),
			{ seed: SEED, numRuns },
		));
}

describe("on the fake server", () => defineProperties(createFakeServer, 80));

describe("on the real server", () => {
	const server = useTestServer();
	defineProperties(() => ({ ...server, adapter: axios.getAdapter("http") }), 3);
});
