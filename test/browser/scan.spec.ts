import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect } from "@playwright/test";
import bwipjs from "bwip-js";
import sharp from "sharp";
import { EAN_13, findBarcode, linkBarcode, UPC_A } from "../support/barcodes";
import { createHousehold } from "../support/households";
import { renderBoxPhoto } from "../support/images";
import { makeMember } from "../support/make-member";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { findChromium } from "./support/find-chromium";
import { test } from "./support/fixtures";
import { getButton } from "./support/log-play-page";

// The fixtures abort every request to another host and fail the test if one is made.

const CAMERA_FILE = path.join(tmpdir(), `lidlift-camera-${randomUUID()}.mjpeg`);
const HAVE_ENOUGH_DATA = 4;
const WITH_CAMERA = { permissions: ["camera"] };

test.use({
	launchOptions: {
		executablePath: findChromium(),
		args: [
			"--use-fake-device-for-media-stream",
			`--use-file-for-fake-video-capture=${CAMERA_FILE}`,
			"--deny-permission-prompts",
		],
	},
});

test.afterAll(() => rm(CAMERA_FILE, { force: true }));

/** Chromium reads the file whenever a stream starts, and expects one frame size throughout. */
async function setCameraImage(image) {
	const frame = sharp(image).resize(960, 720, {
		fit: "contain",
		background: "white",
	});
	await writeFile(CAMERA_FILE, await frame.jpeg().toBuffer());
}

async function renderBarcode(symbology, code) {
	const png = await bwipjs.toBuffer({
		bcid: symbology,
		text: code,
		includetext: true,
		scale: 5,
		padding: 40,
		backgroundcolor: "FFFFFF",
	});
	return sharp(png).rotate(4, { background: "white" }).blur(1).toBuffer();
}

async function linkAzul(person, code) {
	return linkBarcode(person, await catalogGame(person, "Azul"), code);
}

async function typeBarcode(page, digits) {
	await page.getByLabel("Barcode digits").fill(digits);
	await getButton(page, "Look up").click();
}

async function takePhoto(page) {
	await expect(page.locator("video")).toHaveJSProperty(
		"readyState",
		HAVE_ENOUGH_DATA,
	);
	await getButton(page, "Take photo").click();
}

async function pickWingspan(page) {
	await page.getByRole("searchbox", { name: "Search games" }).fill("wingspan");
	await page.getByRole("button", { name: /^Wingspan\W*2019/ }).click();
	await expect(page.getByRole("link", { name: /Wingspan/ })).toBeVisible();
}

for (const { format, symbology, code } of [
	{ format: "EAN-13", symbology: "ean13", code: EAN_13 },
	{ format: "UPC-A", symbology: "upca", code: UPC_A },
]) {
	test(`adds a game from a camera image of its ${format} barcode`, async ({
		newPerson,
		server,
	}) => {
		await linkAzul(await server.newPerson(), code);
		await setCameraImage(await renderBarcode(symbology, code));
		const ana = await newPerson("Ana", WITH_CAMERA);
		await ana.page.goto("/");
		await ana.page.getByRole("link", { name: /^Scan/ }).click();
		await getButton(ana.page, "Add to shelf").click();

		await expect(ana.page.getByText("Ready for the next box")).toBeVisible();
		await expect
			.poll(() => shelfOf(ana))
			.toMatchObject([{ game: { name: "Azul" }, status: "owned" }]);
		await expectAccessible(ana.page);
	});
}

test("links an unknown typed code for every user", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson("Ana");
	await page.goto("/scan");
	await typeBarcode(page, "2 000000 000022");
	await getButton(page, "Search for the game").click();
	await pickWingspan(page);
	expect(
		await findBarcode(await server.newPerson(), "2000000000022"),
	).toMatchObject({ name: "Wingspan" });
});

test('changes the result of a code for the user who chooses "Wrong game?"', async ({
	newPerson,
	server,
}) => {
	const code = "2000000000039";
	await linkAzul(await server.newPerson(), code);
	const ana = await newPerson("Ana");
	await ana.page.goto("/scan");
	await typeBarcode(ana.page, code);
	await getButton(ana.page, "Wrong game?").click();
	await pickWingspan(ana.page);
	expect(await findBarcode(ana, code)).toMatchObject({ name: "Wingspan" });
});

test("keeps typed digits that fail the check digit", async ({ newPerson }) => {
	const { page } = await newPerson("Ana");
	await page.goto("/scan");
	await typeBarcode(page, "2000000000009");
	await expect(page.getByText("That is not a valid barcode")).toBeVisible();
	await expect(page.getByLabel("Barcode digits")).toHaveValue("2000000000009");
});

test("recognizes an owned game's barcode offline", async ({ newPerson }) => {
	const code = "2000000000046";
	const ana = await newPerson("Ana");
	await shelve(ana, await linkAzul(ana, code));
	await ana.page.goto("/");
	await expect(ana.page.getByRole("link", { name: /Azul/ })).toBeVisible();
	await ana.goOffline();
	await ana.page.goto("/scan");
	await typeBarcode(ana.page, code);
	await expect(
		ana.page.getByRole("link", { name: /Azul.*Already on your shelf/ }),
	).toBeVisible();
});

test("reads a barcode offline on the scanner's first use", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana", WITH_CAMERA);
	await shelve(ana, await linkAzul(ana, EAN_13));
	await setCameraImage(await renderBarcode("ean13", EAN_13));
	await ana.page.goto("/");
	await expect(ana.page.getByRole("link", { name: /Azul/ })).toBeVisible();
	await ana.goOffline();
	await ana.page.goto("/scan");
	await expect(ana.page.getByText("Already on your shelf")).toBeVisible();
});

test("loads the barcode reader again on reconnect", async ({
	newPerson,
	faults,
}) => {
	const ana = await newPerson("Ana", {
		...WITH_CAMERA,
		serviceWorkers: "block",
	});
	const { page } = ana;
	await linkAzul(ana, EAN_13);
	await setCameraImage(await renderBarcode("ean13", EAN_13));
	await page.route("**/*.wasm", (route) => route.abort());
	await page.goto("/scan");
	await expect(
		page.getByText("The barcode reader couldn't load"),
	).toBeVisible();
	// Emscripten logs the failed load.
	faults.length = 0;

	await page.context().setOffline(true);
	await page.unroute("**/*.wasm");
	await ana.goOnline();

	await expect(getButton(page, "Add to shelf")).toBeVisible();
});

test("names the wishlist for a scanned game that is only on it", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	await shelve(ana, await linkAzul(ana, EAN_13), { status: "wishlist" });
	await ana.page.goto("/scan?list=wishlist");
	await typeBarcode(ana.page, EAN_13);
	await expect(ana.page.getByText("Already on your wishlist")).toBeVisible();
});

test("offers search by name when the camera is denied", async ({
	newPerson,
}) => {
	const { page } = await newPerson("Ana");
	await page.goto("/scan");
	await expect(page.getByText(/open the site settings/)).toBeVisible();
	await page.getByRole("link", { name: "Search by name" }).click();
	await expect(
		page.getByRole("searchbox", { name: "Search games" }),
	).toBeVisible();
});

test("adds the confirmed candidate of a box photo", async ({ newPerson }) => {
	await setCameraImage(await renderBoxPhoto("SPIRIT", "ISLAND"));
	const ana = await newPerson("Ana", WITH_CAMERA);
	const { page } = ana;
	await makeMember(ana);
	await page.goto("/box-scan");
	await takePhoto(page);
	await page.getByRole("button", { name: /^Spirit Island\W*2017/ }).click();
	await expect
		.poll(() => shelfOf(ana))
		.toMatchObject([{ game: { name: "Spirit Island" } }]);
});

test("acceptance 7: the owner's purchase unlocks another member's box scan without a restart", async ({
	newPerson,
}) => {
	await setCameraImage(await renderBoxPhoto("WINGSPAN"));
	const owner = await newPerson("Ana");
	const member = await newPerson("Ben", WITH_CAMERA);
	await createHousehold(owner, member);
	await member.page.goto("/box-scan");
	await expect(getButton(member.page, "Buy membership")).toBeVisible();

	await owner.page.goto("/membership");
	await getButton(owner.page, "Buy membership").click();
	await getButton(owner.page, "Pay").click();

	await takePhoto(member.page);
	await expect(
		member.page.getByRole("button", { name: /^Wingspan\W*2019/ }),
	).toBeVisible();
});
