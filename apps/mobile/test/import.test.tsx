import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import path from "node:path";
import { goOffline, renderApp, server } from "./support/render-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function pickFixture(name) {
	const uri = `file://${path.join(__dirname, "fixtures", name)}`;
	jest
		.mocked(getDocumentAsync)
		.mockResolvedValue({ canceled: false, assets: [{ name, uri }] });
	await renderApp("/import", { as: server.newPerson() });
	fireEvent.press(await screen.findByRole("button", { name: "Choose a file" }));
}

test("shows the games of a picked CSV on the shelf", async () => {
	await pickFixture("collection.csv");
	fireEvent.press(
		await screen.findByRole("button", { name: "Import 2 games" }),
	);
	fireEvent.press(await screen.findByRole("link", { name: "See shelf" }));

	expect(await screen.findByRole("link", { name: /Wingspan/ })).toBeVisible();
});

test("enables the import once the name column is chosen", async () => {
	await pickFixture("unknown-headings.csv");
	fireEvent.press(
		await screen.findByRole("button", { name: "Choose the name column" }),
	);
	fireEvent.press(await screen.findByRole("radio", { name: /Box/ }));

	expect(
		await screen.findByRole("button", { name: "Import 1 game" }),
	).toBeEnabled();
});

test("explains the CSV route when the server has no BoardGameGeek token", async () => {
	await renderApp("/import", { as: server.newPerson() });

	expect(
		await screen.findByText(/isn't connected to BoardGameGeek/),
	).toBeVisible();
	expect(screen.queryByLabelText("BoardGameGeek username")).toBeNull();
});

test("shows the offline state without a connection", async () => {
	await renderApp("/import", { as: server.newPerson() });
	await screen.findByRole("button", { name: "Choose a file" });
	goOffline();

	expect(
		await screen.findByRole("heading", { name: "You're offline" }),
	).toBeVisible();
});
