import { expect } from "@playwright/test";
import { createUnsubscribeToken } from "@lidlift/api/features/notifications/mail-preference";
import { routeTable } from "@lidlift/core/route-table";
import { createHousehold, removeMember } from "../support/households";
import {
	befriend,
	createLink,
	logPlay,
	manualGame,
	shelve,
} from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

async function createShelf(owner) {
	const duel = await manualGame(owner, "Harbour Duel", {
		minPlayers: 2,
		maxPlayers: 2,
	});
	const party = await manualGame(owner, "Lantern Party", {
		minPlayers: 4,
		maxPlayers: 8,
	});
	await shelve(owner, duel);
	await shelve(owner, party);
	await shelve(owner, await manualGame(owner, "Ferryman"), {
		status: "wishlist",
	});
	return { duel };
}

function clickButton(scope, name) {
	return scope.getByRole("button", { name, exact: true }).click();
}

test("a wishlist link works without an account until it is turned off", async ({
	page,
	newPerson,
}) => {
	const ana = await newPerson("Ana Silva");
	await createShelf(ana);
	await ana.page.goto("/settings");
	await ana.page.getByRole("link", { name: "Shared links" }).click();
	await clickButton(ana.page, "Create: Wishlist link");
	const url = await ana.page.getByText(/\/s\/\w{32}$/).innerText();
	await clickButton(ana.page, "Close");

	await page.goto(url);
	await expect(
		page.getByRole("heading", { name: "Ana's wishlist" }),
	).toBeVisible();
	await expect(page.getByRole("button", { name: /Ferryman/ })).toBeVisible();
	await expectAccessible(page);

	await clickButton(ana.page, "Turn off: Wishlist link");
	await clickButton(ana.page.getByRole("dialog"), "Turn off");
	await expect(ana.page.getByText("Link turned off")).toBeVisible();
	await page.reload();
	await expect(
		page.getByRole("heading", { name: "This link no longer works" }),
	).toBeVisible();
});

test("a visitor filters a shelf by player count", async ({ page, server }) => {
	const ana = await server.newPerson("Ana");
	await createShelf(ana);
	await page.goto((await createLink(ana, "shelf")).url);
	await expect(
		page.getByRole("button", { name: /Lantern Party/ }),
	).toBeVisible();

	await clickButton(page, "Players");
	await page.getByRole("dialog").getByText("2", { exact: true }).click();

	await expect(
		page.getByRole("button", { name: /Harbour Duel/ }),
	).toBeVisible();
	await expect(
		page.getByRole("button", { name: /Lantern Party/ }),
	).toBeHidden();
});

test("signing up from a link returns to it", async ({ page, server }) => {
	const ana = await server.newPerson("Ana");
	const { url } = await createLink(ana, "shelf");
	const email = `visitor-of-${ana.handle}@example.com`;

	await page.goto(url);
	await page.getByRole("link", { name: "Join or sign in" }).click();
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await clickButton(page, "Send code");
	const codeField = page.getByRole("textbox", { name: "Code" });
	await expect(codeField).toBeVisible();
	await codeField.fill(server.mailbox.codeFor(email));
	await page
		.getByRole("textbox", { name: "Display name" })
		.fill("Visiting Vic");
	await clickButton(page, "Continue");

	await expect(page.getByRole("link", { name: "Open profile" })).toBeVisible();
	await expect(page).toHaveURL(url);
});

test("a friend link names its owner before sign-in", async ({
	page,
	server,
}) => {
	const ana = await server.newPerson("Ana <b>Silva</b>");
	await page.goto((await createLink(ana, "friend")).url);
	await expect(page.getByRole("heading", { level: 1 })).toHaveText(
		"Ana <b>Silva</b> invites you to be friends",
	);
});

test("What's new lists each kind, and its badge keeps only the request", async ({
	newPerson,
	server,
}) => {
	const ana = await newPerson("Ana");
	const [ben, cleo] = [
		await server.newPerson("Ben"),
		await server.newPerson("Cleo"),
	];
	const { duel } = await createShelf(ana);
	await befriend(ana, ben);
	await createHousehold(ben, ana);
	await removeMember(ben, ana);
	await logPlay(ben, duel, { participants: [{ profileId: ana.id }] });
	await cleo.call(routeTable.sendFriendRequest, {
		body: { handle: ana.handle },
	});
	await ana.call(routeTable.createLoan, {
		body: {
			gameId: duel.id,
			borrowerId: ben.id,
			borrowerName: "Ben",
			lentOn: "2020-01-01",
			dueOn: "2020-02-01",
		},
	});

	await ana.page.goto("/");
	await expect(
		ana.page.getByRole("link", { name: "Friends, 4 waiting" }),
	).toBeVisible();
	await ana.page.goto("/whats-new");
	for (const name of [
		"Ben tagged you in Harbour Duel",
		"You were removed from your household",
		"Harbour Duel is overdue",
	])
		await expect(ana.page.getByRole("link", { name })).toBeVisible();
	await expect(
		ana.page.getByRole("button", { name: "Accept: Cleo" }),
	).toBeVisible();
	await expectAccessible(ana.page);

	await clickButton(ana.page, "Back");
	await expect(
		ana.page.getByRole("link", { name: "Friends, 1 waiting" }),
	).toBeVisible();
});

test("a person blocked from a request can be unblocked in Settings", async ({
	newPerson,
	server,
}) => {
	const ana = await newPerson("Ana");
	const ben = await server.newPerson("Ben");
	await ben.call(routeTable.sendFriendRequest, {
		body: { handle: ana.handle },
	});

	await ana.page.goto("/friends");
	await clickButton(ana.page, "Report or block: Ben");
	await clickButton(ana.page, "Block Ben");
	await clickButton(ana.page, "Block");
	await expect(ana.page.getByText("Blocked Ben")).toBeVisible();
	await expect(
		ana.page.getByRole("button", { name: "Accept: Ben" }),
	).toBeHidden();

	await ana.page.goto("/settings");
	await ana.page.getByRole("link", { name: "Blocked people" }).click();
	await clickButton(ana.page, "Unblock: Ben");
	await expect(ana.page.getByText("You haven't blocked anyone")).toBeVisible();
});

test("a report from a profile reaches the operator", async ({
	newPerson,
	server,
}) => {
	const ana = await newPerson("Ana");
	const ben = await server.newPerson("Ben");

	await ana.page.goto(`/u/${ben.handle}`);
	await clickButton(ana.page, "More");
	await clickButton(ana.page, "Report Ben");
	await ana.page.getByRole("radio", { name: "Harassment" }).click();
	await ana.page
		.getByRole("textbox", { name: "What happened?" })
		.fill("Keeps asking");
	await clickButton(ana.page, "Send report");

	await expect(ana.page.getByText("Report sent")).toBeVisible();
	await expect
		.poll(
			() =>
				server.mailbox.mails.find(({ subject }) => subject.includes(ben.handle))
					?.text,
		)
		.toContain("Reason: Harassment\nDetails: Keeps asking");
});

test("a mail's unsubscribe link needs no sign-in, and shows in Settings", async ({
	page,
	newPerson,
	server,
}) => {
	const ana = await newPerson("Ana");
	await page.goto(
		`/unsubscribe/${createUnsubscribeToken(server.context.settings, ana.id)}`,
	);
	await expect(page.getByText("You're unsubscribed")).toBeVisible();

	await ana.page.goto("/settings");
	await expect(
		ana.page.getByRole("switch", { name: "Game night emails" }),
	).not.toBeChecked();
});
