import { createHash } from "node:crypto";
import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { createBlankImage, renderBoxPhoto, toBlob } from "../support/images";
import { makeMember } from "../support/make-member";
import { manualGame } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });
let member;

beforeAll(async () => {
	member = await server.newPerson();
	await makeMember(member);
});

function scanBox(photo, person = member) {
	return person.call(scanRoutes.scanBox, { file: toBlob(photo) });
}

async function getCandidateNames(photo) {
	const { candidates } = await scanBox(photo);
	return candidates.map((game) => game.name);
}

test("returns 402 to a non-member", async () => {
	const photo = await renderBoxPhoto("WINGSPAN");
	await expect(scanBox(photo, await server.newPerson())).rejects.toMatchObject({
		status: 402,
		message: "Box scanning is for members",
	});
});

test("ranks the pictured game first", async () => {
	const names = await getCandidateNames(await renderBoxPhoto("WINGSPAN"));
	expect(names[0]).toBe("Wingspan");
});

test("joins a title that is printed on two lines", async () => {
	const names = await getCandidateNames(
		await renderBoxPhoto("SPIRIT", "ISLAND"),
	);
	expect(names[0]).toBe("Spirit Island");
});

test.each([90, 180, 270])(
	"reads a photo that is rotated by %i degrees",
	async (angle) => {
		const photo = sharp(await renderBoxPhoto("WINGSPAN")).rotate(angle);
		const names = await getCandidateNames(await photo.toBuffer());
		expect(names[0]).toBe("Wingspan");
	},
);

test("returns at most five candidates", async () => {
	const photo = await renderBoxPhoto("TICKET", "TO RIDE");
	expect(await getCandidateNames(photo)).toHaveLength(5);
});

test("returns the recognized title of a game that is not in the catalog", async () => {
	const { title } = await scanBox(await renderBoxPhoto("MURBLEK"));
	expect(title).toBe("murblek");
});

test("excludes another user's manual game", async () => {
	await manualGame(await server.newPerson(), "Fendrup");
	const names = await getCandidateNames(await renderBoxPhoto("FENDRUP"));
	expect(names).not.toContain("Fendrup");
});

test.each([
	[600, 800],
	[1, 1],
])(
	"returns no candidates for a blank image of %i by %i pixels",
	async (width, height) => {
		const photo = await createBlankImage(width, height).png().toBuffer();
		expect(await scanBox(photo)).toEqual({ candidates: [], title: "" });
	},
);

test("returns no candidates for a busy picture without text", async () => {
	const raw = { width: 60, height: 45, channels: 3 } as const;
	const noise = createHash("shake256", {
		outputLength: raw.width * raw.height * raw.channels,
	})
		.update("seed")
		.digest();
	const photo = await sharp(noise, { raw }).resize(900).jpeg().toBuffer();
	expect(await scanBox(photo)).toEqual({ candidates: [], title: "" });
});

test("reads a greyscale photo", async () => {
	const photo = sharp(await renderBoxPhoto("WINGSPAN")).toColourspace("b-w");
	expect(await getCandidateNames(await photo.toBuffer())).toContain("Wingspan");
});

test("returns 400 for a file that is not an image", async () => {
	await expect(scanBox(Buffer.from("Wingspan"))).rejects.toMatchObject({
		status: 400,
		message: expect.stringContaining("can't be read"),
	});
});

test("scans again after a truncated JPEG is rejected", async () => {
	const photo = await renderBoxPhoto("WINGSPAN");
	await expect(scanBox(photo.subarray(0, 2000))).rejects.toMatchObject({
		status: 400,
	});
	expect(await getCandidateNames(photo)).toContain("Wingspan");
});
