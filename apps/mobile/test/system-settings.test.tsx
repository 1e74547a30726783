import { fireEvent, screen } from "@testing-library/react-native";
import { getCalendars, getLocales } from "expo-localization";
import { Platform, StyleSheet } from "react-native";
import { logPlay, shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

describe("on a phone set to German", () => {
	beforeEach(async () => {
		jest.mocked(getLocales).mockReturnValueOnce([
			{
				languageTag: "de-DE",
				decimalSeparator: ",",
				digitGroupingSeparator: ".",
			},
		]);
		const ana = server.newPerson();
		const play = await logPlay(ana, server.game("Azul"), {
			playedOn: "2024-03-04",
			participants: [{ profileId: ana.id, categoryScores: { Score: 12.5 } }],
		});
		await renderApp(`/plays/${play.id}`, { as: ana });
	});

	test("a date has the German format", async () => {
		expect(await screen.findByText(/4\. März 2024/)).toBeOnTheScreen();
	});

	test("a score has a decimal comma", async () => {
		expect(await screen.findByText("12,5")).toBeOnTheScreen();
	});
});

test("the 24-hour setting overrides the locale's clock", async () => {
	jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock: true }]);
	await renderApp("/sync", { as: server.newPerson() });
	expect(
		await screen.findByText(/today at \d\d:\d\d(?!\s[AP]M)/i),
	).toBeOnTheScreen();
});

describe("safe areas", () => {
	const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

	function sumAncestorPadding(element, property) {
		let total = 0;
		for (
			let ancestor = element;
			ancestor.type !== "RNCSafeAreaProvider";
			ancestor = ancestor.parent
		)
			if (typeof ancestor.type === "string")
				total += StyleSheet.flatten(ancestor.props.style)?.[property] ?? 0;
		return total;
	}

	/** Reports `INSETS` as the system would, and returns the padding that this adds around `element`. */
	function measureInsetPadding(element, property) {
		const initialPadding = sumAncestorPadding(element, property);
		for (const provider of screen.UNSAFE_getAllByType("RNCSafeAreaProvider"))
			fireEvent(provider, "insetsChange", { nativeEvent: { insets: INSETS } });
		return sumAncestorPadding(element, property) - initialPadding;
	}

	async function openShelf() {
		const ana = server.newPerson();
		await shelve(ana, server.game("Azul"));
		await renderApp("/", { as: ana });
		return screen.findByText("Azul");
	}

	test("a screen's title clears the status bar", async () => {
		await openShelf();
		const title = screen.getByRole("heading", { name: "Shelf" });
		expect(measureInsetPadding(title, "paddingTop")).toBe(INSETS.top);
	});

	test("a tab's list has a bottom inset only where the tab bar floats over it", async () => {
		const row = await openShelf();
		expect(measureInsetPadding(row, "paddingBottom")).toBe(
			Platform.OS === "ios" ? INSETS.bottom : 0,
		);
	});

	test("a form's footer clears the home indicator", async () => {
		await renderApp(`/log-play?gameId=${server.game("Azul").id}`, {
			as: server.newPerson(),
		});
		const button = await screen.findByLabelText("Save play");
		expect(measureInsetPadding(button, "paddingBottom")).toBe(INSETS.bottom);
	});

	test("a sheet clears the home indicator", async () => {
		await openShelf();
		await pressButton("Shelf options");
		const button = screen.getByLabelText("Close");
		expect(measureInsetPadding(button, "paddingBottom")).toBe(INSETS.bottom);
	});
});
