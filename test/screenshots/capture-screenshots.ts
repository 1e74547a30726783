import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { today } from "@lidlift/core/days";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { seedSampleAccounts } from "@lidlift/dev-server/sample-accounts/seed-sample-accounts";
import { test } from "../browser/support/fixtures";
import { openScreen } from "../browser/support/open-screen";
import { catalogGame, logPlay } from "../support/records";

const OUTPUT_DIRECTORY = new URL("../../docs/screenshots/", import.meta.url);
const PHONE = { deviceScaleFactor: 2 };
const DESKTOP = {
	viewport: { width: 1280, height: 800 },
	colorScheme: "light",
	deviceScaleFactor: 1.5,
} as const;

async function saveScreenshot(page, fileName, path) {
	await openScreen(page, path);
	await page.waitForLoadState("networkidle");
	await sharp(await page.screenshot())
		.png({ palette: true })
		.toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
}

function createScores(birds, bonusCards, roundGoals, eggs) {
	return {
		Birds: birds,
		"Bonus cards": bonusCards,
		"Round goals": roundGoals,
		Eggs: eggs,
	};
}

// Playwright's runner provides the server, the web build and the signed-in pages. `npm test` does not run this file.
test("capture the README's screenshots", async ({ server, newPerson }) => {
	test.slow();
	await seedSampleAccounts(server);
	const sam = await server.newPerson({
		email: "sam@example.com",
		handle: "sam",
		displayName: "Sam",
	});
	const { people } = await sam.call(friendRoutes.searchPeople, {
		query: { handle: "maya" },
	});
	const mayaId = people[0].id;
	const play = await logPlay(sam, await catalogGame(sam, "Wingspan"), {
		playedOn: today(),
		durationMin: 65,
		participants: [
			{
				profileId: sam.id,
				isWinner: true,
				categoryScores: createScores(48, 11, 23, 22),
			},
			{ profileId: mayaId, categoryScores: createScores(41, 9, 19, 18) },
			{ guestName: "Jon", categoryScores: createScores(36, 14, 15, 12) },
		],
	});

	const phone = await newPerson(sam, PHONE);
	await saveScreenshot(phone.page, "shelf.png", "/");
	await saveScreenshot(phone.page, "result.png", `/plays/${play.id}`);
	await saveScreenshot(
		phone.page,
		"overlap.png",
		`/friends/${mayaId}?region=both`,
	);
	await saveScreenshot(
		phone.page,
		"log-play.png",
		`/log-play?playId=${play.id}`,
	);

	const desktop = await newPerson(sam, DESKTOP);
	await saveScreenshot(desktop.page, "stats.png", "/plays?view=stats");
});
