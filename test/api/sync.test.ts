import { expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { MEGABYTE } from "@lidlift/core/limits";
import { playRoutes } from "@lidlift/core/plays/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../support/records";
import { readSet } from "../support/sync";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const { getManifest, getChanges } = syncRoutes;

async function digests(person: ApiClient) {
	const { sets } = await person.call(getManifest, {});
	return new Map(
		Object.entries(sets).map(([name, { digest }]) => [name, digest]),
	);
}

async function changedBy(person: ApiClient, deed: () => Promise<unknown>) {
	const before = await digests(person);
	await deed();
	const after = await digests(person);
	const names = new Set([...before.keys(), ...after.keys()]);
	return [...names]
		.filter((name) => before.get(name) !== after.get(name))
		.sort();
}

test("answers 304 until something changes", async () => {
	const ana = await server.newPerson();
	const { headers } = await ana.send(getManifest, {});
	const asBefore = {
		headers: { "If-None-Match": headers.etag, "Cache-Control": "no-cache" },
	};
	expect(await ana.send(getManifest, {}, asBefore)).toMatchObject({
		status: 304,
		data: "",
	});
	await shelve(ana, await catalogGame(ana, "Azul"));
	expect((await ana.send(getManifest, {}, asBefore)).status).toBe(200);
});

test("the sets contain every game and person that the plays reference", async () => {
	const [ana, ben, cy] = [
		await server.newPerson("Ana"),
		await server.newPerson("Ben"),
		await server.newPerson("Cy"),
	];
	await befriend(ben, ana);
	await befriend(ben, cy);
	const [tafl, promo] = [
		await manualGame(ben, "Tafl"),
		await manualGame(ben, "Promo"),
	];
	const tagged = await logPlay(ben, tafl, {
		playedOn: "2026-04-30",
		expansionIds: [promo.id],
		participants: [{ profileId: ana.id }, { profileId: cy.id }],
	});
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul);
	await ana.call(collectionRoutes.updatePersonal, {
		params: await catalogGame(ana, "Root"),
		body: { rating: 7 },
	});
	const own = await logPlay(ana, azul, { playedOn: "2026-05-01" });
	const undated = { ...(await logPlay(ana, azul)), playedOn: null };
	await server.sql("UPDATE plays SET played_on = NULL WHERE id = $1", [
		undated.id,
	]);

	expect(new Set(await readSet(ana, "plays"))).toEqual(
		new Set([own, tagged, undated]),
	);
	expect((await readSet(ana, "games")).map((game) => game.name).sort()).toEqual(
		["Azul", "Promo", "Root", "Tafl"],
	);
	expect(
		(await readSet(ana, "people"))
			.map((person) => [person.displayName, person.isFriend])
			.sort(),
	).toEqual([
		["Ana", false],
		["Ben", true],
		["Cy", false],
	]);
});

test("a change moves the digests of what it touches, and no others", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	const tafl = await manualGame(ana, "Tafl");
	const changes = (deed: () => Promise<unknown>) =>
		expect(changedBy(ana, deed)).resolves;
	await changes(() => shelve(ana, tafl)).toEqual(["games", "shelf"]);
	await changes(() =>
		ana.call(gameRoutes.updateGame, { params: tafl, body: { year: 400 } }),
	).toEqual(["games"]);
	await changes(() =>
		ana.call(collectionRoutes.updatePersonal, {
			params: tafl,
			body: { rating: 7 },
		}),
	).toEqual(["personal"]);
	await changes(() => befriend(ana, ben)).toEqual(["people"]);
	await changes(() => logPlay(ben, tafl)).toEqual([]);

	const params = await logPlay(ben, tafl, {
		participants: [{ profileId: ana.id }, { guestName: "Jon" }],
	});
	await changes(() =>
		ben.call(playRoutes.renameGuest, { body: { from: "Jon", to: "Jo" } }),
	).toEqual(["plays"]);
	await changes(() =>
		ben.call(playRoutes.updatePlay, {
			params,
			body: { playedOn: "2026-06-01" },
		}),
	).toEqual(["plays"]);
	const untag = { removedParticipantIds: [params.participants[0]!.id] };
	// Removing the tag also lowers the account's unreadNotificationCount.
	await changes(() =>
		ben.call(playRoutes.updatePlay, { params, body: untag }),
	).toEqual(["account", "plays"]);
});

test("returns 400 for a set that does not exist", async () => {
	const ana = await server.newPerson();
	await expect(readSet(ana, "constructor")).rejects.toMatchObject({
		status: 400,
	});
});

test("returns 404 to the pull of a 1.0 app, which then keeps its cache and queue", async () => {
	const ana = await server.newPerson();
	await expect(
		ana.call({ ...getManifest, path: "/sync/manifest" }, {}),
	).rejects.toMatchObject({ status: 404 });
});

test("pages a friend's large plays at 4 MB", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	await befriend(ana, ben);
	const azul = await catalogGame(ben, "Azul");
	for (let count = 0; count < 10; count++)
		await logPlay(ben, azul, { participants: [{ profileId: ana.id }] });
	await server.sql(
		"UPDATE plays SET notes = repeat('x', 1000000) WHERE created_by = $1",
		[ben.id],
	);

	const versions = [];
	for (let hasMore = true; hasMore;) {
		const page = await ana.call(getChanges, {
			params: { name: "plays" },
			body: { versions },
		});
		expect(JSON.stringify(page).length).toBeLessThan(4 * MEGABYTE);
		versions.push(...page.records.map(([version]) => version));
		hasMore = page.hasMore;
	}
	expect(new Set(versions).size).toBe(10);
});
