import { fireEvent, screen } from "@testing-library/react-native";
import { addToDay, today } from "@lidlift/core/days";
import { logPlay } from "@lidlift/test/support/records";
import { renderApp, server } from "./support/render-app";

test("with no plays, the tab offers to log or import one", async () => {
	await renderApp("/plays", { as: server.newPerson("Ana") });
	expect(await screen.findByText("Log your first play")).toBeOnTheScreen();
});

test("a tagged play shows in history, best scores and stats", async () => {
	const [ana, ben] = [server.newPerson("Ana"), server.newPerson("Ben")];
	server.befriend(ana, ben);
	const azul = server.game("Azul");
	const seat = (Score) => ({
		profileId: ana.id,
		isWinner: true,
		categoryScores: { Score },
	});
	await logPlay(ana, azul, {
		playedOn: "2026-04-01",
		participants: [seat(40)],
	});
	await logPlay(ben, azul, { participants: [seat(55)] });

	await renderApp("/plays", { as: ana });
	expect(await screen.findByText("tagged by Ben")).toBeOnTheScreen();
	expect(await screen.findByText("New personal best")).toBeOnTheScreen();

	fireEvent.press(screen.getByRole("radio", { name: "Best scores" }));
	await screen.findByLabelText("Find a game");
	expect(await screen.findByText("55")).toBeOnTheScreen();

	fireEvent.press(screen.getByRole("radio", { name: "Stats" }));
	expect(
		await screen.findByRole("link", { name: "Azul: 2 plays" }),
	).toBeOnTheScreen();
});

test("features today's play, not one with a future date", async () => {
	const ana = server.newPerson("Ana");
	const logWin = (guestName, playedOn) =>
		logPlay(ana, server.game("Azul"), {
			playedOn,
			participants: [{ guestName, isWinner: true }],
		});
	await logWin("Jon", today());
	await logWin("Kim", addToDay(today(), 1, "day"));

	await renderApp("/plays", { as: ana });

	expect(await screen.findByText("Jon wins")).toBeOnTheScreen();
});
