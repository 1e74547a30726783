import { existsSync } from "node:fs";
import path from "node:path";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const MAC_APPS = ["Chromium", "Google Chrome"];

export function findChromium(commands = COMMANDS): string {
	const directories = (process.env.PATH ?? "").split(path.delimiter);
	const found =
		process.env.CHROMIUM_PATH ??
		[
			...commands.flatMap((command) =>
				directories.map((directory) => path.join(directory, command)),
			),
			...MAC_APPS.map(
				(app) => `/Applications/${app}.app/Contents/MacOS/${app}`,
			),
		].find((file) => existsSync(file));
	if (!found)
		throw new Error(
			"Chromium is not on PATH. Install it, or set CHROMIUM_PATH.",
		);
	return found;
}

/** Prefers the headless shell, as Playwright does: it opens a new context with less CPU time than the full browser. */
export function findHeadlessChromium(): string {
	return findChromium(["chromium-headless-shell", ...COMMANDS]);
}
