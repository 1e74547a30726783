import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { createHousehold } from "@lidlift/test/support/households";
import { makeMember } from "@lidlift/test/support/make-member";
import { shelve } from "@lidlift/test/support/records";
import { closeApp, renderApp, server } from "./support/render-app";

async function readDeviceStorage() {
	return JSON.stringify(
		await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
	);
}

function saveProfileField(label, value) {
	fireEvent.changeText(screen.getByLabelText(label), value);
	fireEvent.press(screen.getByRole("button", { name: "Save profile" }));
}

async function confirmDeletion(typedHandle) {
	fireEvent.press(screen.getByText("Delete account"));
	fireEvent.changeText(
		await screen.findByLabelText("Your handle, to confirm"),
		typedHandle,
	);
	fireEvent.press(screen.getByRole("button", { name: "Delete" }));
}

describe("You", () => {
	test("summarizes the household and the membership", async () => {
		const ana = server.newPerson("Ana");
		await createHousehold(ana, server.newPerson("Ben"));
		await makeMember(ana);
		await renderApp("/you", { as: ana });

		expect(await screen.findByText("2 of 5 seats taken")).toBeOnTheScreen();
		expect(screen.getByText(/^Active, renews on /)).toBeOnTheScreen();
	});

	test("opens Settings", async () => {
		await renderApp("/you", { as: server.newPerson("Ana") });
		fireEvent.press(await screen.findByText("Settings"));
		expect(await screen.findByLabelText("Display name")).toHaveDisplayValue(
			"Ana",
		);
	});
});

describe("Settings", () => {
	test("shows the storage quota of the account's tier", async () => {
		const ana = server.newPerson("Ana");
		await makeMember(ana);
		await renderApp("/settings", { as: ana });
		expect(await screen.findByText("0 MB of 5 GB used")).toBeOnTheScreen();
	});

	let ana;
	beforeEach(async () => {
		ana = server.newPerson("Ana");
		await shelve(ana, server.game("Wingspan"));
		await renderApp("/settings", { as: ana });
		await screen.findByText("Delete account");
		await waitFor(async () =>
			expect(await readDeviceStorage()).toContain("Wingspan"),
		);
	});

	test("saves the display name", async () => {
		saveProfileField("Display name", "Ana María");
		await screen.findByText("Profile saved");
		expect(server.world.profiles.get(ana.id).displayName).toBe("Ana María");
	});

	test("shows the error for a taken handle until the handle is edited", async () => {
		saveProfileField("Handle", server.newPerson("Ben").handle);
		await screen.findByText("That handle is taken");
		fireEvent.changeText(screen.getByLabelText("Handle"), "available");
		await waitFor(() =>
			expect(screen.queryByText("That handle is taken")).toBeNull(),
		);
	});

	test("removes the token from the keychain on sign-out", async () => {
		fireEvent.press(screen.getByText("Sign out"));
		await screen.findByLabelText("Email");
		await waitFor(async () =>
			expect(await getItemAsync("session-token")).toBeNull(),
		);
	});

	test("requires the handle before it deletes the account", async () => {
		await confirmDeletion("wrong_handle");
		expect(
			await screen.findByText(`Type ${ana.handle} to confirm`),
		).toBeOnTheScreen();
		expect(server.world.profiles.has(ana.id)).toBe(true);
	});

	test("erases the device's copy when the account is deleted", async () => {
		await confirmDeletion(ana.handle);
		await screen.findByText("Your account is deleted");
		expect(await getItemAsync("session-token")).toBeNull();
		for (const text of [ana.id, ana.email, "Wingspan"])
			expect(await readDeviceStorage()).not.toContain(text);
	});

	test("erases the device's copy when another device deletes the account", async () => {
		await closeApp();
		await ana.call(profileRoutes.deleteAccount, {});
		await renderApp("/");
		await screen.findByText("Your account is deleted");
		for (const text of [ana.id, ana.email, "Wingspan"])
			expect(await readDeviceStorage()).not.toContain(text);
	});

	test("erases the cached library when the session is revoked", async () => {
		await closeApp();
		server.world.sessions.clear();
		await renderApp("/");
		await screen.findByText(/Your session has ended/);
		await waitFor(async () =>
			expect(await readDeviceStorage()).not.toContain("Wingspan"),
		);
	});

	test("keeps the device's copy when the deletion fails", async () => {
		server.fail({ route: profileRoutes.deleteAccount });
		await confirmDeletion(ana.handle);
		await screen.findByText(/Something went wrong/);
		expect(await readDeviceStorage()).toContain("Wingspan");
	});
});
