import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { logPlay, playsOf } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

test("Continue restores the players and their roles, and shows the last notes", async () => {
	const ana = server.newPerson("Ana");
	const game = server.game("Azul");
	const campaign = await ana.call(collectionRoutes.createCampaign, {
		body: { name: "Lanterns", gameId: game.id },
	});
	const expected = {
		campaignId: campaign.id,
		participants: [
			{ profileId: ana.id },
			{ guestName: "Jon", role: "Glazier" },
		],
	};
	await logPlay(ana, game, { ...expected, notes: "Jon starts next" });
	await renderApp(`/campaigns/${campaign.id}`, { as: ana });

	fireEvent.press(await screen.findByLabelText("Continue Lanterns"));
	await pressButton("Copy to notes");
	await pressButton("Save play");

	await waitFor(async () => {
		expect(await playsOf(ana)).toMatchObject([
			{ ...expected, notes: "Jon starts next" },
			expected,
		]);
	});
});
