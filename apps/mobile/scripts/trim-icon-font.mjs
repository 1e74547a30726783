import { readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { create } from "fontkit";
import subsetFont from "subset-font";
import { filesUnder } from "./files-under.mjs";

const SOURCE_FOLDERS = [
	"../app",
	"../features",
	"../lib",
	"../../../packages/ui/src",
];

/** @returns {Set<string>} */
function quotedWords() {
	return new Set(
		SOURCE_FOLDERS.flatMap((folder) =>
			filesUnder(fileURLToPath(new URL(folder, import.meta.url)), /\.tsx?$/),
		).flatMap(
			(file) =>
				readFileSync(file, "utf8").match(/(?<=")[a-z0-9-]+(?=")/g) ?? [],
		),
	);
}

/**
 * The icon font has over 7,000 glyphs in 1.3 MB. Keeps those whose names the source quotes.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function trimIconFont(folder) {
	const words = quotedWords();
	for (const file of filesUnder(folder, /MaterialCommunityIcons.*\.ttf$/)) {
		const bytes = readFileSync(file);
		const font = create(bytes);
		const used = font.characterSet.filter((code) =>
			words.has(font.glyphForCodePoint(code).name),
		);
		writeFileSync(file, await subsetFont(bytes, String.fromCodePoint(...used)));
	}
}
