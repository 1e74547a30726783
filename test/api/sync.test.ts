import { expect, test } from "vitest";
import { gameRoutes } from "@lidlift/core/games/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { partName, parts as partsShape } from "@lidlift/core/sync/schemas";
import type { ApiClient } from "@lidlift/sync/api-client";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const { getManifest, getParts, getMonths } = syncRoutes;

async function digests(person: ApiClient) {
	const { parts, months } = await person.call(getManifest, {});
	return new Map([
		...Object.entries(parts),
		...months.map(({ month, digest }) => [month, digest] as const),
	]);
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

test("parts and months hold all that the plays name, under the manifest's digests", async () => {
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
	await ana.call(gameRoutes.updatePersonal, {
		params: await catalogGame(ana, "Root"),
		body: { rating: 7 },
	});
	const own = await logPlay(ana, azul, { playedOn: "2026-05-01" });
	const undated = { ...(await logPlay(ana, azul)), playedOn: null };
	await server.sql("UPDATE plays SET played_on = NULL WHERE id = $1", [
		undated.id,
	]);

	const manifest = getManifest.response.parse(await ana.call(getManifest, {}));
	const parts = partsShape.parse(
		await ana.call(getParts, { query: { names: partName.options.join() } }),
	);
	const { months } = await ana.call(getMonths, {
		query: { months: "2026-05,2026-04,undated" },
	});
	for (const name of partName.options)
		expect(parts[name].digest).toBe(manifest.parts[name]);
	expect(manifest.months).toEqual(
		months.map(({ month, digest }) => ({ month, digest, count: 1 })),
	);
	expect(months.map((month) => month.plays)).toEqual([
		[own],
		[tagged],
		[undated],
	]);
	expect(parts.games.data.map((game) => game.name).sort()).toEqual([
		"Azul",
		"Promo",
		"Root",
		"Tafl",
	]);
	expect(
		parts.people.data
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
		ana.call(gameRoutes.updatePersonal, { params: tafl, body: { rating: 7 } }),
	).toEqual(["personal"]);
	await changes(() => befriend(ana, ben)).toEqual(["people"]);
	await changes(() => logPlay(ben, tafl)).toEqual([]);

	const params = await logPlay(ben, tafl, {
		participants: [{ profileId: ana.id }, { guestName: "Jon" }],
	});
	await changes(() =>
		ben.call(playRoutes.renameGuest, { body: { from: "Jon", to: "Jo" } }),
	).toEqual(["2026-04"]);
	await changes(() =>
		ben.call(playRoutes.updatePlay, {
			params,
			body: { playedOn: "2026-06-01" },
		}),
	).toEqual(["2026-04", "2026-06"]);
	const untag = { removedParticipantIds: [params.participants[0]!.id] };
	await changes(() =>
		ben.call(playRoutes.updatePlay, { params, body: untag }),
	).toEqual(["2026-06"]);
});

test("refuses a part or month that does not exist, and answers an empty list", async () => {
	const ana = await server.newPerson();
	await expect(
		ana.call(getParts, { query: { names: "constructor" } }),
	).rejects.toMatchObject({ status: 400 });
	await expect(
		ana.call(getMonths, { query: { months: "2026-13" } }),
	).rejects.toMatchObject({ status: 400 });
	expect(await ana.call(getParts, { query: { names: "" } })).toEqual({});
	expect(await ana.call(getMonths, { query: { months: "" } })).toEqual({
		months: [],
	});
});
