import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { ApiError } from "@lidlift/core/http/api-error";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { describeEdit } from "@lidlift/sync/queue/describe-edit";
import { waysOut, type WayOut } from "@lidlift/sync/queue/ways-out";
import { manualGame } from "../support/records";
import { setUp } from "./support/set-up";
import type { TestApp } from "./support/test-device";

async function take(app: TestApp, kind: WayOut["kind"]) {
	const ways = waysOut(app.backlog().refused[0]!, app.library());
	await app.take(ways.find((way) => way.kind === kind)!);
	await app.sync();
}

/** Offline, Ana logs two rounds with Ben and Cy, and one more play. Meanwhile Ben unfriends her. */
async function tagAFormerFriend(guestName = "Jon") {
	const scene = await setUp();
	const { server, ana, app, logPlay } = scene;
	const [ben, cy] = [
		server.newPerson({ displayName: "Ben", handle: "ben" }),
		server.newPerson("Cy"),
	];
	for (const friend of [ben, cy]) server.befriend(ana, friend);
	await app.sync();
	const participants = [
		{ profileId: ben.id, isWinner: true },
		{ profileId: cy.id },
		{ guestName },
	];
	const first = await logPlay({ participants });
	await app.edit("updatePlay", { params: first, body: { notes: "Close" } });
	const second = await logPlay({ participants, roundOf: first.id });
	const unrelated = await logPlay();
	server.world.friendships.clear();
	server.befriend(ana, cy);
	await app.sync();
	return { ...scene, ben, cy, first, second, unrelated };
}

test("a refused edit is set aside with what depends on it, and the rest goes on", async () => {
	const { ana, phone, unrelated, playsOnServer } = await tagAFormerFriend();
	const { waiting, refused } = (await phone.open(ana)).backlog();

	expect(playsOnServer()).toMatchObject([unrelated]);
	expect(waiting).toEqual([]);
	expect(refused).toMatchObject([
		{
			message: "You can only tag your friends",
			dependents: [{ name: "updatePlay" }, { name: "createPlay" }],
		},
	]);
});

test("a refused play is described by its game and date", async () => {
	const { app } = await tagAFormerFriend();
	vi.setSystemTime("2026-06-01T12:00:00Z");
	onTestFinished(() => void vi.useRealTimers());

	// Whether a comma follows the weekday depends on the ICU version.
	expect(describeEdit(app.backlog().refused[0]!.edit)).toMatch(
		/^Log a play of Azul \(Sat,? 14 March\)$/,
	);
});

test("Save as guest keeps every round and score, and the friends who still are", async () => {
	const { app, cy, first, playsOnServer } = await tagAFormerFriend();
	await take(app, "saveAsGuest");
	const participants = [
		{ profileId: null, guestName: "Ben", isWinner: true },
		{ profileId: cy.id },
		{ guestName: "Jon" },
	];
	expect(playsOnServer().slice(1)).toMatchObject([
		{ notes: "Close", participants },
		{ roundOf: first.id, participants },
	]);
	expect(app.backlog()).toEqual({ waiting: [], refused: [] });
});

test("Save as guest tells the former friend from a guest of the same name", async () => {
	const { app, playsOnServer } = await tagAFormerFriend("ben");
	await take(app, "saveAsGuest");
	expect(
		playsOnServer()[1]!.participants.map((seat) => seat.guestName),
	).toEqual(["Ben (@ben)", null, "ben"]);
});

test("Try again sends the edit as it was", async () => {
	const { server, ana, ben, app, playsOnServer } = await tagAFormerFriend();
	server.befriend(ana, ben);
	await take(app, "tryAgain");
	expect(
		playsOnServer().map((play) => play.participants[0]?.profileId),
	).toEqual([undefined, ben.id, ben.id]);
});

test("Discard drops a play with its changes, but not the next round", async () => {
	const { app, second } = await tagAFormerFriend();
	await take(app, "discard");
	expect(app.backlog().refused).toMatchObject([
		{ edit: { input: { body: second } }, dependents: [] },
	]);
});

test("Add to my shelf redirects what was meant for a household that one has left", async () => {
	const { server, ana, azul, app, addAzul } = await setUp();
	const profile = server.world.profiles.get(ana.id)!;
	profile.householdId = randomUUID();
	await app.sync();
	await addAzul();
	await app.edit("updateShelf", {
		body: { gameIds: [azul.id], addTags: ["tiles"] },
	});
	profile.householdId = null;
	await app.sync();
	expect(app.library().shelf.size).toBe(0);

	await take(app, "toMyShelf");
	expect((await ana.call(shelfRoutes.getShelf, {})).items).toMatchObject([
		{ gameId: azul.id, tags: ["tiles"] },
	]);
});

test("a play whose manual game is gone can be saved with a game of one's own", async () => {
	const { server, app, logPlay } = await setUp();
	const gameId = randomUUID();
	await app.edit("createGame", {
		body: { id: gameId, name: "Kitchen Chess", maxPlayers: 2 },
	});
	const play = await logPlay({ gameId });
	server.refuse(new ApiError(409, "id_taken", "That id is already in use"), {
		times: 1,
	});
	await app.sync();
	expect(server.requests.map(({ route }) => route)).not.toContain(
		playRoutes.createPlay,
	);

	await take(app, "discard");
	await take(app, "withOwnGame");
	const { plays, games } = app.library();
	expect(app.backlog()).toEqual({ waiting: [], refused: [] });
	expect(plays).toMatchObject([play]);
	expect(games.get(plays[0]!.gameId)).toMatchObject({
		name: "Kitchen Chess",
		maxPlayers: 2,
		isMine: true,
	});
});

test("a refused photo holds back nothing else of its play", async () => {
	const { app, logPlay, playsOnServer } = await setUp();
	const params = await logPlay();
	await app.edit("setPlayPhoto", {
		params,
		photo: "data:image/jpeg;base64,AAAA",
	});
	await app.edit("updatePlay", { params, body: { notes: "Close" } });
	await app.sync();
	expect(app.backlog().refused).toMatchObject([
		{ code: "members_only", dependents: [] },
	]);
	expect(playsOnServer()).toMatchObject([{ notes: "Close", photoUrl: null }]);
});

describe("Save as my own game, for another person's game that is no longer visible", () => {
	async function setUpHiddenGame() {
		const fixture = await setUp();
		const hiddenGame = await manualGame(
			fixture.server.newPerson("Ben"),
			"Homemade Tiles",
		);
		const games = [fixture.azul, { ...hiddenGame, isMine: false }];
		const queuePlay = (fields: { gameId: string; expansionIds?: string[] }) =>
			fixture.app.edit(
				"createPlay",
				{ body: { playedOn: "2026-03-14", ...fields } },
				{ games },
			);
		return { ...fixture, hiddenGame, queuePlay };
	}

	test("copies it when it is the play's expansion", async () => {
		const { app, azul, hiddenGame, queuePlay } = await setUpHiddenGame();
		await queuePlay({ gameId: azul.id, expansionIds: [hiddenGame.id] });
		await app.sync();
		await take(app, "withOwnGame");

		const { plays, games } = app.library();
		expect(plays[0]!.expansionIds.map((id) => games.get(id))).toMatchObject([
			{ name: "Homemade Tiles", isMine: true },
		]);
	});

	test("does not copy the user's own manual game in the same play", async () => {
		const { app, hiddenGame, queuePlay, playsOnServer } =
			await setUpHiddenGame();
		const gameId = randomUUID();
		await app.edit("createGame", { body: { id: gameId, name: "Tafl" } });
		await queuePlay({ gameId, expansionIds: [hiddenGame.id] });
		await app.sync();
		await take(app, "withOwnGame");

		expect(playsOnServer()).toMatchObject([{ gameId }]);
	});

	test("uses one copy for all of its plays", async () => {
		const { app, hiddenGame, queuePlay, playsOnServer } =
			await setUpHiddenGame();
		await queuePlay({ gameId: hiddenGame.id });
		await queuePlay({ gameId: hiddenGame.id });
		await app.sync();
		await take(app, "withOwnGame");
		await take(app, "withOwnGame");

		const [first, second] = playsOnServer();
		expect(second!.gameId).toBe(first!.gameId);
	});
});
