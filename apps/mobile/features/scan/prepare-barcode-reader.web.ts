import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import readerFile from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: () => Asset.fromModule(readerFile).uri };

/** Where a browser has no reader of its own, expo-camera falls back on one whose WebAssembly would come from a CDN. */
export function prepareBarcodeReader(): void {
	prepareZXingModule({ overrides });
}
