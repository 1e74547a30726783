import { screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { logPlay } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

async function openChallengePreview() {
	const ana = server.newPerson("Ana");
	await logPlay(ana, server.game("Azul"));
	const { id } = await ana.call(collectionRoutes.createChallenge, {
		body: { name: "Our year", startsOn: "2026-01-01", endsOn: "2026-12-31" },
	});
	await renderApp(`/challenges/${id}`, { as: ana });
	await screen.findByLabelText("Azul: 1 of 10");
	await pressButton("Share");
}

test("offline, the share sheet gets a challenge's picture as a named PNG", async () => {
	const capture = new File(Paths.cache, "capture.png");
	capture.write("pixels");
	jest.mocked(captureRef).mockResolvedValue(capture.uri);
	await openChallengePreview();

	goOffline();
	await pressButton("Share picture");
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());
	const [uri, { mimeType }] = jest.mocked(shareAsync).mock.calls[0];
	const file = new File(uri);
	expect([file.name, mimeType, await file.text()]).toEqual([
		"our-year.png",
		"image/png",
		"pixels",
	]);
});

test("a failed capture shows an error", async () => {
	jest.mocked(captureRef).mockRejectedValue(new Error("Out of memory"));
	await openChallengePreview();
	await pressButton("Share picture");
	expect(await screen.findByText(/picture couldn't be made/)).toBeOnTheScreen();
});
