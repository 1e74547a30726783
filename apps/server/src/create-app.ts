import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { constants } from "node:zlib";
import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import type { Api } from "@lidlift/api/create-api";
import { serveLegalPages } from "@lidlift/api/features/account/operator/serve-legal-pages";
import { servePublicPages } from "@lidlift/api/features/shared-pages/serve-public-pages";
import { logRequests } from "./log-requests";
import { securityHeaders } from "./security-headers";
import { serveAppLinks } from "./serve-app-links";
import { serveWebApp } from "./serve-web-app";

// The app keeps its own copy, and wipes it at sign-out. No cache should keep another.
const forbidCaching: RequestHandler = (_request, response, next) => {
	response.set("Cache-Control", "private, no-store");
	next();
};

/** Each chunk of compressed output costs a thread pool task and a socket write. */
const COMPRESSED_CHUNK_BYTES = 64 * 1024;

// Every answer is compressed anew, so speed counts for more than the last few percent.
const compressQuickly = compression({
	level: constants.Z_BEST_SPEED,
	chunkSize: COMPRESSED_CHUNK_BYTES,
	brotli: {
		chunkSize: COMPRESSED_CHUNK_BYTES,
		params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
	},
});

function readPage(webRoot: string | undefined): string {
	const path = webRoot && join(webRoot, "index.html");
	return path && existsSync(path) ? readFileSync(path, "utf8") : "";
}

export function createApp(api: Api, webRoot: string | undefined): Express {
	const { settings, log } = api.context;
	const page = readPage(webRoot);
	const app = express()
		.set("trust proxy", settings.TRUST_PROXY)
		.use(securityHeaders(settings.PUBLIC_URL, page))
		.use("/api", logRequests(log), forbidCaching, compressQuickly, api.router)
		.use(serveAppLinks(settings), serveLegalPages(api.context));

	if (webRoot && page)
		app.use(servePublicPages(api.context, page), serveWebApp(webRoot, page));
	else if (webRoot)
		log.warn("Serving the API alone: `npm run build` makes the web app");
	return app;
}
