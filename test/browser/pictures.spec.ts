import { expect } from "@playwright/test";
import sharp from "sharp";
import { befriend, catalogGame, logPlay, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { getButton } from "./support/log-play-page";

const VIOLET = [0x6d, 0x28, 0xd9];

let ana, page, azul, play;

test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
	azul = await catalogGame(ana, "Azul");
	play = await logPlay(ana, azul, {
		place: "12 Elm Road",
		notes: "Jon was late",
		participants: [{ profileId: ana.id, isWinner: true }, { guestName: "Jon" }],
	});
});

async function expectPictureDownload(expectedName: string) {
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		getButton(page, "Download picture").click(),
	]);
	const { data, info } = await sharp(await download.path())
		.raw()
		.toBuffer({ resolveWithObject: true });
	expect({
		name: download.suggestedFilename(),
		width: info.width,
		firstPixel: [...data.subarray(0, 3)],
	}).toEqual({
		name: expectedName,
		width: 1080,
		firstPixel: VIOLET,
	});
}

async function openPlayPreview() {
	await page.goto(`/plays/${play.id}`);
	await getButton(page, "Share").click();
	return page.getByRole("dialog");
}

test("a play's picture downloads offline", async () => {
	await openPlayPreview();
	await ana.goOffline();
	await expectPictureDownload("azul-2026-04-16.png");
});

test("a play's picture names the viewer", async () => {
	const preview = await openPlayPreview();
	await expect(preview).toContainText("Ana wins");
	await expect(preview).not.toContainText("You");
});

test("a play's picture has its location and notes only once they are added", async () => {
	const preview = await openPlayPreview();
	await expect(preview).not.toContainText(/Elm Road|was late/);
	await preview.getByRole("checkbox", { name: "Add location" }).click();
	await preview.getByRole("checkbox", { name: "Add notes" }).click();
	await expect(preview).toContainText(/12 Elm Road.*Jon was late/);
});

test("the overlap with a friend downloads as a picture", async ({ server }) => {
	const ben = await server.newPerson("Ben");
	await befriend(ana, ben);
	await Promise.all([shelve(ana, azul), shelve(ben, azul)]);
	await page.goto(`/friends/${ben.id}`);
	await getButton(page, "Share the overlap").click();
	await expect(page.getByRole("dialog")).toContainText(
		/1\s*game on both shelves/,
	);
	await expectPictureDownload("overlap-with-ben.png");
});

test("a month in review downloads as a picture", async () => {
	await page.goto("/plays?view=stats");
	await page.getByRole("button", { name: /2026 in review/ }).click();
	await expectAccessible(page);
	await page.getByRole("dialog").getByRole("button", { name: "2026" }).click();
	await page.getByRole("radio", { name: "April 2026" }).click();
	await expectPictureDownload("april-2026-in-games.png");
});
