import { expect, type Page } from "@playwright/test";
import { createPeople } from "../support/create-people";
import { createHousehold } from "../support/households";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

const getDialogButton = (page: Page, name: string) =>
	page.getByRole("dialog").getByRole("button", { name, exact: true });

async function joinWithCode(page: Page, inviteCode: string) {
	await page.goto("/household");
	await page.getByRole("button", { name: "Join with a code" }).click();
	await page.getByRole("textbox", { name: "Invite code" }).fill(inviteCode);
	await getDialogButton(page, "Join").click();
}

test("acceptance 4: a sixth join is refused with the full message", async ({
	newPerson,
	server,
}) => {
	const [owner, ...members] = await createPeople(server, 5);
	const { inviteCode } = await createHousehold(owner, ...members);
	const { page } = await newPerson();

	await joinWithCode(page, inviteCode);

	await expect(page.getByRole("alert")).toContainText("Household is full (5)");
	await expectAccessible(page);
});

test("acceptance 5: a rating on the shared shelf is invisible to another member", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const ben = await newPerson("Ben");
	await createHousehold(ana, ben);
	const { gameId } = await shelve(ana, await catalogGame(ana, "Azul"));

	await ana.page.goto(`/games/${gameId}`);
	await ana.page.getByRole("radio", { name: /^8/ }).click();
	await expect.poll(() => shelfOf(ana)).toMatchObject([{ rating: 8 }]);

	await ben.page.goto(`/games/${gameId}`);
	await expect(ben.page.getByText(/by Ana/)).toBeVisible();
	const ratingGroup = ben.page.getByRole("radiogroup", { name: "Your rating" });
	await expect(ratingGroup.getByRole("radio", { checked: false })).toHaveCount(
		10,
	);
});

test("shares a shelf through a copied invite code", async ({ newPerson }) => {
	const ana = await newPerson("Ana", {
		permissions: ["clipboard-read", "clipboard-write"],
	});
	const ben = await newPerson("Ben");
	await shelve(ana, await catalogGame(ana, "Azul"));
	await shelve(ben, await catalogGame(ben, "Pandemic"));

	await ana.page.goto("/you");
	await ana.page.getByRole("link", { name: /Household/ }).click();
	await ana.page.getByRole("button", { name: "Create a household" }).click();
	await getDialogButton(ana.page, "Create").click();
	await ana.page.getByRole("button", { name: "Copy" }).click();
	await expect(ana.page.getByText("Code copied")).toBeVisible();
	await joinWithCode(
		ben.page,
		await ana.page.evaluate(() => navigator.clipboard.readText()),
	);

	for (const { page } of [ana, ben]) {
		await expect(
			page.getByRole("img", { name: "Seats taken by Ana (owner), Ben" }),
		).toBeVisible();
		await expect(page.getByText("2 games on the shared shelf")).toBeVisible();
	}
	await expectAccessible(ana.page);
});

test("joins through an invite link with games kept aside, and restores them on leaving", async ({
	newPerson,
	server,
}) => {
	const { inviteCode } = await createHousehold(await server.newPerson("Ana"));
	const ben = await newPerson("Ben");
	const { page } = ben;
	await shelve(ben, await catalogGame(ben, "Pandemic"));

	await page.goto(`/household?code=${inviteCode}`);
	await page.getByRole("checkbox", { name: /Bring my 1 game/ }).click();
	await getDialogButton(page, "Join").click();
	await expect(page.getByText("1 game kept aside")).toBeVisible();
	await expect(page.getByText("0 games on the shared shelf")).toBeVisible();

	await page.getByRole("button", { name: "Leave household" }).click();
	await getDialogButton(page, "Leave").click();
	await expect(page.getByText("1 game on your shelf")).toBeVisible();
	await expect(page.getByRole("dialog")).toBeHidden();
});

test("removes a member, whose open screen then shows no household", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const ben = await newPerson("Ben");
	await createHousehold(ana, ben);
	await ben.page.goto("/household");
	await expect(ben.page.getByText("2 of 5 seats")).toBeVisible();

	await ana.page.goto("/household");
	await ana.page.getByRole("button", { name: "Remove Ben" }).click();
	await getDialogButton(ana.page, "Remove").click();

	await expect(ana.page.getByText("1 of 5 seats")).toBeVisible();
	await expect(
		ben.page.getByRole("button", { name: "Create a household" }),
	).toBeVisible();
});

test("befriends a housemate with one tap on each side", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const ben = await newPerson("Ben");
	await createHousehold(ana, ben);

	await ana.page.goto("/household");
	await ana.page.getByRole("button", { name: "Add friend: Ben" }).click();
	await expect(ana.page.getByText("Request sent")).toBeVisible();
	await ben.page.goto("/household");
	await ben.page.getByRole("button", { name: "Accept friend: Ana" }).click();

	await expect(ana.page.getByText("Friend", { exact: true })).toBeVisible();
});
