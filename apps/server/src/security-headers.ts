import { createHash } from "node:crypto";
import type { RequestHandler } from "express";
import helmet from "helmet";

function inlineScriptHashes(page: string): string[] {
	return [...page.matchAll(/<script[^>]*>(.*?)<\/script>/gs)].flatMap(
		([, script]) =>
			script
				? `'sha256-${createHash("sha256").update(script).digest("base64")}'`
				: [],
	);
}

/** `page` is the web app's HTML, whose own inline scripts are the only ones allowed. */
export function securityHeaders(
	publicUrl: string,
	page: string,
): RequestHandler {
	const isSecure = publicUrl.startsWith("https:");
	return helmet({
		// Over plain HTTP, browsers ignore these three, and complain of two.
		strictTransportSecurity: isSecure,
		crossOriginOpenerPolicy: isSecure,
		originAgentCluster: isSecure,
		xFrameOptions: { action: "deny" },
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				defaultSrc: ["'self'"],
				scriptSrc: [
					"'self'",
					"'wasm-unsafe-eval'",
					...inlineScriptHashes(page),
				],
				// React Native for Web writes its styles at run time.
				styleSrc: ["'self'", "'unsafe-inline'"],
				imgSrc: ["'self'", "data:", "blob:", "https:"],
				fontSrc: ["'self'", "data:"],
				// The service worker fetches covers, to cache them.
				connectSrc: [
					"'self'",
					"data:",
					"blob:",
					"https://cf.geekdo-images.com",
				],
				workerSrc: ["'self'", "blob:"],
				objectSrc: ["'none'"],
				baseUri: ["'none'"],
				formAction: ["'self'"],
				frameAncestors: ["'none'"],
			},
		},
	});
}
