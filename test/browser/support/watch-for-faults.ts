import type { BrowserContext } from "@playwright/test";

// Chromium itself logs each refusal and each request made offline. The screens are meant to meet both.
const EXPECTED_FAILURE =
	/^Failed to load resource: (net::|.* status of 4\d\d)|when fetching the script/;

/** Adds to `faults` each console error, uncaught error, missing file and request to another host. */
export async function watchForFaults(
	context: BrowserContext,
	faults: string[],
) {
	context.on("weberror", (event) =>
		faults.push(`Uncaught: ${event.error().stack ?? event.error()}`),
	);
	context.on("console", (message) => {
		if (message.type() === "error" && !EXPECTED_FAILURE.test(message.text())) {
			faults.push(`Console: ${message.text()} (${message.location().url})`);
		}
	});
	context.on("response", (response) => {
		if (response.status() === 404 && /\/(_expo|assets)\//.test(response.url()))
			faults.push(`Missing: ${response.url()}`);
	});
	await context.route(
		/^https?:\/\/(?!(127\.0\.0\.1|localhost)[:/])/,
		(route) => {
			// The service worker requests covers with fetch.
			const isCover =
				route.request().resourceType() === "image" ||
				new URL(route.request().url()).host === "cf.geekdo-images.com";
			if (!isCover) faults.push(`Another host: ${route.request().url()}`);
			return route.abort();
		},
	);
}
