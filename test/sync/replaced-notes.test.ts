import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { setUp } from "./support/set-up";
import { createDevice } from "./support/test-device";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const playId = randomUUID();

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

const advanceClock = () => vi.setSystemTime(Date.now() + MINUTE_MS);

describe.each([
	{
		field: "a private note",
		write: (app, gameId, privateNote, known) =>
			app.edit(
				"updatePersonal",
				{ params: { id: gameId }, body: { privateNote } },
				known,
			),
		read: (library, gameId) => library.personal.get(gameId).privateNote,
	},
	{
		field: "play notes",
		write: (app, _gameId, notes, known) =>
			app.edit(
				"updatePlay",
				{ params: { id: playId }, body: { notes } },
				known,
			),
		read: (library) => library.plays[0].notes,
	},
])("$field", ({ write, read }) => {
	async function setUpDevices() {
		const { server, ana, azul, app, phone, logPlay } = await setUp();
		await logPlay({ id: playId });
		await write(app, azul.id, "Original");
		await app.sync();
		const tablet = await createDevice(server).open(ana);
		await tablet.sync();

		function writeNote(author, text, known?) {
			advanceClock();
			return write(author, azul.id, text, known);
		}

		async function syncAndReadTexts() {
			advanceClock();
			for (const device of [tablet, app, tablet]) await device.sync();
			const library = tablet.library();
			return {
				current: read(library, azul.id),
				replaced: [...library.replacedNotes.values()].map(({ text }) => text),
			};
		}
		return { app, tablet, clock: phone.clock, writeNote, syncAndReadTexts };
	}

	test.each([
		["3 hours back", -3 * HOUR_MS],
		["to 2001", Date.UTC(2001, 0) - Date.now()],
	])(
		"keeps the newer text of a device whose clock was set %s",
		async (_, clockError) => {
			const { app, tablet, clock, writeNote, syncAndReadTexts } =
				await setUpDevices();
			await writeNote(tablet, "Older");
			clock.error = clockError;
			await writeNote(app, "Newer");
			expect(await syncAndReadTexts()).toEqual({
				current: "Older",
				replaced: ["Newer"],
			});
		},
	);

	test("keeps the newer text that a clock set 3 hours ahead overwrites", async () => {
		const { app, tablet, clock, writeNote, syncAndReadTexts } =
			await setUpDevices();
		clock.error = 3 * HOUR_MS;
		await writeNote(app, "Older");
		await writeNote(tablet, "Newer");
		expect(await syncAndReadTexts()).toEqual({
			current: "Older",
			replaced: ["Newer"],
		});
	});

	test("keeps only the last of several losing saves", async () => {
		const { app, tablet, writeNote, syncAndReadTexts } = await setUpDevices();
		await writeNote(app, "Lent to");
		await writeNote(app, "Lent to Ben");
		await writeNote(tablet, "Sleeved");
		expect(await syncAndReadTexts()).toEqual({
			current: "Sleeved",
			replaced: ["Lent to Ben"],
		});
	});

	test("keeps text that was pulled while a form showed the earlier one", async () => {
		const { app, tablet, writeNote, syncAndReadTexts } = await setUpDevices();
		await writeNote(tablet, "Sleeved");
		await syncAndReadTexts();
		await writeNote(app, "Lent to Ben", { baseNote: "Original" });
		expect(await syncAndReadTexts()).toEqual({
			current: "Lent to Ben",
			replaced: ["Sleeved"],
		});
	});

	test("keeps nothing when each edit has seen the text that it replaces", async () => {
		const { app, writeNote, syncAndReadTexts } = await setUpDevices();
		await writeNote(app, "Lent to");
		await writeNote(app, "Lent to Ben");
		expect(await syncAndReadTexts()).toEqual({
			current: "Lent to Ben",
			replaced: [],
		});
	});
});
