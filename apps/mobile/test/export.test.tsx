import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { logPlay } from "@lidlift/test/support/records";
import { goOffline, renderApp, server } from "./support/render-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.mocked(shareAsync).mockClear());

async function sharedFile() {
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());
	return new File(jest.mocked(shareAsync).mock.calls[0][0]);
}

test("offline, the phone writes plays.csv and shares it", async () => {
	const ana = server.newPerson("Ana");
	await logPlay(ana, server.game("Azul"), {
		participants: [{ profileId: ana.id }],
	});
	await renderApp("/export", { as: ana });
	const button = await screen.findByRole("button", { name: "Export plays" });

	goOffline();
	fireEvent.press(button);
	const file = await sharedFile();
	expect(file.name).toBe("plays.csv");
	expect(await file.text()).toContain("2026-04-16,Azul,Ana,me");
});

test("the zip is fetched with the session's token, then shared", async () => {
	const ana = server.newPerson("Ana");
	const fetchFile = jest
		.spyOn(File, "downloadFileAsync")
		.mockImplementation(async (_, file) => file);
	await renderApp("/export", { as: ana });

	fireEvent.press(
		await screen.findByRole("button", { name: "Export everything" }),
	);
	expect((await sharedFile()).name).toBe("lidlift.zip");
	const [url, , { headers }] = fetchFile.mock.calls[0];
	expect(url).toMatch(/\/api\/export\/lidlift\.zip$/);
	expect(headers).toEqual({ Authorization: `Bearer ${ana.token}` });
});
