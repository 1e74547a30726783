import { createRequire } from "node:module";
import { createWorker, OEM, type PSM, type Worker } from "tesseract.js";

// The package has no types.
const english: { code: string; langPath: string; gzip: boolean } =
	createRequire(import.meta.url)("@tesseract.js-data/eng");

export async function startOcrWorker(segmentationMode: PSM): Promise<Worker> {
	const { code, langPath, gzip } = english;
	const worker = await createWorker(code, OEM.LSTM_ONLY, {
		langPath,
		gzip,
		cacheMethod: "none",
	});
	await worker.setParameters({
		tessedit_pageseg_mode: segmentationMode,
		user_defined_dpi: "300",
		debug_file: "/dev/null",
	});
	return worker;
}
