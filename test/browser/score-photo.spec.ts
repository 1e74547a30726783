import { expect } from "@playwright/test";
import { createBlankImage } from "../support/images";
import { makeMember } from "../support/make-member";
import { playsOf } from "../support/records";
import { test } from "./support/fixtures";
import {
	getButton,
	openLogPlay,
	openOnlyPlay,
	savePlay,
} from "./support/log-play-page";

let ana, page;

test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
	await makeMember(ana);
	await openLogPlay(ana);
});

async function choosePhoto(buffer) {
	await getButton(page, "Add score photo").click();
	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, "Choose photo").click();
	await (
		await fileChooser
	).setFiles({ name: "scores.jpg", mimeType: "image/jpeg", buffer });
}

test("uploads a resized photo that was queued offline", async ({
	newPerson,
}) => {
	const viewLabel = "View the score photo full screen";
	await ana.goOffline();
	await choosePhoto(await createBlankImage(4000, 3000).jpeg().toBuffer());
	await expect(getButton(page, viewLabel)).toBeVisible();
	await savePlay(page);
	await page.reload();
	await openOnlyPlay(page);
	await expect(getButton(page, viewLabel)).toBeVisible();

	await ana.goOnline();
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([{ photoUrl: expect.any(String) }]);
	const otherDevice = (await newPerson(ana)).page;
	await otherDevice.goto(page.url());
	await getButton(otherDevice, viewLabel).click();
	await expect(
		otherDevice.getByRole("img", { name: "Score photo" }),
	).toHaveJSProperty("naturalWidth", 1600);
});

test("shows an error for a file that is not an image", async () => {
	await choosePhoto(Buffer.from("Ana 40, Jon 55"));
	await expect(page.getByRole("alert")).toContainText(
		"That photo can't be read",
	);
});
