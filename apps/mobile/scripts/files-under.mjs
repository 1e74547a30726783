import { readdirSync } from "node:fs";
import path from "node:path";

/**
 * @param {string} folder
 * @param {RegExp} pattern
 * @returns {string[]}
 */
export function filesUnder(folder, pattern) {
	return readdirSync(folder, { recursive: true })
		.filter((file) => pattern.test(file))
		.map((file) => path.join(folder, file));
}
