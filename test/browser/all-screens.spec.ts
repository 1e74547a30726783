import { readdirSync } from "node:fs";
import { expect } from "@playwright/test";
import { createUnsubscribeToken } from "@lidlift/api/features/notifications/mail-preference";
import { createHousehold } from "../support/households";
import { makeMember } from "../support/make-member";
import { ask, ferryman, readyRulebook } from "../support/rulebooks";
import { findAccessibilityViolations } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { openScreen } from "./support/open-screen";
import { LONG_DISPLAY_NAME, populateAccount } from "./support/populate-account";
import {
	getFriendPaths,
	getMemberPaths,
	getPlayPaths,
	getShelfPaths,
	getSignedOutPaths,
	getStatsPaths,
} from "./support/screen-paths";

test.use({ installsServiceWorker: true });

const ROUTES_DIRECTORY = new URL("../../apps/mobile/app", import.meta.url);

const DEVICES = [
	{ viewport: { width: 320, height: 568 }, colorScheme: "dark" },
	{ viewport: { width: 390, height: 844 }, colorScheme: "light" },
	{ viewport: { width: 1280, height: 800 }, colorScheme: "dark" },
] as const;

const FREE_AREAS = {
	"shelf, import and export": getShelfPaths,
	play: getPlayPaths,
	"stats and challenge": getStatsPaths,
	"friend and game night": getFriendPaths,
};
const SIGNED_IN_AREAS = { ...FREE_AREAS, "rules and account": getMemberPaths };

async function populateMemberAccount(server, user) {
	const records = await populateAccount(server, user);
	await createHousehold(user, records.friend);
	await makeMember(user);
	const rulebook = await readyRulebook(user, ferryman, records.game.id);
	await ask(user, rulebook);
	return {
		...records,
		rulebook,
		unsubscribeToken: createUnsubscribeToken(server.context.settings, user.id),
	};
}

/** The assertions are soft, so that one run reports the violations of every path. */
async function expectAccessibleScreens(page, paths: string[]) {
	for (const path of paths)
		await test.step(path, async () => {
			await openScreen(page, path);
			expect.soft(await findAccessibilityViolations(page), path).toEqual([]);
		});
}

/** The app's routes, such as "/games/[id]/stats". */
function listRoutes() {
	return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: "utf8" })
		.filter((file) => file.endsWith(".tsx") && !/(^|\/)[_+]/.test(file))
		.map(
			(file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/",
		);
}

function matchesRoute(path: string, route: string) {
	const pattern = route.replace(/\[\w+\]/g, "[^/]+");
	return new RegExp(`^${pattern}(\\?|$)`).test(path);
}

// The `faults` fixture also fails each test on a console error or a request to another host.
for (const device of DEVICES)
	test.describe(`with long names at ${device.viewport.width} px, ${device.colorScheme}`, () => {
		test.use(device);
		test.slow();

		for (const [area, getPaths] of Object.entries(SIGNED_IN_AREAS))
			test(`the ${area} screens are accessible`, async ({
				newPerson,
				server,
			}) => {
				const user = await newPerson(LONG_DISPLAY_NAME);
				const records = await populateMemberAccount(server, user);

				await expectAccessibleScreens(user.page, getPaths(records));
			});

		test("the signed-out screens are accessible", async ({ page, server }) => {
			const owner = await server.newPerson(LONG_DISPLAY_NAME);
			const records = await populateMemberAccount(server, owner);

			await expectAccessibleScreens(page, getSignedOutPaths(records));
		});
	});

test("the accessibility tests open every route", async ({ server }) => {
	const records = await populateMemberAccount(server, await server.newPerson());
	const paths = [...Object.values(SIGNED_IN_AREAS), getSignedOutPaths].flatMap(
		(getPaths) => getPaths(records),
	);

	const unopenedRoutes = listRoutes().filter(
		(route) => !paths.some((path) => matchesRoute(path, route)),
	);

	// It exists only during sign-up, where sign-in.spec.ts checks it.
	expect(unopenedRoutes).toEqual(["/welcome"]);
});

test.describe("a free account", () => {
	const PAYWALL_TEXT = /membership|upgrade|subscri/i;

	for (const [area, getPaths] of Object.entries(FREE_AREAS))
		test(`sees no paywall on the ${area} screens`, async ({
			newPerson,
			server,
		}) => {
			const user = await newPerson("Ana");

			for (const path of getPaths(await populateAccount(server, user)))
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
