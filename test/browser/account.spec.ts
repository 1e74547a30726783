import { expect, type Page } from "@playwright/test";
import {
	befriend,
	catalogGame,
	logPlay,
	shelfOf,
	shelve,
} from "../support/records";
import { readDeviceStorage, waitForStoredText } from "./support/device-storage";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

test.use({ installsServiceWorker: true });

async function deleteAccount(page: Page, handle: string) {
	await page.getByRole("button", { name: "Delete account" }).click();
	await page
		.getByRole("textbox", { name: "Your handle, to confirm" })
		.fill(handle);
	await expectAccessible(page);
	await page.getByRole("button", { name: "Delete", exact: true }).click();
	await expect(page).toHaveTitle("Sign in · Lidlift");
}

async function signInWithProvider(
	page: Page,
	email: string,
	{ isVerified }: { isVerified: boolean },
) {
	await page.getByRole("button", { name: "Sign in with Local ID" }).click();
	await page.getByLabel("The address is verified").setChecked(isVerified);
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByRole("button", { name: "Continue" }).click();
}

test("signs in through the provider and opens the requested screen", async ({
	page,
	server,
}) => {
	const { email } = await server.newPerson("Ana");
	await page.goto("/you");
	await signInWithProvider(page, email, { isVerified: true });
	await expect(page.getByRole("heading", { name: "Ana" })).toBeVisible();
	await expectAccessible(page);
});

test("signs in with Apple", async ({ page, server }) => {
	const { email } = await server.newPerson("Ana");
	await page.goto("/you");
	await page.getByRole("button", { name: "Sign in with Apple" }).click();
	await page.waitForURL("**/auth/authorize?*");
	// Another host name makes the form post cross-site, as Apple's is.
	await page.goto(page.url().replace("127.0.0.1", "localhost"));
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByRole("button", { name: "Continue" }).click();
	await expect(page.getByRole("heading", { name: "Ana" })).toBeVisible();
});

test("confirms an unverified address with a code, only the first time", async ({
	page,
	server,
}) => {
	const { email } = await server.newPerson("Ana");
	await page.goto("/settings");
	await signInWithProvider(page, email, { isVerified: false });
	await expect(page.getByText(/It confirms that the address/)).toBeVisible();
	await page
		.getByRole("textbox", { name: "Code" })
		.fill(server.mailbox.codeFor(email));
	await page.getByText("Sign out", { exact: true }).click();

	await signInWithProvider(page, email, { isVerified: false });
	await expect(page).toHaveTitle("Shelf · Lidlift");
});

test("opens the privacy policy from the sign-in screen", async ({ page }) => {
	await page.goto("/");
	// Once installed, the service worker answers other paths with the app.
	await page.evaluate(() => navigator.serviceWorker.ready);
	const newPage = page.context().waitForEvent("page");
	await page.getByRole("link", { name: "Privacy policy" }).click();
	const policyPage = await newPage;
	await expect(policyPage).toHaveTitle("Privacy policy · Lidlift");
	await expectAccessible(policyPage);
});

test("shows a changed name and handle on the You tab", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.goto("/you");
	await page.getByRole("link", { name: /Settings/ }).click();
	await page.getByRole("textbox", { name: "Display name" }).fill("Zoë Lee");
	await page.getByRole("textbox", { name: "Handle" }).fill("Renamed_Zoe");
	await page.getByRole("button", { name: "Save profile" }).click();
	await expect(page.getByText("Profile saved")).toBeVisible();
	await expectAccessible(page);

	await page.goBack();

	await expect(page.getByRole("heading", { name: "Zoë Lee" })).toBeVisible();
	await expect(page.getByText("@renamed_zoe")).toBeVisible();
});

test("keeps the selected theme after a reload", async ({ newPerson }) => {
	const { page } = await newPerson();
	const title = page.getByRole("heading", { name: "Settings" });
	await page.goto("/settings");
	await expect(title).toHaveCSS("color", "rgb(245, 242, 245)");

	await page.getByRole("radio", { name: "Light" }).click();
	await page.reload();

	await expect(title).toHaveCSS("color", "rgb(26, 22, 27)");
});

test("revokes every session on Sign out everywhere", async ({
	newPerson,
	server,
}) => {
	const browserSession = await newPerson();
	const phoneSession = await server.newPerson({ email: browserSession.email });
	const { page } = browserSession;
	await page.goto("/settings");

	await page.getByRole("button", { name: /Sign out everywhere/ }).click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Sign out" })
		.click();

	await expect(page).toHaveTitle("Sign in · Lidlift");
	for (const session of [browserSession, phoneSession])
		await expect
			.poll(() => shelfOf(session).catch(({ status }) => status))
			.toBe(401);
});

test("erases the device's copy when the account is deleted", async ({
	newPerson,
}) => {
	const person = await newPerson("Zenobia Quill");
	const { page } = person;
	await shelve(person, await catalogGame(person, "Wingspan"));
	await page.goto("/settings");
	await waitForStoredText(page, "Wingspan");

	await deleteAccount(page, person.handle);

	for (const text of [
		person.id,
		person.email,
		person.displayName,
		"Wingspan",
		"session_token",
	])
		await expect.poll(() => readDeviceStorage(page)).not.toContain(text);
});

test('shows a deleted friend as "Former player" in a cached play', async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const ben = await newPerson("Benedict");
	await befriend(ana, ben);
	const play = await logPlay(ana, await catalogGame(ana, "Azul"), {
		participants: [{ profileId: ana.id }, { profileId: ben.id }],
	});
	await ana.page.goto(`/plays/${play.id}`);
	await expect(ana.page.getByText("Benedict").first()).toBeVisible();

	await ben.page.goto("/settings");
	await deleteAccount(ben.page, ben.handle);
	await ana.page.reload();

	await expect(ana.page.getByText("Former player").first()).toBeVisible();
	await expect(ana.page.getByText("Benedict")).toHaveCount(0);
});
