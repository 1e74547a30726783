import { describe, expect, test } from "vitest";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { exportRoutes } from "@lidlift/core/export/routes";
import { GIGABYTE } from "@lidlift/core/limits";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { csvRows, download, unzip } from "../../support/exports";
import { createBlankImage, toBlob } from "../../support/images";
import { makeMember } from "../../support/make-member";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
} from "../../support/records";
import { importFile } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";

const FACTS = {
	year: 2020,
	minPlayers: 2,
	maxPlayers: 5,
	playMinutes: 45,
	designers: ["Ada Moss"],
};

const server = useTestServer({ standIns: true });

async function moveToNewAccount(
	user,
	route: keyof typeof exportRoutes = "exportEverything",
) {
	const newUser = await server.newPerson();
	await importFile(newUser, await download(user, route));
	return newUser;
}

async function readPlayedGame(user) {
	const [{ gameId }] = await playsOf(user);
	return user.call(catalogRoutes.getGame, { params: { id: gameId } });
}

test("a manual expansion that was played but never shelved keeps its facts", async () => {
	const ana = await server.newPerson();
	const game = await manualGame(ana, "Homemade Tiles", FACTS);
	await ana.call(collectionRoutes.updateShelfDetails, {
		params: { id: game.id },
		body: { isExpansion: true },
	});
	await logPlay(ana, game);
	expect(await readPlayedGame(await moveToNewAccount(ana))).toMatchObject({
		...FACTS,
		isExpansion: true,
	});
});

test("a friend's manual game in a tagged play keeps its facts", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	await befriend(ana, ben);
	await logPlay(ben, await manualGame(ben, "Prototype", FACTS), {
		participants: [{ profileId: ana.id }],
	});
	expect(await readPlayedGame(await moveToNewAccount(ana))).toMatchObject(
		FACTS,
	);
});

test("a friend in a group becomes the guest that they are in plays", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson("Ben")];
	await befriend(ana, ben);
	await ana.call(collectionRoutes.createGroup, {
		body: { name: "Thursdays", profileIds: [ben.id] },
	});
	await logPlay(ana, await catalogGame(ana, "Azul"), {
		participants: [{ profileId: ben.id }],
	});
	const newUser = await moveToNewAccount(ana);
	const [{ participants }] = await playsOf(newUser);
	expect(await newUser.call(collectionRoutes.listGroups, {})).toMatchObject({
		groups: [{ profileIds: [], guestIds: [participants[0].guestId] }],
	});
});

test("plays.csv restores a play's campaign", async () => {
	const ana = await server.newPerson();
	const azul = await catalogGame(ana, "Azul");
	const { id } = await ana.call(collectionRoutes.createCampaign, {
		body: { name: "Lanterns", gameId: azul.id },
	});
	await logPlay(ana, azul, { campaignId: id });
	const newUser = await moveToNewAccount(ana, "exportPlays");
	expect(csvRows(await download(newUser, "exportPlays"))).toMatchObject([
		{ Campaign: "Lanterns" },
	]);
});

describe("photos that exceed the archive limit", () => {
	async function createUserWithPhotos() {
		const user = await server.newPerson();
		await makeMember(user);
		const azul = await catalogGame(user, "Azul");
		const file = toBlob(await createBlankImage(8, 8).jpeg().toBuffer());
		for (const playedOn of ["2026-01-01", "2026-01-02"]) {
			const { id } = await logPlay(user, azul, { playedOn });
			await user.call(photoRoutes.setPlayPhoto, { params: { id }, file });
		}
		await server.db.query(
			"UPDATE play_photos SET byte_count = $byteCount WHERE profile_id = $id",
			{ byteCount: GIGABYTE, id: user.id },
		);
		return user;
	}

	async function downloadParts(user) {
		const { partCount } = await user.call(exportRoutes.countArchiveParts, {});
		return Promise.all(
			Array.from({ length: partCount }, (_, index) =>
				download(user, "exportEverything", { part: index + 1, partCount }),
			),
		);
	}

	test("are refused as one zip", async () => {
		await expect(
			(await createUserWithPhotos()).call(exportRoutes.exportEverything, {}),
		).rejects.toMatchObject({ status: 400, code: "archive_needs_parts" });
	});

	test("are each in one part", async () => {
		const parts = await Promise.all(
			(await downloadParts(await createUserWithPhotos())).map(unzip),
		);
		expect(
			parts.flatMap(Object.keys).filter((name) => name.startsWith("photos/")),
		).toHaveLength(2);
	});

	test("all import back, in any order of parts", async () => {
		const newUser = await server.newPerson();
		for (const part of (
			await downloadParts(await createUserWithPhotos())
		).toReversed())
			await importFile(newUser, part);
		expect(await playsOf(newUser)).toMatchObject([
			{ photoUrl: expect.any(String) },
			{ photoUrl: expect.any(String) },
		]);
	});
});
