import { screen } from "@testing-library/react-native";
import { logPlay } from "@lidlift/test/support/records";
import { pressControl } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

async function createPersonWithPlays() {
	const ana = server.newPerson("Ana");
	for (const guestName of ["Jon", "Kim"])
		await logPlay(ana, server.game("Azul"), {
			variant: `${guestName}'s rules`,
			participants: [{ profileId: ana.id, isWinner: true }, { guestName }],
		});
	return ana;
}

test("a figure on a player's page opens its plays", async () => {
	await renderApp("/guests", { as: await createPersonWithPlays() });
	await pressControl("link", /Jon/);

	await pressControl("link", /You won/);

	expect(await screen.findByText("1 of 2 plays")).toBeOnTheScreen();
});

test("Who wins switches to the win rate by variant", async () => {
	await renderApp(`/games/${server.game("Azul").id}/stats`, {
		as: await createPersonWithPlays(),
	});
	await pressControl("button", "By player");

	await pressControl("radio", "By variant");

	expect(
		await screen.findByLabelText("Jon's rules: won 1 of 1 play, 100%"),
	).toBeOnTheScreen();
});
