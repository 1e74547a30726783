import { expect } from "@playwright/test";
import { routeTable } from "@lidlift/core/route-table";
import { logPlay, playsOf, queued } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { openSyncedShelf } from "./support/offline-steps";

const getCard = (page) =>
	page.getByRole("group", { name: "Another version of this note" });

test("Keep both adds a private note that an offline edit overwrote", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await openSyncedShelf(ana);
	await ana.goOffline();
	await ana.call(
		routeTable.updatePersonal,
		{ params: azul, body: { privateNote: "Lent to Ben" } },
		queued(1),
	);
	await page.goto(`/games/${azul.id}`);
	const noteField = page.getByRole("textbox", { name: "Private note" });
	await noteField.fill("One blue tile is missing");
	await expect(page.getByText("Saved", { exact: true })).toBeVisible();
	await ana.goOnline();

	await expect(getCard(page)).toContainText("Lent to Ben");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Keep both" }).click();
	await expect(noteField).toHaveValue(
		"One blue tile is missing\n\nLent to Ben",
	);
	await expect(getCard(page)).toBeHidden();
});

test("Use this restores play notes that lost to a later stamp", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const params = await logPlay(ana, await openSyncedShelf(ana));
	await ana.call(routeTable.updatePlay, {
		params,
		body: { notes: "Close game" },
	});
	await ana.call(
		routeTable.updatePlay,
		{ params, body: { notes: "Ben won on the last tile" } },
		queued(180),
	);
	await page.goto(`/plays/${params.id}`);

	await getCard(page).getByRole("button", { name: "Use this" }).click();
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([{ notes: "Ben won on the last tile" }]);
});
