import { expect, type Page } from "@playwright/test";
import { createHousehold } from "../support/households";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

const getActiveHeading = (page: Page) =>
	page.getByRole("heading", { name: "Membership is active" });

async function buyMembership(page: Page, storeOutcome = "Pay") {
	await page.getByRole("button", { name: "Buy membership" }).click();
	await page.getByRole("button", { name: storeOutcome, exact: true }).click();
}

test("unlocks a housemate's open paywall without a reload", async ({
	newPerson,
}) => {
	const owner = await newPerson("Ana");
	const housemate = await newPerson("Ben");
	await createHousehold(owner, housemate);
	await housemate.page.goto("/membership?feature=photos");
	await expect(
		housemate.page.getByRole("heading", {
			name: "Score photos are for members",
		}),
	).toBeVisible();
	await expectAccessible(housemate.page);

	await owner.page.goto("/membership");
	await buyMembership(owner.page);

	await expect(getActiveHeading(owner.page)).toBeVisible();
	await expect(
		housemate.page.getByText(/covers everyone in Ana's household/),
	).toBeVisible();
	await expectAccessible(housemate.page);
});

for (const { storeOutcome, message } of [
	{
		storeOutcome: "Cancel",
		message: "Purchase cancelled. You were not charged.",
	},
	{
		storeOutcome: "Decline the card",
		message: "Your card was declined. You were not charged.",
	},
]) {
	test(`stays on the paywall when the store outcome is "${storeOutcome}"`, async ({
		newPerson,
	}) => {
		const { page } = await newPerson();
		await page.goto("/membership");
		await buyMembership(page, storeOutcome);
		await expect(page.getByText(message)).toBeVisible();
		await expect(
			page.getByRole("button", { name: "Buy membership" }),
		).toBeEnabled();
	});
}

test("sends the receipt of an offline purchase on reconnect", async ({
	newPerson,
}) => {
	const { page, goOffline, goOnline } = await newPerson();
	await page.goto("/membership");
	await page.getByRole("button", { name: "Buy membership" }).click();
	await goOffline();
	await page.getByRole("button", { name: "Pay" }).click();
	await expect(page.getByText("The store has your purchase")).toBeVisible();

	await goOnline();

	await expect(getActiveHeading(page)).toBeVisible();
});
