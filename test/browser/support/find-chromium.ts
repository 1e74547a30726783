import { existsSync } from "node:fs";
import path from "node:path";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const MAC_APPS = ["Chromium", "Google Chrome"];

export function findChromium(): string {
	const folders = (process.env.PATH ?? "").split(path.delimiter);
	const found =
		process.env.CHROMIUM_PATH ??
		[
			...COMMANDS.flatMap((command) =>
				folders.map((folder) => path.join(folder, command)),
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
