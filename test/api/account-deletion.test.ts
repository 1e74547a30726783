import { expect, test } from "vitest";
import { applyOnce } from "@lidlift/api/features/edits/apply-once";
import { createPlay } from "@lidlift/api/features/plays/service";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import { createPeople } from "../support/create-people";
import { findTablesContaining } from "../support/find-tables";
import { createHousehold } from "../support/households";
import { populateAccount } from "../support/populate-account";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
	queued,
	shelfOf,
	shelve,
} from "../support/records";
import { importFile } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });

const deleteAccount = (person: ApiClient) =>
	person.call(profileRoutes.deleteAccount, {});

async function createTaggedPlay() {
	const [logger, tagged] = await createPeople(server, 2);
	await befriend(logger, tagged);
	await logPlay(logger, await catalogGame(logger, "Azul"), {
		participants: [
			{ profileId: tagged.id, isWinner: true, categoryScores: { Score: 55 } },
		],
	});
	return { logger, tagged };
}

test("leaves the address, name, handle and id in no table", async () => {
	const person = await server.newPerson({
		email: "erased@example.com",
		handle: "zq_handle",
		displayName: "Zenobia Quill",
	});
	const friend = await server.newPerson();
	await befriend(person, friend);
	await createHousehold(person, friend);
	const { game } = await populateAccount(person);
	const participants = [
		{ profileId: person.id },
		{ profileId: friend.id },
		{ guestName: "Zen" },
	];
	for (const logger of [person, friend])
		await logger.call(
			playRoutes.createPlay,
			{ body: { gameId: game.id, playedOn: "2026-04-16", participants } },
			queued(),
		);
	await logPlay(friend, game, { participants: [{ guestName: "Zen" }] });
	await friend.call(friendRoutes.offerPlays, {
		params: { id: person.id },
		body: { guestName: "Zen" },
	});
	await person.call(shelfRoutes.updateShelf, {
		body: { gameIds: [game.id], removed: true },
	});
	await server.visitor.call(authRoutes.requestCode, {
		body: { email: person.email },
	});

	const identifiers = [
		person.email,
		person.displayName,
		person.handle,
		person.id,
	];
	for (const identifier of identifiers)
		expect(await findTablesContaining(server.db, identifier)).not.toEqual([]);
	await deleteAccount(person);
	for (const identifier of identifiers)
		expect(await findTablesContaining(server.db, identifier)).toEqual([]);
});

test('keeps the participant and scores in a friend\'s play as "Former player"', async () => {
	const { logger, tagged } = await createTaggedPlay();
	await deleteAccount(tagged);
	const [play] = await playsOf(logger);
	expect(play.participants).toMatchObject([
		{ profileId: null, guestName: "Former player", isWinner: true, total: 55 },
	]);
});

test("changes the plays digest for a friend's play", async () => {
	const { logger, tagged } = await createTaggedPlay();
	const before = await logger.call(syncRoutes.getManifest, {});
	await deleteAccount(tagged);
	const after = await logger.call(syncRoutes.getManifest, {});
	expect(after.sets.plays.digest).not.toBe(before.sets.plays.digest);
});

test("removes the account's own plays from a tagged friend's history", async () => {
	const { logger, tagged } = await createTaggedPlay();
	await deleteAccount(logger);
	expect(await playsOf(tagged)).toEqual([]);
});

test("keeps a manual game that is on another person's shelf", async () => {
	const [creator, housemate] = await createPeople(server, 2);
	await createHousehold(creator, housemate);
	await shelve(creator, await manualGame(creator, "Shared Prototype"));
	await deleteAccount(creator);
	expect(await shelfOf(housemate)).toMatchObject([
		{ game: { name: "Shared Prototype" }, addedBy: null },
	]);
});

test("deletes a manual game that nobody else uses", async () => {
	const creator = await server.newPerson();
	await shelve(creator, await manualGame(creator, "Private Prototype"));
	await deleteAccount(creator);
	expect(await findTablesContaining(server.db, "Private Prototype")).toEqual(
		[],
	);
});

test("removes the id from the undo record of a friend's import", async () => {
	const { logger, tagged } = await createTaggedPlay();
	await importFile(logger, "Date,Game,Location\n2026-04-16,Azul,Home");
	expect(await findTablesContaining(server.db, tagged.id)).toContain(
		"public.filled_plays",
	);
	await deleteAccount(tagged);
	expect(await findTablesContaining(server.db, tagged.id)).toEqual([]);
});

test("keeps a manual game that a concurrent play uses as an expansion", async () => {
	const [creator, friend] = await createPeople(server, 2);
	await befriend(creator, friend);
	const expansion = await manualGame(creator, "Homemade Tiles");
	await shelve(creator, expansion);
	const { id: gameId } = await catalogGame(friend, "Azul");

	let deletion;
	await applyOnce(server.db, friend.id, {}, async (edit) => {
		await createPlay(edit, {
			gameId,
			playedOn: "2026-04-16",
			participants: [],
			expansionIds: [expansion.id],
		});
		deletion = deleteAccount(creator);
		const findBlockedLocks = () =>
			edit.db.query(
				"SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))",
			);
		await expect.poll(findBlockedLocks).not.toEqual([]);
	});
	await deletion;
	expect(await findTablesContaining(server.db, "Homemade Tiles")).toEqual([
		"public.games",
	]);
});
