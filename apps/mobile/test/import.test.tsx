import { File } from "node:buffer";
import { fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { goOffline, renderApp, server } from "./support/render-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function pickCsv(content) {
	// Jest's FormData is Node's, which accepts a File but not a native file URI.
	const file = new File([content], "games.csv");
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [{ name: file.name, file }],
	});
	await renderApp("/import", { as: server.newPerson() });
	fireEvent.press(await screen.findByRole("button", { name: "Choose a file" }));
}

test("shows the games of a picked CSV on the shelf", async () => {
	await pickCsv("Name\nAzul\nWingspan");
	fireEvent.press(
		await screen.findByRole("button", { name: "Import 2 games" }),
	);
	fireEvent.press(await screen.findByRole("link", { name: "See shelf" }));

	expect(await screen.findByRole("link", { name: /Wingspan/ })).toBeVisible();
});

test("enables the import once the name column is chosen", async () => {
	await pickCsv("Room,Box\nAttic,Azul");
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
