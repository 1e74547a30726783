import { readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { create } from "fontkit";
import subsetFont from "subset-font";
import { filesUnder } from "./files-under.mjs";

const SOURCE_DIRECTORIES = [
	"../app",
	"../features",
	"../lib",
	"../../../packages/ui/src",
];

/** @returns {Set<string>} */
function findStringLiterals() {
	return new Set(
		SOURCE_DIRECTORIES.flatMap((directory) =>
			filesUnder(fileURLToPath(new URL(directory, import.meta.url)), /\.tsx?$/),
		).flatMap(
			(file) =>
				readFileSync(file, "utf8").match(/(?<=")[a-z0-9-]+(?=")/g) ?? [],
		),
	);
}

/**
 * @param {import("fontkit").Font} font
 * @returns {Map<string, number[]>}
 */
function groupCodePointsByGlyphName(font) {
	const groups = new Map();
	for (const codePoint of font.characterSet) {
		const { name } = font.glyphForCodePoint(codePoint);
		groups.set(name, [...(groups.get(name) ?? []), codePoint]);
	}
	return groups;
}

/**
 * The icon font has over 7,000 glyphs in 1.3 MB. Keeps those whose names are string literals in the
 * source, and those that several icons share, since the font records only one of their names.
 * @param {string} outputDirectory
 * @returns {Promise<void>}
 */
export async function trimIconFont(outputDirectory) {
	const literals = findStringLiterals();
	for (const file of filesUnder(
		outputDirectory,
		/MaterialCommunityIcons.*\.ttf$/,
	)) {
		const bytes = readFileSync(file);
		const keptCodePoints = [...groupCodePointsByGlyphName(create(bytes))]
			.filter(
				([name, codePoints]) => literals.has(name) || codePoints.length > 1,
			)
			.flatMap(([, codePoints]) => codePoints);
		writeFileSync(
			file,
			await subsetFont(bytes, String.fromCodePoint(...keptCodePoints)),
		);
	}
}
