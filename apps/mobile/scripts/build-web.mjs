import { parseArgs } from "node:util";
import { generateSW } from "workbox-build";
import { expoExport } from "./expo-export.mjs";
import { makeInstallable } from "./make-installable.mjs";
import { precompress } from "./precompress.mjs";
import { trimIconFont } from "./trim-icon-font.mjs";

const { values } = parseArgs({
	options: { "brotli-quality": { type: "string", default: "11" } },
});

expoExport("--platform web --output-dir dist");
makeInstallable("dist");
await trimIconFont("dist");
await generateSW({
	globDirectory: "dist",
	globPatterns: [
		"**/*.{html,js,css,ttf,ico,wasm}",
		"manifest.json",
		"icon-*.png",
	],
	globIgnores: [],
	maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
	swDest: "dist/service-worker.js",
	navigateFallback: "/index.html",
	navigateFallbackDenylist: [/^\/(api|legal|\.well-known)\//],
	dontCacheBustURLsMatching: /^_expo\/static\//,
	runtimeCaching: [
		{
			urlPattern: /\/api\/cover-photos\//,
			handler: "CacheFirst",
			options: {
				cacheName: "cover-photos",
				matchOptions: { ignoreVary: true },
				expiration: { maxEntries: 2000, purgeOnQuotaError: true },
			},
		},
		{
			urlPattern: /^https:\/\/cf\.geekdo-images\.com\//,
			// A cross-origin response hides its status. Revalidating replaces a cached error.
			handler: "StaleWhileRevalidate",
			options: {
				cacheName: "covers",
				expiration: { maxEntries: 2000, purgeOnQuotaError: true },
			},
		},
	],
	inlineWorkboxRuntime: true,
	clientsClaim: true,
	skipWaiting: true,
	sourcemap: false,
	mode: "production",
});
await precompress("dist", Number(values["brotli-quality"]));
