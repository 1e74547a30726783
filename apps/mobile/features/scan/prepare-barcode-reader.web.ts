import { Asset } from "expo-asset";
import readerFile from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: () => Asset.fromModule(readerFile).uri };

/**
 * Loads expo-camera's fallback reader from the bundled WebAssembly file instead of a CDN.
 * It must resolve before a scanning CameraView mounts.
 */
export async function prepareBarcodeReader(): Promise<void> {
	const { prepareZXingModule, purgeZXingModule } =
		await import("barcode-detector");
	try {
		await prepareZXingModule({ overrides, fireImmediately: true });
	} catch (error) {
		// The library caches the rejected promise, which would fail every retry.
		purgeZXingModule();
		throw error;
	}
}
