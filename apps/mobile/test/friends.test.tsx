import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { logPlay, playsOf, shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

async function createFriends({ anaOwns = [], benOwns = [] } = {}) {
	const ana = server.newPerson("Ana");
	const ben = server.newPerson("Ben");
	server.befriend(ana, ben);
	for (const name of anaOwns) await shelve(ana, server.game(name));
	for (const name of benOwns) await shelve(ben, server.game(name));
	return { ana, ben };
}

const getFriendList = (person) => person.call(friendRoutes.listFriends, {});

describe("the Friends tab", () => {
	test.each([
		["recipient", "Decline: Ana"],
		["sender", "Cancel request: Ben"],
	])("lets the %s end a pending request", async (role, buttonName) => {
		const people = {
			sender: server.newPerson("Ana"),
			recipient: server.newPerson("Ben"),
		};
		await people.sender.call(friendRoutes.sendFriendRequest, {
			body: { handle: people.recipient.handle },
		});
		await renderApp("/friends", { as: people[role] });
		await pressButton(buttonName);
		await waitFor(() =>
			expect(screen.queryByRole("button", { name: buttonName })).toBeNull(),
		);
		expect(await getFriendList(people.sender)).toMatchObject({
			friends: [],
			requests: [],
		});
	});

	test("passes the profile link to the system share sheet", async () => {
		const share = jest
			.spyOn(Share, "share")
			.mockResolvedValue({ action: "sharedAction" });
		await renderApp("/friends", { as: server.newPerson({ handle: "ana" }) });
		await pressButton("Share my link");
		await screen.findByLabelText("QR code of the link");
		await pressButton("Share link");
		expect(share).toHaveBeenCalledWith({
			message: expect.stringMatching(/\/u\/ana\?invite=\w{32}$/),
		});
	});
});

describe("the friend shelf", () => {
	const SHELVES = {
		anaOwns: ["Wingspan", "Azul"],
		benOwns: ["Azul", "Pandemic"],
	};

	test("lists only common games with Overlap on", async () => {
		const { ana, ben } = await createFriends(SHELVES);
		await renderApp(`/friends/${ben.id}`, { as: ana });
		await screen.findByText("Pandemic");
		fireEvent.press(screen.getByRole("switch", { name: "Overlap" }));
		await waitFor(() => expect(screen.queryByText("Pandemic")).toBeNull());
		expect(screen.getByText("Azul")).toBeOnTheScreen();
	});

	test("exposes the pressed region as selected and lists its games", async () => {
		const { ana, ben } = await createFriends(SHELVES);
		await renderApp(`/friends/${ben.id}`, { as: ana });
		await pressButton("Only you: 1 game");
		expect(await screen.findByText("Wingspan")).toBeOnTheScreen();
		expect(
			screen.getByRole("button", { name: "Only you: 1 game" }),
		).toBeSelected();
	});

	test("shows the empty state when the overlap is empty", async () => {
		const { ana, ben } = await createFriends({ benOwns: ["Azul"] });
		await renderApp(`/friends/${ben.id}?region=both`, { as: ana });
		expect(await screen.findByText("No games in common yet")).toBeOnTheScreen();
	});

	test("suggests an offer for a guest with the friend's name", async () => {
		const { ana, ben } = await createFriends();
		await logPlay(ana, server.game("Azul"), {
			participants: [{ guestName: "ben" }],
		});
		await renderApp(`/friends/${ben.id}`, { as: ana });
		await pressButton("Offer those plays");
		await pressButton("Offer plays");
		await screen.findByText("Offered 1 play to Ben");
		expect((await getFriendList(ben)).offers).toMatchObject([{ playCount: 1 }]);
	});
});

test("Tonight adds a selected friend's games to the list", async () => {
	const { ana } = await createFriends({ benOwns: ["Azul"] });
	await renderApp("/tonight", { as: ana });
	fireEvent.press(await screen.findByRole("checkbox", { name: "Ben" }));
	expect(await screen.findByText("Ben can bring it")).toBeOnTheScreen();
});

test("Tonight lists the own shelf without a connection", async () => {
	const { ana } = await createFriends({ anaOwns: ["Azul", "Carcassonne"] });
	await renderApp("/tonight?guest=Jon", { as: ana });
	await screen.findByText("2 games fit");
	goOffline();
	fireEvent.press(screen.getByRole("checkbox", { name: "Ben" }));
	expect(
		await screen.findByText(/No games from Ben are listed/),
	).toBeOnTheScreen();
	expect(screen.getByText("2 games fit")).toBeOnTheScreen();
});

test("Tonight's overlap filters the list to what only one person can bring", async () => {
	const { ana, ben } = await createFriends({
		anaOwns: ["Azul"],
		benOwns: ["Azul", "Carcassonne"],
	});
	await renderApp(`/tonight?guest=Jon&friend=${ben.id}`, { as: ana });
	await pressButton("Only Ben: 1 game");
	expect(await screen.findByText("1 game fits")).toBeOnTheScreen();
	expect(screen.getByText("Ben can bring it")).toBeOnTheScreen();
});

test("a profile link with an unknown handle shows the empty state", async () => {
	await renderApp("/u/nobody", { as: server.newPerson("Ana") });
	expect(await screen.findByText("Nobody has this handle")).toBeOnTheScreen();
});

test.each([
	["the Friends tab", () => "/friends", "1 friend"],
	["the friend shelf", ({ id }) => `/friends/${id}`, "Overlap"],
	["a profile link", ({ handle }) => `/u/${handle}`, "See shelf"],
])(
	"%s shows the offline state without a connection",
	async (_, getUrl, loadedText) => {
		const { ana, ben } = await createFriends();
		await renderApp(getUrl(ben), { as: ana });
		await screen.findByText(loadedText);
		goOffline();
		expect(await screen.findByText("You're offline")).toBeOnTheScreen();
	},
);

describe("the look-alike notice", () => {
	async function openOwnDuplicate() {
		const { ana, ben } = await createFriends();
		const play = {
			participants: [{ profileId: ana.id }, { profileId: ben.id }],
		};
		const own = await logPlay(ana, server.game("Azul"), play);
		const tagged = await logPlay(ben, server.game("Azul"), play);
		await renderApp(`/plays/${own.id}`, { as: ana });
		return { ana, tagged };
	}

	test("deletes the own play when the friend's is kept", async () => {
		const { ana, tagged } = await openOwnDuplicate();
		await pressButton("Keep Ben's");
		await pressButton("Delete mine");
		await screen.findByRole("button", { name: "Remove me" });
		await waitFor(async () =>
			expect(await playsOf(ana)).toMatchObject([{ id: tagged.id }]),
		);
	});

	test("disappears without a change when both plays are kept", async () => {
		const { ana } = await openOwnDuplicate();
		await pressButton("Keep both");
		await waitFor(() =>
			expect(screen.queryByText("You and Ben both logged this")).toBeNull(),
		);
		expect(await playsOf(ana)).toHaveLength(2);
	});
});
