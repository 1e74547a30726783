import { fireEvent, screen } from "@testing-library/react-native";
import { isCancel } from "axios";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { saveTextFile } from "@/lib/files/save-file";
import { tokenStore } from "@/lib/session/token-store";
import { renderApp, server } from "./support/render-app";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createCacheFile(path: string) {
	const file = new File(Paths.cache, path);
	file.parentDirectory.create({ intermediates: true, idempotent: true });
	file.create({ overwrite: true });
	return file;
}

describe("saving", () => {
	async function saveAs(name: string) {
		await saveTextFile({ name, type: "pdf" }, ["content"]);
		return jest.mocked(shareAsync).mock.lastCall[0];
	}

	test("replaces square brackets with parentheses", async () => {
		expect(await saveAs("Azul [EN].pdf")).toMatch(/\/Azul%20\(EN\)\.pdf$/);
	});

	test("gives a URI that java.net.URI accepts for any ASCII character", async () => {
		for (let code = 0; code < 128; code++)
			expect(await saveAs(`a${String.fromCharCode(code)}b.pdf`)).toMatch(
				/\/shared-files\/([\w!~*'().,;:@&=+$-]|%[0-9A-F]{2})+$/,
			);
	});

	test("shortens a name to 255 bytes, keeping its extension", async () => {
		const { name } = new File(await saveAs(`${"🎲".repeat(100)}.pdf`));
		expect(name).toBe(`${"🎲".repeat(60)}.pdf`);
	});
});

test("signing out deletes picked photos and files, and keeps the app's assets", async () => {
	const files = [
		"Camera/box.jpg",
		"DocumentPicker/rules.pdf",
		"ImageManipulator/sheet.jpg",
		"ImagePicker/sheet.heic",
		"0A1B2C3D-0000-4000-8000-000000000000.jpg",
		"ExponentAsset-font.ttf",
	].map(createCacheFile);
	await renderApp("/settings", { as: server.newPerson() });

	fireEvent.press(await screen.findByText("Sign out"));
	await screen.findByLabelText("Email");
	expect(files.filter(({ exists }) => exists).map(({ name }) => name)).toEqual([
		"ExponentAsset-font.ttf",
	]);
});

describe("uploading a picked file", () => {
	afterEach(() => jest.restoreAllMocks());

	async function uploadPickedFile(options?) {
		// The client copies axios's defaults, so it must load after render-app has set the adapter.
		const { api } = await import("@/lib/api");
		const { uri } = createCacheFile("DocumentPicker/copy.pdf");
		const file = { uri, name: "Azul [EN].pdf", type: "application/pdf" };
		const body = { gameId: server.game("Azul").id };
		return api.call(rulesRoutes.uploadRulebook, { body, file }, options);
	}

	function mockUploadTask(status = 201, body = "{}") {
		return jest
			.spyOn(File.prototype, "upload")
			.mockResolvedValue({ status, body, headers: {} });
	}

	if (Platform.OS === "android") {
		test("passes the file to FormData by its URI", async () => {
			const append = jest.spyOn(FormData.prototype, "append");
			await tokenStore.save(server.newPerson().token);
			await uploadPickedFile();
			expect(append).toHaveBeenCalledWith("file", {
				uri: expect.stringMatching(/^file:.*copy\.pdf$/),
				name: "Azul [EN].pdf",
				type: "application/pdf",
			});
		});
		return;
	}

	test("gives the native task the fields and the session token", async () => {
		const upload = mockUploadTask();
		await tokenStore.save("token");
		await uploadPickedFile();
		expect(upload.mock.lastCall).toMatchObject([
			"/api/rules/rulebooks",
			{
				parameters: { gameId: server.game("Azul").id },
				headers: { Authorization: "Bearer token" },
			},
		]);
	});

	test("sends the original name, percent-encoded", async () => {
		const upload = mockUploadTask();
		await uploadPickedFile();
		expect(upload.mock.contexts[0].name).toBe("Azul %5BEN%5D.pdf");
	});

	test("deletes the picker's copy afterwards", async () => {
		const upload = mockUploadTask();
		await uploadPickedFile();
		expect(upload.mock.contexts[0].exists).toBe(false);
	});

	test("reports progress as a fraction", async () => {
		const upload = mockUploadTask();
		const onUploadProgress = jest.fn();
		await uploadPickedFile({ onUploadProgress });
		upload.mock.lastCall[1].onProgress({ bytesSent: 1, totalBytes: 4 });
		expect(onUploadProgress.mock.lastCall[0].progress).toBe(0.25);
	});

	test("rejects with the server's error", async () => {
		mockUploadTask(413, '{"code":"storage_full","message":"No room"}');
		await expect(uploadPickedFile()).rejects.toMatchObject({
			status: 413,
			message: "No room",
		});
	});

	test("rejects as cancelled after an abort", async () => {
		const controller = new AbortController();
		mockUploadTask().mockImplementation(async () => {
			controller.abort();
			throw new Error("The operation was aborted.");
		});
		const { signal } = controller;
		expect(await uploadPickedFile({ signal }).catch(isCancel)).toBe(true);
	});
});
