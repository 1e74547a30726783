import { expect } from "@playwright/test";
import { createHousehold } from "../support/households";
import { makeMember } from "../support/make-member";
import { ask, ferryman, readyRulebook } from "../support/rulebooks";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { openScreen } from "./support/open-screen";
import { getFreePaths, populateAccount } from "./support/populate-account";

const DEVICES = [
	{ viewport: { width: 320, height: 568 }, colorScheme: "dark" },
	{ viewport: { width: 390, height: 844 }, colorScheme: "light" },
	{ viewport: { width: 1280, height: 800 }, colorScheme: "dark" },
] as const;

async function getAllPaths(server, user) {
	const records = await populateAccount(server, user);
	const { friend, game } = records;
	await createHousehold(user, friend);
	await makeMember(user);
	await ask(user, await readyRulebook(user, ferryman, game.id));
	return [
		...getFreePaths(records),
		"/box-scan",
		"/rules",
		`/games/${game.id}/rules`,
		`/games/${game.id}/guide`,
		"/you",
		"/household",
		"/membership",
		"/settings",
		"/links",
		"/blocked",
		"/whats-new",
		"/sync",
		"/about",
		"/copies",
		"/groups",
		"/campaigns",
		"/challenges",
		"/no-such-screen",
	];
}

// The `faults` fixture also fails each test on a console error or a request to another host.
for (const device of DEVICES) {
	test(`every screen is accessible with long names at ${device.viewport.width} px, ${device.colorScheme}`, async ({
		newPerson,
		server,
	}) => {
		test.slow();
		const user = await newPerson("Ana", device);

		for (const path of await getAllPaths(server, user))
			await test.step(path, async () => {
				await openScreen(user.page, path);
				await expectAccessible(user.page);
			});
	});
}

test.describe("a free account", () => {
	const PAYWALL_TEXT = /membership|upgrade|subscri/i;

	test("sees no paywall in shelf, plays, friends, import or export", async ({
		newPerson,
		server,
	}) => {
		const user = await newPerson("Ana");

		for (const path of getFreePaths(await populateAccount(server, user)))
			await test.step(path, async () => {
				await openScreen(user.page, path);
				await expect(user.page.getByText(PAYWALL_TEXT)).toHaveCount(0);
			});
	});

	test("sees the paywall on a paid screen", async ({ newPerson }) => {
		const { page } = await newPerson("Ana");

		await openScreen(page, "/box-scan");

		await expect(page.getByText(PAYWALL_TEXT).first()).toBeVisible();
	});
});
