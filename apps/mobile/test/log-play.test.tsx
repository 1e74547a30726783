import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import { Platform } from "react-native";
import { makeMember } from "@lidlift/test/support/make-member";
import { logPlay, playsOf } from "@lidlift/test/support/records";
import { getLogPlayHref } from "@/features/plays/log/log-play-href";
import { manipulatorContext } from "./support/mock-image-manipulator";
import { pressBack } from "./support/press-back";
import { pressButton } from "./support/press-button";
import { closeApp, renderApp, server } from "./support/render-app";

jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: async () => ({
		assets: [{ uri: "file:///a.heic" }],
	}),
}));
jest.mock("expo-image-manipulator", () =>
	jest.requireActual("./support/mock-image-manipulator"),
);

let ana;

beforeEach(() => {
	jest.clearAllMocks();
	ana = server.newPerson("Ana");
});

async function openLogPlay(preset = {}) {
	const gameId = server.game("Azul").id;
	await renderApp(getLogPlayHref({ gameId, guestNames: ["Jon"], ...preset }), {
		as: ana,
	});
	await screen.findByLabelText("Score for You");
}

function typeScore(name, score) {
	fireEvent.changeText(screen.getByLabelText(`Score for ${name}`), score);
}

function waitForServerPlays(expected) {
	return waitFor(async () =>
		expect(await playsOf(ana)).toMatchObject(expected),
	);
}

test("saves a sum and a negative score entered on the keypad", async () => {
	await openLogPlay();
	fireEvent(screen.getByLabelText("Score for You"), "focus");
	for (const key of ["9", "Plus", "7", "Next", "Minus", "4", "Save play"])
		await pressButton(key);
	await waitForServerPlays([
		{
			participants: [
				{ total: 16, isWinner: true },
				{ total: -4, isWinner: false },
			],
		},
	]);
});

test("adds the preset friends and guests as players", async () => {
	const ben = server.newPerson("Ben");
	server.befriend(ana, ben);
	const guestName = "Smith, Jo & Zoë +1 100%";
	await openLogPlay({ friendIds: [ben.id], guestNames: [guestName] });
	await pressButton("Save play");
	await waitForServerPlays([
		{
			participants: [
				{ profileId: ana.id },
				{ profileId: ben.id },
				{ guestName },
			],
		},
	]);
});

test("restores the draft and its timer after a restart", async () => {
	await openLogPlay();
	typeScore("Jon", "40");
	await pressButton("Start timer");
	await closeApp();

	await renderApp("/log-play");
	fireEvent.press(await screen.findByText("Continue Azul"));
	expect(await screen.findByLabelText("Score for Jon")).toHaveDisplayValue(
		"40",
	);
	expect(screen.getByLabelText(/^Stop timer/)).toBeOnTheScreen();
});

test("reports that the draft is kept after system back navigation", async () => {
	await renderApp(`/games/${server.game("Azul").id}`, { as: ana });
	fireEvent.press(await screen.findByRole("link", { name: "Log play" }));
	await pressButton("Start timer");
	act(() => router.back());
	expect(await screen.findByText(/Your draft is kept/)).toBeOnTheScreen();
});

test("starts with the game's last categories and rule", async () => {
	await logPlay(ana, server.game("Azul"), {
		rule: "lowest",
		categories: ["Score", "Bonus"],
	});
	await openLogPlay();
	expect(screen.getByLabelText("Bonus for Jon")).toBeOnTheScreen();
	expect(screen.getByText("Lowest wins")).toBeOnTheScreen();
});

test("saves the local calendar date from the system picker", async () => {
	await openLogPlay();
	await pressButton("Date: Today");
	const { onValueChange } =
		Platform.OS === "android"
			? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
			: screen.UNSAFE_getByType("DateTimePicker").props;
	act(() => onValueChange({}, new Date(2026, 3, 16, 23, 30)));
	await pressButton("Save play");
	await waitForServerPlays([{ playedOn: "2026-04-16" }]);
});

test("records a random start player", async () => {
	await openLogPlay();
	const random = jest.spyOn(Math, "random").mockReturnValue(0.75);
	await pressButton("Who starts?");
	random.mockRestore();
	expect(await screen.findByText("First player: Jon")).toBeOnTheScreen();
	await pressButton("Save play");
	await waitForServerPlays([
		{ participants: [{ isStartPlayer: false }, { isStartPlayer: true }] },
	]);
});

test("shows a toast and a success haptic for a new personal best", async () => {
	await logPlay(ana, server.game("Azul"), {
		participants: [{ profileId: ana.id, categoryScores: { Score: 40 } }],
	});
	await openLogPlay();
	typeScore("You", "55");
	await pressButton("Save play");
	await screen.findByText("New personal best: 55 at Azul");
	expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("resizes and uploads a member's score photo", async () => {
	await makeMember(ana);
	await openLogPlay();
	await pressButton("Add score photo");
	await pressButton("Choose photo");
	await screen.findByText("Remove photo");
	await pressButton("Save play");
	await waitForServerPlays([{ photoUrl: expect.any(String) }]);
	expect(manipulatorContext.resize).toHaveBeenCalledWith({ width: 1600 });
});

if (Platform.OS === "ios") {
	test("keeps the calendar open until Done is pressed", async () => {
		await openLogPlay();
		await pressButton("Date: Today");
		const { onValueChange } = screen.UNSAFE_getByType("DateTimePicker").props;
		act(() => onValueChange({}, new Date(2026, 3, 16)));
		await pressButton("Done");
		expect(screen.UNSAFE_queryByType("DateTimePicker")).toBeNull();
	});
}

if (Platform.OS === "android") {
	test("closes the keypad and stays on the form when Back is pressed", async () => {
		await openLogPlay();
		fireEvent(screen.getByLabelText("Score for You"), "focus");
		await screen.findByLabelText("Hide keypad");

		pressBack();
		expect(screen.queryByLabelText("Hide keypad")).toBeNull();
		expect(screen.getByLabelText("Score for You")).toBeOnTheScreen();
	});
}
