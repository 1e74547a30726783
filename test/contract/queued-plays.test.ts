import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { addToDay } from "@lidlift/core/days";
import { playRoutes } from "@lidlift/core/plays/routes";
import { manualGame } from "../support/records";
import { describeBothServers } from "./support/both-servers";
import { queued } from "./support/queued";

const EDIT_TIME = Date.parse("2026-03-14T12:00:00Z");

describeBothServers((server) => {
	let ana, game;
	beforeEach(async () => {
		ana = await server.newPerson();
		game = await manualGame(ana, "Tafl");
	});

	function createPlay(fields, options?) {
		const body = { gameId: game.id, playedOn: "2026-03-01", ...fields };
		return ana.call(playRoutes.createPlay, { body }, options);
	}

	test("a future date is refused", async () => {
		await expect(createPlay({ playedOn: "2199-01-01" })).rejects.toMatchObject({
			status: 400,
			message: expect.stringContaining("future"),
		});
	});

	test("the next day in UTC is accepted, for time zones ahead of it", async () => {
		const playedOn = addToDay(new Date().toISOString().slice(0, 10), 1, "day");
		expect(await createPlay({ playedOn })).toMatchObject({ playedOn });
	});

	test("a queued play with a future date takes the day of its edit", async () => {
		expect(
			await createPlay({ playedOn: "2199-01-01" }, queued(EDIT_TIME)),
		).toMatchObject({ playedOn: "2026-03-14" });
	});

	test("a new play without a date is refused", async () => {
		await expect(createPlay({ playedOn: null })).rejects.toMatchObject({
			status: 400,
		});
	});

	test("a queued play is saved although its campaign is gone", async () => {
		expect(
			await createPlay({ campaignId: randomUUID() }, queued(EDIT_TIME)),
		).toMatchObject({ gameId: game.id });
	});
});
