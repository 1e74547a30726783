import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";
import { ApiError } from "@lidlift/core/http/api-error";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { makeMember } from "@lidlift/test/support/make-member";
import { findCachedPage } from "@/lib/files/rulebook-cache";
import { expireSession } from "@/lib/session/session-state";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const { askQuestion, listQuestions, listRulebooks, uploadRulebook } =
	rulesRoutes;
const PDF = {
	uri: "file:///cache/rules.pdf",
	name: "Azul_rules.pdf",
	type: "application/pdf",
};
const QUESTION = "Who wins a tie?";

let ana;
let gameId;

beforeEach(() => {
	ana = server.newPerson("Ana");
	gameId = server.game("Azul").id;
});

function createRulebook() {
	return ana.call(uploadRulebook, { body: { gameId }, file: PDF });
}

function openScreen(name) {
	return renderApp(`/games/${gameId}/${name}`, { as: ana });
}

async function submitQuestion() {
	fireEvent.changeText(await screen.findByLabelText("Your question"), QUESTION);
	await pressButton("Ask");
}

function countRequests(route) {
	return server.requests.filter((request) => request.route === route).length;
}

test("uploads the picked PDF and shows it as ready", async () => {
	new File(PDF.uri).create({ intermediates: true, overwrite: true });
	// On iOS a native task sends the file.
	jest.spyOn(File.prototype, "upload").mockImplementation(async () => ({
		status: 201,
		headers: {},
		body: JSON.stringify(await createRulebook()),
	}));
	jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [PDF] });
	await openScreen("rules");
	await pressButton("Upload PDF");
	expect(await screen.findByText("Ready · 3 pages")).toBeVisible();
});

test("refuses a PDF over 100 MB without uploading it", async () => {
	jest
		.mocked(getDocumentAsync)
		.mockResolvedValue({ assets: [{ ...PDF, size: 105_000_000 }] });
	await openScreen("rules");
	await pressButton("Upload PDF");
	expect(
		await screen.findByText("A rulebook can be at most 100 MB"),
	).toBeVisible();
	expect(countRequests(uploadRulebook)).toBe(0);
});

test("shows a spinner until the answer arrives", async () => {
	await createRulebook();
	await openScreen("rules");
	const resume = server.delay({ route: askQuestion });
	await submitQuestion();
	expect(await screen.findByLabelText("Answering")).toBeVisible();

	resume();
	expect(await screen.findByText(/furthest upstream/)).toBeVisible();
});

test("shows the answer when the list of questions fails to reload", async () => {
	await createRulebook();
	await openScreen("rules");
	await screen.findByLabelText("Your question");
	server.disconnect({ route: listQuestions });
	await submitQuestion();
	expect(await screen.findByText(/furthest upstream/)).toBeVisible();
});

test("keeps the question in its field when the answer fails", async () => {
	await createRulebook();
	await openScreen("rules");
	server.refuse(new ApiError(502, "answer_failed", "Try again."), {
		route: askQuestion,
	});
	await submitQuestion();
	await screen.findByText("Try again.");
	expect(screen.getByLabelText("Your question")).toHaveDisplayValue(QUESTION);
});

test("opens the paywall without a request when no question is left", async () => {
	const { id: rulebookId } = await createRulebook();
	for (let count = 0; count < 5; count++)
		await ana.call(askQuestion, {
			body: { gameId, rulebookId, question: QUESTION },
		});
	await openScreen("rules");
	await submitQuestion();
	expect(
		await screen.findByText("Members get more rules questions"),
	).toBeVisible();
	expect(countRequests(askQuestion)).toBe(0);
});

test("shares a saved rulebook as a PDF", async () => {
	jest
		.spyOn(File, "downloadFileAsync")
		.mockImplementation(async (_, file) => file);
	await createRulebook();
	await openScreen("rules");
	await pressButton("Change rulebook");
	await pressButton(/^Save /);
	await waitFor(() =>
		expect(shareAsync).toHaveBeenCalledWith(
			expect.stringMatching(/\.pdf$/),
			expect.objectContaining({ mimeType: "application/pdf" }),
		),
	);
});

test("the guide asks a member for a rulebook when the game has none", async () => {
	await makeMember(ana);
	await openScreen("guide");
	expect(await screen.findByText("Add the rulebook")).toBeVisible();
});

test("the guide advances to its next part", async () => {
	await makeMember(ana);
	await createRulebook();
	await openScreen("guide");
	await pressButton("Next: Setup");
	expect(
		await screen.findByText("Give each player a ferry and 3 coins."),
	).toBeVisible();
});

test("the Rules tab shows the offline state when its request cannot connect", async () => {
	server.disconnect({ route: listRulebooks });
	await renderApp("/rules", { as: ana });
	expect(await screen.findByText("You're offline")).toBeVisible();
});

test("restores a typed question when the screen is opened again", async () => {
	await createRulebook();
	await openScreen("rules");
	fireEvent.changeText(await screen.findByLabelText("Your question"), QUESTION);

	act(() => router.replace("/about"));
	await screen.findByRole("heading", { name: "About" });
	act(() => router.push(`/games/${gameId}/rules`));

	expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

describe("the reader", () => {
	let id;

	beforeEach(async () => {
		({ id } = await createRulebook());
		await renderApp(`/rulebooks/${id}?page=2`, { as: ana });
		await screen.findByLabelText("Page 2");
	});

	test("keeps an opened page in a file", async () => {
		expect(new File(await findCachedPage(id, 2)).size).toBeGreaterThan(0);
	});

	test("shows the page as text", async () => {
		await pressButton("Show as text");
		expect(await screen.findByText(/board travellers/)).toBeVisible();
	});

	test("opens the page of a search result", async () => {
		await pressButton("Search");
		fireEvent.changeText(
			screen.getByLabelText("Search this rulebook"),
			"upstream",
		);
		await pressButton(/Final scoring/);
		expect(await screen.findByLabelText("Page 3")).toBeOnTheScreen();
	});

	test("deletes the pages of a rulebook that the server no longer lists", async () => {
		await ana.call(rulesRoutes.deleteRulebook, { params: { id } });
		act(() => router.replace(`/games/${gameId}/rules`));
		await waitFor(async () =>
			expect(await findCachedPage(id, 2)).toBeUndefined(),
		);
	});

	test("deletes its pages when the session ends", async () => {
		await act(expireSession);
		await waitFor(async () =>
			expect(await findCachedPage(id, 2)).toBeUndefined(),
		);
	});
});
