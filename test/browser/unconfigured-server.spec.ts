import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

// Like the production entry, this server has no purchase verifier.
test.use({ serverOptions: { standIns: false } });

test("offers no purchase when the server has no verifier", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.goto("/membership");
	await expect(
		page.getByText("Memberships are not on sale here"),
	).toBeVisible();
	await expect(page.getByRole("button", { name: /Buy|Restore/ })).toHaveCount(
		0,
	);
});

test("shows no provider button when no provider is set", async ({ page }) => {
	const providerResponse = page.waitForResponse("**/api/auth/provider");
	await page.goto("/");
	await providerResponse;
	await expect(page.getByRole("button", { name: "Send code" })).toBeVisible();
	await expect(page.getByRole("button", { name: /Sign in with/ })).toHaveCount(
		0,
	);
});
