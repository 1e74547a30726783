import { Asset } from "expo-asset";
import readerFile from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: () => Asset.fromModule(readerFile).uri };

/**
 * Points expo-camera's fallback reader at the bundled WebAssembly file instead of a CDN.
 * It must resolve before a scanning CameraView mounts.
 */
export async function prepareBarcodeReader(): Promise<void> {
	const { prepareZXingModule } = await import("barcode-detector");
	prepareZXingModule({ overrides });
}
