import { expect } from "@playwright/test";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { playsOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { addOwnedGames, createFriends } from "./support/friends";

test("a request sent from search is accepted from the badged tab", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const ben = await newPerson("Ben");
	await addOwnedGames(ana, ["Azul"]);
	await addOwnedGames(ben, ["Azul", "Root"]);

	await ana.page.goto("/friends");
	await ana.page.getByRole("searchbox").fill(`@${ben.handle.toUpperCase()}`);
	await ana.page.getByRole("button", { name: "Add friend: Ben" }).click();
	await expect(
		ana.page.getByRole("button", { name: "Cancel request: Ben" }),
	).toBeVisible();
	await expectAccessible(ana.page);

	await ben.page.goto("/");
	await ben.page.getByRole("link", { name: "Friends, 1 waiting" }).click();
	await ben.page.getByRole("button", { name: "Accept: Ana" }).click();
	await expect(
		ben.page.getByRole("link", { name: /^Ana.*1 game in common/ }),
	).toBeVisible();
	await expect(
		ben.page.getByRole("link", { name: "Friends", exact: true }),
	).toBeVisible();
	await expectAccessible(ben.page);
});

test("a profile link opened while signed out survives sign-up", async ({
	page,
	server,
}) => {
	const ben = await server.newPerson("Ben");
	const email = `invited-by-${ben.handle}@example.com`;

	await page.goto(`/u/${ben.handle}`);
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByRole("button", { name: "Send code" }).click();
	const codeField = page.getByRole("textbox", { name: "Code" });
	await expect(codeField).toBeVisible();
	await codeField.fill(server.mailbox.codeFor(email));
	await page.getByRole("textbox", { name: "Display name" }).fill("Invited Ivy");
	await page.getByRole("button", { name: "Continue" }).click();

	await page.getByRole("button", { name: "Add friend: Ben" }).click();
	await expect(page.getByText("Your request is waiting")).toBeVisible();
	await expectAccessible(page);
	const { requests } = await ben.call(friendRoutes.listFriends, {});
	expect(requests).toMatchObject([{ person: { displayName: "Invited Ivy" } }]);
});

test("the share button copies the profile link when the browser has no share sheet", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana", {
		permissions: ["clipboard-read", "clipboard-write"],
	});
	await ana.page.goto("/friends");
	await ana.page.getByRole("button", { name: "Share my link" }).click();
	await ana.page.getByRole("button", { name: "Share link" }).click();
	await expect(ana.page.getByText("Link copied")).toBeVisible();
	const expectedUrl = new URL(`/u/${ana.handle}`, ana.page.url()).href;
	expect(
		await ana.page.evaluate(() => navigator.clipboard.readText()),
	).toContain(expectedUrl);
});

test("removing a friend locks the shelf for the other person", async ({
	newPerson,
}) => {
	const { ana, ben } = await createFriends(newPerson);
	await ana.page.goto("/friends");
	await ana.page.getByRole("link", { name: /^Ben/ }).click();
	await ana.page.getByRole("button", { name: "More" }).click();
	await ana.page.getByRole("button", { name: "Remove friend" }).click();
	await ana.page
		.getByRole("dialog", { name: "Remove Ben?" })
		.getByRole("button", { name: "Remove friend" })
		.click();
	await expect(ana.page.getByText("See what you both own")).toBeVisible();

	await ben.page.goto(`/friends/${ana.id}`);
	await expect(ben.page.getByText("This shelf is for friends")).toBeVisible();
});

test("the Friends tab shows the offline state until the connection returns", async ({
	newPerson,
}) => {
	const { ana } = await createFriends(newPerson);
	const friendRow = ana.page.getByRole("link", { name: /^Ben/ });
	await ana.page.goto("/friends");
	await expect(friendRow).toBeVisible();

	await ana.goOffline();
	await expect(
		ana.page.getByRole("heading", { name: "You're offline" }),
	).toBeVisible();
	await ana.goOnline();
	await expect(friendRow).toBeVisible();
});

test("Tonight starts a play with the group and the required expansion", async ({
	newPerson,
}) => {
	const { ana, ben } = await createFriends(newPerson, {
		anaOwns: ["CATAN", "Azul"],
		benOwns: ["CATAN: 5-6 Player Extension"],
	});
	const { page } = ana;
	await page.goto("/tonight?guest=Jon&guest=Elif");
	await page.getByRole("checkbox", { name: "Ben" }).click();
	await page.getByRole("button", { name: "Add a friend or guest" }).click();
	await page.getByRole("searchbox", { name: "Name" }).fill("Noah, Jr.");
	await page.getByRole("button", { name: /as a guest/ }).click();
	await expect(
		page.getByRole("dialog").getByRole("checkbox", { name: /Noah/ }),
	).toBeChecked();
	await page.getByRole("button", { name: "Done" }).click();
	await expect(page).toHaveURL(/Noah/);
	await page.reload();
	await expect(page.getByText("1 game fits")).toBeVisible();
	await expect(page.getByText("You can bring it")).toHaveCount(1);
	await expectAccessible(page);

	await page
		.getByRole("link", {
			name: /CATAN.*Needs 5-6 Player Extension \(Ben\)/,
		})
		.click();
	await page.getByRole("button", { name: "Save play" }).click();
	await expect
		.poll(() => playsOf(ben))
		.toMatchObject([
			{
				expansionIds: [expect.any(String)],
				participants: [
					{ profileId: ana.id },
					{ profileId: ben.id },
					{ guestName: "Jon" },
					{ guestName: "Elif" },
					{ guestName: "Noah, Jr." },
				],
			},
		]);
});
