import { expect } from "@playwright/test";
import { catalogGame, logPlay } from "../support/records";
import { test } from "./support/fixtures";

test("Send to BG Stats opens its link with the play", async ({ newPerson }) => {
	const user = await newPerson();
	const { page } = user;
	const play = await logPlay(user, await catalogGame(user, "Azul"));
	await page
		.context()
		.route("https://app.bgstatsapp.com/**", (route) =>
			route.fulfill({ body: "" }),
		);
	await page.goto(`/plays/${play.id}`);
	const popupPromise = page.context().waitForEvent("page");
	await page.getByText("Send to BG Stats").click();

	await expect(await popupPromise).toHaveURL(
		new RegExp(`createPlay\\.html\\?data=.*${play.id}`),
	);
});
