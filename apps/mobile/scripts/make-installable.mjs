import { cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const HEAD = `<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
<meta name="theme-color" content="#faf8fb" media="(prefers-color-scheme: light)" />
<meta name="theme-color" content="#131013" media="(prefers-color-scheme: dark)" />
<link rel="manifest" href="/manifest.json" />
<link rel="apple-touch-icon" href="/icon-192.png" />
<script src="/register-service-worker.js" async></script>`;

/**
 * Adds the manifest, its icons and the service worker's registration. Expo's own public folder
 * belongs to one workspace, and every entry's build needs these.
 * @param {string} folder
 * @returns {void}
 */
export function makeInstallable(folder) {
	cpSync(new URL("../web", import.meta.url), folder, { recursive: true });
	const page = path.join(folder, "index.html");
	writeFileSync(
		page,
		readFileSync(page, "utf8").replace(/<meta name="viewport"[^>]*>/, HEAD),
	);
}
