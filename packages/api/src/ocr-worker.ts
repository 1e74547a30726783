import { createRequire } from "node:module";
import { dirname } from "node:path";
import { createWorker, OEM, type PSM, type Worker } from "tesseract.js";

// The data that tesseract.js would download for LSTM_ONLY. The package's default adds the legacy engine, and 100 MB of memory.
const LANGUAGE_DIRECTORY = dirname(
	createRequire(import.meta.url).resolve(
		"@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
	),
);

export async function startOcrWorker(segmentationMode: PSM): Promise<Worker> {
	const worker = await createWorker("eng", OEM.LSTM_ONLY, {
		langPath: LANGUAGE_DIRECTORY,
		cacheMethod: "none",
	});
	await worker.setParameters({
		tessedit_pageseg_mode: segmentationMode,
		user_defined_dpi: "300",
		debug_file: "/dev/null",
	});
	return worker;
}
