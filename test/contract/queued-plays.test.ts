import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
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

	test("a queued play keeps a date that is after its edit's day", async () => {
		expect(
			await createPlay({ playedOn: "2199-01-01" }, queued(EDIT_TIME)),
		).toMatchObject({ playedOn: "2199-01-01" });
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
