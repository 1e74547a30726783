import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { expect, test } from "vitest";
import { tiers } from "@lidlift/core/limits";
import { routeTable } from "@lidlift/core/route-table";
import { createHousehold, leaveHousehold } from "../support/households";
import { createBlankImage, toBlob } from "../support/images";
import { befriend, catalogGame, shelfOf, shelve } from "../support/records";
import { importFile } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const AS_BYTES = { responseType: "arraybuffer" } as const;

async function uploadCover(person, game) {
	const photoId = randomUUID();
	const file = toBlob(await createBlankImage(1200, 1200).png().toBuffer());
	await person.call(routeTable.setCoverPhoto, {
		params: { id: game.id, photoId },
		file,
	});
	return photoId;
}

function downloadCover(person, id: string) {
	return person.call(routeTable.getCoverPhoto, { params: { id } }, AS_BYTES);
}

async function getCoverUrl(person) {
	return (await shelfOf(person))[0].game.coverUrl;
}

function countPhotos({ id }) {
	return server.db.models.CoverPhoto.count({ where: { profileId: id } });
}

async function setUp(status: "owned" | "wishlist" = "owned") {
	const [owner, other] = [await server.newPerson(), await server.newPerson()];
	const game = await catalogGame(owner, "Azul");
	await shelve(owner, game, { status });
	const photoId = await uploadCover(owner, game);
	return {
		owner,
		other,
		game,
		photoId,
		coverUrl: `/api/cover-photos/${photoId}`,
	};
}

test("a free account's photo becomes its shelf's cover, not the catalog's", async () => {
	const { owner, other, coverUrl } = await setUp();
	expect(await getCoverUrl(owner)).toBe(coverUrl);
	expect((await catalogGame(other, "Azul")).coverUrl).toBeNull();
});

test("a friend sees the photo", async () => {
	const { owner, other, photoId, coverUrl } = await setUp();
	await befriend(owner, other);
	const { items } = await other.call(routeTable.getFriendShelf, {
		params: { id: owner.id },
	});
	expect(items[0].game.coverUrl).toBe(coverUrl);
	expect(
		await sharp(await downloadCover(other, photoId)).metadata(),
	).toMatchObject({ format: "jpeg", width: 600 });
});

test("a friend can't see the photo of a wishlist game", async () => {
	const { owner, other, photoId } = await setUp("wishlist");
	await befriend(owner, other);
	await expect(downloadCover(other, photoId)).rejects.toMatchObject({
		status: 404,
	});
});

test("referencing someone else's photo gives no access to it", async () => {
	const { other, game, photoId } = await setUp();
	await other.call(routeTable.updateCover, {
		params: { id: game.id },
		body: { photoId },
	});
	await expect(downloadCover(other, photoId)).rejects.toMatchObject({
		status: 404,
	});
});

test("counts in the storage quota", async () => {
	const { owner, photoId } = await setUp();
	await server.db.models.CoverPhoto.update(
		{ byteCount: tiers.free.storageBytes },
		{ where: { id: photoId } },
	);
	await expect(
		uploadCover(owner, await catalogGame(owner, "Root")),
	).rejects.toMatchObject({ code: "storage_full" });
});

test("keeps only the last replaced photo, for Undo", async () => {
	const { owner, game } = await setUp();
	await uploadCover(owner, game);
	await uploadCover(owner, game);
	expect(await countPhotos(owner)).toBe(2);
});

test("leaves a household with whoever took it", async () => {
	const { owner, other, coverUrl } = await setUp();
	await createHousehold(owner, other);
	expect(await getCoverUrl(other)).toBe(coverUrl);
	await leaveHousehold(owner);
	expect([await getCoverUrl(owner), await getCoverUrl(other)]).toEqual([
		coverUrl,
		null,
	]);
});

test("is deleted with the account", async () => {
	const { owner } = await setUp();
	await owner.call(routeTable.deleteAccount, {});
	expect(await countPhotos(owner)).toBe(0);
});

test("returns from the archive", async () => {
	const { owner, other, photoId, coverUrl } = await setUp();
	const archive = await owner.call(routeTable.exportEverything, {}, AS_BYTES);
	await owner.call(routeTable.deleteAccount, {});
	await importFile(other, new Uint8Array(archive));
	expect(await getCoverUrl(other)).toBe(coverUrl);
	expect(
		(await sharp(await downloadCover(other, photoId)).metadata()).width,
	).toBe(600);
});

test("returns to a leaver whose housemate had a photo of the same game", async () => {
	const { owner, other, game, coverUrl } = await setUp();
	await shelve(other, game);
	await uploadCover(other, game);
	await createHousehold(other, owner);
	await leaveHousehold(owner);
	expect(await getCoverUrl(owner)).toBe(coverUrl);
});

test("returns to a leaver after a housemate replaced it", async () => {
	const { owner, other, game, coverUrl } = await setUp();
	await createHousehold(other, owner);
	await uploadCover(other, game);
	await leaveHousehold(owner);
	expect(await getCoverUrl(owner)).toBe(coverUrl);
});
