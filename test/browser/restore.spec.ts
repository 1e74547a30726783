import { expect } from "@playwright/test";
import { declareRestore } from "@lidlift/api/features/sync/restore-repository";
import { catalogGame, logPlay, playsOf, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

/** Leaves the browser on the Sync screen, signed in again after a restore that lost a shelf item and two plays. */
async function openOffer({ newPerson, server }) {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul);
	await logPlay(ana, azul);
	await logPlay(ana, await catalogGame(ana, "Wingspan"));
	await page.goto("/sync");
	await expect(page.getByText("Everything is synced")).toBeVisible();

	await ana.goOffline();
	await server.sql("DELETE FROM plays WHERE created_by = $1", [ana.id]);
	await server.sql("DELETE FROM shelf_items WHERE shelf_id = $1", [ana.id]);
	await declareRestore(server.db);
	await ana.goOnline();

	await page.getByRole("textbox", { name: "Email" }).fill(ana.email);
	await page.getByRole("button", { name: "Send code" }).click();
	const codeField = page.getByRole("textbox", { name: "Code" });
	await codeField.waitFor();
	await codeField.fill(server.mailbox.codeFor(ana.email));
	await page.getByRole("button", { name: "Review" }).click();
	await expect(page.getByText("This device still has 3 changes")).toBeVisible();
	// The restore ended the API session too.
	return { ...(await server.newPerson({ email: ana.email })), page };
}

test("sends the records that a restore lost, also after a reload", async ({
	newPerson,
	server,
}) => {
	const ana = await openOffer({ newPerson, server });
	await ana.page.goto("/");
	await ana.page.getByRole("link", { name: "3 changes to send again" }).click();
	await expect(ana.page.getByText("Add Azul to the shelf")).toBeVisible();
	await expectAccessible(ana.page);

	await ana.page.getByRole("button", { name: "Send again" }).click();
	await expect.poll(() => playsOf(ana)).toHaveLength(2);
	await expect(ana.page.getByText("Everything is synced")).toBeVisible();
});

test("discards the lost records after a confirmation", async ({
	newPerson,
	server,
}) => {
	const ana = await openOffer({ newPerson, server });
	await ana.page.getByRole("button", { name: "Discard" }).click();
	await ana.page
		.getByRole("dialog")
		.getByRole("button", { name: "Discard" })
		.click();

	await expect(ana.page.getByText("Everything is synced")).toBeVisible();
	expect(await playsOf(ana)).toEqual([]);
});
