import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { filesUnder } from "./files-under.mjs";

/**
 * Writes a .br and a .gz beside each file, so that the server compresses nothing as it serves.
 * @param {string} folder
 * @param {number} brotliQuality
 * @returns {Promise<void>}
 */
export async function precompress(folder, brotliQuality) {
	const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality };
	await Promise.all(
		filesUnder(folder, /\.(js|css|ttf|wasm)$/).map(async (file) => {
			const bytes = await readFile(file);
			await writeFile(
				`${file}.br`,
				await promisify(brotliCompress)(bytes, { params }),
			);
			await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
		}),
	);
}
