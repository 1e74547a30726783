import { expect } from "@playwright/test";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

test.use({ installsServiceWorker: true });

async function askForCode(page, email) {
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByRole("button", { name: "Send code" }).click();
	await expect(
		page.getByRole("heading", { name: "Check your email" }),
	).toBeVisible();
}

test("a new person signs in with a mailed code, names themselves and reaches the shelf", async ({
	page,
	server,
}) => {
	await server.newPerson({ handle: "zoelee" });
	await page.goto("/");
	await expect(page).toHaveTitle("Sign in · Lidlift");
	await expectAccessible(page);

	await page.getByRole("textbox", { name: "Email" }).fill("zoe at example");
	await page.keyboard.press("Enter");
	await expect(page.getByRole("alert")).toContainText("Enter an email address");
	await askForCode(page, " Zoe@Example.com ");

	const code = server.mailbox.codeFor("zoe@example.com");
	await page
		.getByRole("textbox", { name: "Code" })
		.fill(code === "000000" ? "000001" : "000000");
	await expect(page.getByRole("alert")).toBeVisible();
	await expectAccessible(page);
	await page.getByRole("textbox", { name: "Code" }).fill(code);

	await page.getByRole("textbox", { name: "Display name" }).fill("Zoë Lee");
	await expect(page.getByRole("textbox", { name: "Handle" })).toHaveValue(
		"zoelee",
	);
	await page.getByRole("button", { name: "Continue" }).click();
	await expect(page.getByRole("alert")).toContainText("taken");
	await expectAccessible(page);
	await page.getByRole("textbox", { name: "Handle" }).fill("zoe_lee");
	await page.keyboard.press("Enter");

	await expect(
		page.getByRole("heading", { name: "Shelf", exact: true }),
	).toBeVisible();
	expect(
		await page.evaluate(() => document.cookie + JSON.stringify(localStorage)),
	).not.toContain("token");
});

test("a deep link survives signing in", async ({ page, server }) => {
	const { email } = await server.newPerson();
	await page.goto("/plays?view=stats");
	await askForCode(page, email);
	await page
		.getByRole("textbox", { name: "Code" })
		.fill(server.mailbox.codeFor(email));
	await expect(page).toHaveURL("/plays?view=stats");
});

test("signing in never leads off the app", async ({ newPerson, server }) => {
	const { page } = await newPerson();
	await page.goto(
		`/sign-in?next=${server.url.replace("http:", "")}/api/health`,
	);
	await expect(page).toHaveURL("/");
});

test("an ended session asks for a code, and then goes on where it was", async ({
	newPerson,
	server,
}) => {
	const { page, email } = await newPerson();
	await page.goto("/you");
	await expect(page).toHaveTitle("You · Lidlift");
	await page.context().clearCookies();
	await page.reload();

	await expect(page.getByText("Your session has ended")).toBeVisible();
	await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(email);
	await askForCode(page, email);
	await page
		.getByRole("textbox", { name: "Code" })
		.fill(server.mailbox.codeFor(email));
	await expect(page).toHaveURL("/you");
});

test("signing out does not set a return URL", async ({ newPerson }) => {
	const { page } = await newPerson();
	await page.goto("/settings");
	await page.getByRole("button", { name: "Sign out" }).first().click();

	await expect(page).toHaveURL("/sign-in");
});

test("the app reopens signed in with no connection", async ({ newPerson }) => {
	const { page, goOffline } = await newPerson();
	await page.goto("/");
	await expect(page).toHaveTitle("Shelf · Lidlift");
	await goOffline();
	await page.goto("/plays");
	await expect(
		page.getByRole("heading", { name: "Plays", exact: true }),
	).toBeVisible();
});

test("an unknown address leads back to the shelf", async ({ newPerson }) => {
	const { page } = await newPerson();
	await page.goto("/no/such/page");
	await expect(page).toHaveTitle("Page not found · Lidlift");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Go to your shelf" }).click();
	await expect(page).toHaveTitle("Shelf · Lidlift");
});
