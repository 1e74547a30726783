import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

async function openPlanForm() {
	const ana = server.newPerson("Ana");
	await shelve(ana, server.game("Azul"));
	await renderApp("/plan-night", { as: ana });
	await screen.findByRole("button", { name: "Remove Azul" });
	return ana;
}

test("saves the time from the system picker", async () => {
	const ana = await openPlanForm();
	if (Platform.OS === "android") await pressButton(/Start time/);
	const { onValueChange } =
		Platform.OS === "android"
			? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
			: screen.UNSAFE_getByType("DateTimePicker").props;
	act(() => onValueChange({}, new Date(2020, 0, 15, 18, 45)));
	await pressButton("Create and invite");

	await waitFor(async () => {
		const { gameNights } = await ana.call(collectionRoutes.listGameNights, {});
		expect(new Date(gameNights[0].startsAt).toTimeString()).toMatch(/^18:45/);
	});
});

test("a night planned offline has its packing list", async () => {
	await openPlanForm();
	goOffline();
	await pressButton("Create and invite");
	expect(
		await screen.findByRole("checkbox", { name: "Azul" }),
	).toBeOnTheScreen();
});

test("an empty title shows its error", async () => {
	await openPlanForm();
	fireEvent.changeText(screen.getByLabelText("Title"), " ");
	await pressButton("Create and invite");
	expect(await screen.findByText("The title can't be empty")).toBeOnTheScreen();
});
