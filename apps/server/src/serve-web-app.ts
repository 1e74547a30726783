import { Router, type ErrorRequestHandler } from "express";
import serveCompressed from "express-static-gzip";

// Not /assets, where the build trims the fonts after Metro has named them.
const HASHED_NAME = /[/\\]_expo[/\\]static[/\\]/;
const FILE_PATH = /^\/(_expo|assets)\/|\.\w+$/;

// Express's own handler would show the stack.
const answerPlainly: ErrorRequestHandler = (
	error,
	_request,
	response,
	_next,
) => {
	if (response.headersSent) response.destroy();
	else response.sendStatus((error as { status?: number }).status ?? 500);
};

/** Serves the web build's files, and its one `page` at every other address. */
export function serveWebApp(webRoot: string, page: string): Router {
	return Router()
		.use(
			serveCompressed(webRoot, {
				enableBrotli: true,
				orderPreference: ["br"],
				index: false,
				serveStatic: {
					redirect: false,
					cacheControl: false,
					setHeaders: (response, path) =>
						response.setHeader(
							"Cache-Control",
							HASHED_NAME.test(path)
								? "public, max-age=31536000, immutable"
								: "no-cache",
						),
				},
			}),
		)
		.get("/{*screen}", (request, response) => {
			// A script of an older version must fail as missing, not run as HTML.
			if (FILE_PATH.test(request.path)) response.sendStatus(404);
			else response.set("Cache-Control", "no-cache").type("html").send(page);
		})
		.use(answerPlainly);
}
