import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { logPlay, playsOf } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

let ana, ben, play;

beforeEach(async () => {
	[ana, ben] = [server.newPerson("Ana"), server.newPerson("Ben")];
	server.befriend(ana, ben);
	play = await logPlay(ana, server.game("Wingspan"), {
		categories: ["Birds", "Eggs"],
		participants: [
			{ profileId: ana.id, categoryScores: { Birds: 30, Eggs: 12 } },
			{
				profileId: ben.id,
				categoryScores: { Birds: 41, Eggs: 9 },
				isWinner: true,
			},
		],
	});
});

test("lists the players by rank with their totals", async () => {
	await renderApp(`/plays/${play.id}`, { as: ana });
	expect(await screen.findByLabelText("Result")).toHaveTextContent(
		/1.*Ben.*50.*2.*You.*42/,
	);
});

test("hides Edit and Delete from a tagged friend", async () => {
	await renderApp(`/plays/${play.id}`, { as: ben });
	await screen.findByText("tagged by Ana");
	expect(screen.queryByLabelText(/^(Edit|Delete) play$/)).toBeNull();
});

test("replaces a tagged friend who leaves with an anonymous guest", async () => {
	await renderApp(`/plays/${play.id}`, { as: ben });
	await pressButton("Remove me");
	await screen.findByText("Remove yourself from this play?");
	fireEvent.press(screen.getAllByRole("button", { name: "Remove me" }).at(-1));
	await waitFor(async () => {
		const [{ participants }] = await playsOf(ana);
		expect(participants[1]).toMatchObject({ isAnonymous: true, total: 50 });
	});
});

test("adds a former friend to another round as a guest", async () => {
	server.world.friendships.clear();
	await renderApp(`/plays/${play.id}`, { as: ana });
	await pressButton("Another round");
	expect(await screen.findByLabelText("Birds for Ben")).toHaveDisplayValue("");
	await waitFor(async () => {
		const [{ participants }] = await playsOf(ana);
		expect(participants[1]).toMatchObject({
			profileId: null,
			guestName: "Ben",
		});
	});
});

test("shows an empty state for an unknown play id", async () => {
	await renderApp(`/plays/${randomUUID()}`, { as: ana });
	expect(await screen.findByText("Play not found")).toBeOnTheScreen();
});

test("says that a result was overruled", async () => {
	const overruled = await logPlay(ana, server.game("Azul"), {
		participants: [
			{ profileId: ana.id, categoryScores: { Score: 50 } },
			{ guestName: "Jon", categoryScores: { Score: 40 }, isWinner: true },
		],
	});
	await renderApp(`/plays/${overruled.id}`, { as: ana });
	expect(await screen.findByText(/Result overruled/)).toBeOnTheScreen();
});
