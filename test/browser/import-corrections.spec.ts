import { expect } from "@playwright/test";
import { importRoutes } from "@lidlift/core/imports/routes";
import { AZUL_BGG_ID } from "../support/bgstats-export";
import { playsOf } from "../support/records";
import { followImport, importFile } from "../support/run-import";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

const getButton = (page, name) =>
	page.getByRole("button", { name, exact: true });

test("applies a corrected score from the import's summary", async ({
	newPerson,
}) => {
	const user = await newPerson("Ana");
	const { page } = user;
	await importFile(user, "Date,Game,Ana,Ben\n2024-05-01,Azul,52,4");
	await importFile(user, "Date,Game,Ana,Ben\n2024-05-01,Azul,52,40");
	await page.goto("/import");
	await page.getByText("1 correction to review").click();
	await expect(
		page.getByRole("group", { name: "Ben's score: from 4 to 40" }),
	).toBeVisible();
	await expectAccessible(page);
	await getButton(page, "Apply").click();

	await expect(page.getByText("Applied", { exact: true })).toBeVisible();
	expect(await playsOf(user)).toMatchObject([
		{ participants: [{ total: 52 }, { total: 40 }] },
	]);
});

test("refreshes the remembered BoardGameGeek username with one tap", async ({
	newPerson,
	server,
}) => {
	const user = await newPerson();
	const { page } = user;
	const plays = [{ id: 9_001, thingId: AZUL_BGG_ID, date: "2025-03-14" }];
	server.standIns.bgg.users.set("returning", { collection: [], plays });
	await followImport(
		user,
		await user.call(importRoutes.startImport, {
			body: { source: "bgg", username: "returning" },
		}),
	);
	plays.push({ id: 9_002, thingId: AZUL_BGG_ID, date: "2025-03-21" });
	await page.goto("/import");
	await getButton(page, "Refresh returning").click();

	await expect(page.getByRole("group", { name: "Totals" })).toContainText(
		/1\s*Added\s*1\s*Skipped/,
	);
});
