import sharp from "sharp";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { lockProfile } from "@lidlift/api/features/profile/lock-profile";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { limits } from "@lidlift/core/limits";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { download, unzip } from "../support/exports";
import { createBlankImage, toBlob } from "../support/images";
import { makeMember } from "../support/make-member";
import {
	befriend,
	catalogGame,
	logPlay,
	playsOf,
	queued,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });
let jpeg, taggedFriend, logger, params;

beforeAll(async () => {
	jpeg = await createBlankImage(400, 300).jpeg().toBuffer();
	taggedFriend = await server.newPerson("Ben");
});

beforeEach(async () => {
	logger = await server.newPerson("Ana");
	await makeMember(logger);
	await befriend(logger, taggedFriend);
	const play = await logPlay(logger, await catalogGame(logger, "Azul"), {
		participants: [{ profileId: taggedFriend.id }],
	});
	params = { id: play.id };
});

function uploadPhoto(person, bytes, options?) {
	const input = { params, file: toBlob(bytes) };
	return person.call(photoRoutes.setPlayPhoto, input, options);
}

function downloadPhoto(person) {
	const options = { responseType: "arraybuffer" };
	return person.call(photoRoutes.getPlayPhoto, { params }, options);
}

async function getPhotoMetadata(person) {
	return sharp(await downloadPhoto(person)).metadata();
}

function expireMembership(person) {
	return server.sql(
		"UPDATE households SET membership_renews_at = now() - interval '1 day' WHERE owner_id = $1",
		[person.id],
	);
}

describe("storage", () => {
	test("strips EXIF data, GPS position included", async () => {
		const geotagged = await createBlankImage(400, 300)
			.withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "38/1 43/1 0/1" } })
			.jpeg()
			.toBuffer();
		expect((await sharp(geotagged).metadata()).exif).toBeDefined();
		await uploadPhoto(logger, geotagged);
		expect((await getPhotoMetadata(logger)).exif).toBeUndefined();
	});

	test("applies the EXIF orientation to the pixels", async () => {
		const rotated = createBlankImage(400, 300).withMetadata({ orientation: 6 });
		await uploadPhoto(logger, await rotated.jpeg().toBuffer());
		expect(await getPhotoMetadata(logger)).toMatchObject({
			width: 300,
			height: 400,
		});
	});

	test("resizes to 1600 pixels on the longest side", async () => {
		await uploadPhoto(
			logger,
			await createBlankImage(3200, 2400).jpeg().toBuffer(),
		);
		expect(await getPhotoMetadata(logger)).toMatchObject({
			width: 1600,
			height: 1200,
		});
	});

	test.each([
		["WebP", (image) => image.webp()],
		["transparent PNG", (image) => image.ensureAlpha(0.5).png()],
		["greyscale PNG", (image) => image.toColourspace("b-w").png()],
		["16-bit PNG", (image) => image.toColourspace("rgb16").png()],
		["CMYK JPEG", (image) => image.toColourspace("cmyk").jpeg()],
	])("converts a %s to an sRGB JPEG", async (_format, encode) => {
		await uploadPhoto(
			logger,
			await encode(createBlankImage(400, 300)).toBuffer(),
		);
		expect(await getPhotoMetadata(logger)).toMatchObject({
			format: "jpeg",
			space: "srgb",
			width: 400,
		});
	});

	test("changes photoUrl when the photo is replaced", async () => {
		await uploadPhoto(logger, jpeg);
		const [before] = await playsOf(logger);
		await uploadPhoto(logger, jpeg);
		const [after] = await playsOf(logger);
		expect(after.photoUrl).not.toBe(before.photoUrl);
	});

	test("ignores a queued upload that is older than the removal", async () => {
		await logger.call(photoRoutes.removePlayPhoto, { params });
		await uploadPhoto(logger, jpeg, queued(10));
		await expect(downloadPhoto(logger)).rejects.toMatchObject({ status: 404 });
	});

	test("includes the photo in the full export", async () => {
		await uploadPhoto(logger, jpeg);
		const files = await unzip(await download(logger, "exportEverything"));
		expect(Object.values(files)).toContainEqual(await downloadPhoto(logger));
	});
});

describe("access", () => {
	beforeEach(() => uploadPhoto(logger, jpeg));

	test("serves the photo to a tagged friend who is not a member", async () => {
		expect((await getPhotoMetadata(taggedFriend)).width).toBe(400);
	});

	test("returns 404 to a friend who is not in the play", async () => {
		const otherFriend = await server.newPerson();
		await befriend(logger, otherFriend);
		await expect(downloadPhoto(otherFriend)).rejects.toMatchObject({
			status: 404,
		});
	});

	test("returns 401 without a session", async () => {
		await expect(downloadPhoto(server.visitor)).rejects.toMatchObject({
			status: 401,
		});
	});

	test("returns 404 to a friend who left the play", async () => {
		await taggedFriend.call(playRoutes.leavePlay, { params });
		await expect(downloadPhoto(taggedFriend)).rejects.toMatchObject({
			status: 404,
		});
	});

	test("returns 404 to a tagged ex-friend", async () => {
		await logger.call(friendRoutes.removeFriend, {
			params: { id: taggedFriend.id },
		});
		await expect(downloadPhoto(taggedFriend)).rejects.toMatchObject({
			status: 404,
		});
	});

	test("returns 404 after the play is deleted", async () => {
		await logger.call(playRoutes.deletePlay, { params });
		await expect(downloadPhoto(taggedFriend)).rejects.toMatchObject({
			status: 404,
		});
	});

	test("serves the photo again after the play is restored", async () => {
		await logger.call(playRoutes.deletePlay, { params });
		await logger.call(playRoutes.restorePlay, { params });
		expect((await getPhotoMetadata(logger)).width).toBe(400);
	});

	test("returns 403 when a tagged friend removes the photo", async () => {
		await expect(
			taggedFriend.call(photoRoutes.removePlayPhoto, { params }),
		).rejects.toMatchObject({ status: 403 });
	});

	test("forbids shared caches from storing the response", async () => {
		const { headers } = await logger.send(photoRoutes.getPlayPhoto, { params });
		expect(headers["cache-control"]).toMatch(/private|no-store/);
	});
});

describe("after the membership expires", () => {
	beforeEach(async () => {
		await uploadPhoto(logger, jpeg);
		await expireMembership(logger);
	});

	test("still serves the photo", async () => {
		expect((await getPhotoMetadata(logger)).width).toBe(400);
	});

	test("still allows removal", async () => {
		await logger.call(photoRoutes.removePlayPhoto, { params });
		expect(await playsOf(logger)).toMatchObject([{ photoUrl: null }]);
	});

	test("returns 402 for a new upload", async () => {
		await expect(uploadPhoto(logger, jpeg)).rejects.toMatchObject({
			status: 402,
			message: "Score photos are for members",
		});
	});
});

describe("invalid uploads", () => {
	test.each([
		["an empty file", () => Buffer.alloc(0)],
		["plain text", () => Buffer.from("Ana 40, Ben 55")],
		[
			"an SVG",
			() =>
				Buffer.from(
					'<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
				),
		],
		["a truncated JPEG", () => jpeg.subarray(0, jpeg.length / 2)],
	])("returns 400 for %s", async (_description, createFile) => {
		await expect(uploadPhoto(logger, createFile())).rejects.toMatchObject({
			status: 400,
		});
	});

	test("returns 413 above 15 MB", async () => {
		const oversized = Buffer.alloc(limits.photoBytes + 1);
		await expect(uploadPhoto(logger, oversized)).rejects.toMatchObject({
			status: 413,
			message: expect.stringContaining("15 MB"),
		});
	});

	test("returns 413 above 50 megapixels", async () => {
		const oversized = await createBlankImage(7100, 7100).jpeg().toBuffer();
		await expect(uploadPhoto(logger, oversized)).rejects.toMatchObject({
			status: 413,
			message: expect.stringContaining("50 megapixels"),
		});
	});

	test("keeps the stored photo when its replacement is rejected", async () => {
		await uploadPhoto(logger, jpeg);
		await expect(uploadPhoto(logger, Buffer.from("text"))).rejects.toThrow();
		expect((await getPhotoMetadata(logger)).width).toBe(400);
	});
});

test("decodes an upload before the edit's transaction", async () => {
	await server.db.inTransaction(async (db) => {
		await lockProfile(db, logger.id);
		// Inside the edit, the decoder would wait for this lock.
		await expect(
			uploadPhoto(logger, Buffer.from("text")),
		).rejects.toMatchObject({ status: 400 });
	});
});
