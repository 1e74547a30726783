import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { Linking } from "react-native";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { EAN_13, linkBarcode, UPC_A } from "@lidlift/test/support/barcodes";
import { makeMember } from "@lidlift/test/support/make-member";
import { shelfOf } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

jest.mock("expo-camera", () => {
	const { createElement, useImperativeHandle } = jest.requireActual("react");
	function CameraView({ ref, ...props }) {
		useImperativeHandle(ref, () => ({
			takePictureAsync: async () => ({ uri: "file:///box.jpg" }),
		}));
		return createElement("CameraView", { testID: "camera", ...props });
	}
	return { CameraView, useCameraPermissions: jest.fn() };
});
jest.mock("expo-image-manipulator", () =>
	jest.requireActual("./support/mock-image-manipulator"),
);
jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	notificationAsync: jest.fn(async () => {}),
}));

let ana;

function mockCameraPermission({ granted }) {
	jest
		.mocked(useCameraPermissions)
		.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

beforeEach(() => {
	jest.clearAllMocks();
	mockCameraPermission({ granted: true });
	ana = server.newPerson("Ana");
});

async function emitBarcode(data) {
	fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { data });
}

async function takeBoxPhoto() {
	fireEvent(await screen.findByTestId("camera"), "cameraReady");
	await pressButton("Take photo");
}

function waitForShelf(expectedItems) {
	return waitFor(async () => {
		const items = await shelfOf(ana);
		expect(
			items.map(({ game, status }) => `${game.name}: ${status}`).sort(),
		).toEqual(expectedItems);
	});
}

describe("barcode scan", () => {
	test("adds consecutive boxes without leaving the scanner", async () => {
		await linkBarcode(ana, server.game("Azul"), EAN_13);
		await linkBarcode(ana, server.game("Wingspan"), UPC_A);
		await renderApp("/scan?list=wishlist", { as: ana });
		await emitBarcode(EAN_13);
		await pressButton("Add to wishlist");
		await screen.findByText("Ready for the next box");
		await emitBarcode(UPC_A);
		await pressButton("Add to wishlist");
		await waitForShelf(["Azul: wishlist", "Wingspan: wishlist"]);
	});

	test("triggers one haptic for a code that stays in view", async () => {
		await renderApp("/scan", { as: ana });
		const camera = await screen.findByTestId("camera");
		fireEvent(camera, "barcodeScanned", { data: EAN_13 });
		fireEvent(camera, "barcodeScanned", { data: EAN_13 });
		await screen.findByText("Nobody has scanned this one yet");
		expect(notificationAsync).toHaveBeenCalledTimes(1);
	});

	test("ignores a misread code with a wrong check digit", async () => {
		await renderApp("/scan", { as: ana });
		await emitBarcode("2000000000009");
		expect(screen.queryByText(/^Barcode \d/)).toBeNull();
	});

	test("links to system settings when the camera is denied", async () => {
		mockCameraPermission({ granted: false });
		const openSettings = jest
			.spyOn(Linking, "openSettings")
			.mockResolvedValue();
		await renderApp("/scan", { as: ana });
		await pressButton("Open settings");
		expect(openSettings).toHaveBeenCalled();
	});
});

describe("box scan", () => {
	test("shows a non-member the paywall without requesting the camera", async () => {
		await renderApp("/box-scan", { as: ana });
		await screen.findByText("Box scanning is for members");
		expect(useCameraPermissions).not.toHaveBeenCalled();
	});

	test("adds the candidate that a member confirms", async () => {
		await makeMember(ana);
		server.answer(scanRoutes.scanBox, () => ({
			candidates: [server.game("CATAN"), server.game("Carcassonne")],
			title: "ca",
		}));
		await renderApp("/box-scan", { as: ana });
		await takeBoxPhoto();
		await pressButton(/Carcassonne/);
		await waitForShelf(["Carcassonne: owned"]);
	});

	test("offers its photo as the cover", async () => {
		await makeMember(ana);
		server.answer(scanRoutes.scanBox, () => ({
			candidates: [server.game("CATAN")],
			title: "catan",
		}));
		await renderApp("/box-scan", { as: ana });
		await takeBoxPhoto();
		fireEvent.press(
			await screen.findByRole("checkbox", {
				name: "Use this photo as the cover",
			}),
		);
		await pressButton(/CATAN/);
		await pressButton("Use as cover");
		await waitFor(async () =>
			expect((await ana.call(collectionRoutes.listCovers, {})).covers).toEqual([
				{ gameId: server.game("CATAN").id, photoId: expect.any(String) },
			]),
		);
	});

	test("shows an error when the upload fails offline", async () => {
		await makeMember(ana);
		await renderApp("/box-scan", { as: ana });
		await screen.findByTestId("camera");
		goOffline();
		await takeBoxPhoto();
		expect(await screen.findByText("You're offline")).toBeOnTheScreen();
	});
});
