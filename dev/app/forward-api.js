const http = require("node:http");
const { pipeline } = require("node:stream");

const SERVER_PATH = /^\/(api|legal)\//;

/**
 * Passes /api and /legal requests on to the server, and the rest to Metro.
 * @param {string | undefined} apiUrl
 * @param {import("connect").NextHandleFunction} metro
 * @returns {import("connect").NextHandleFunction}
 */
function forwardApi(apiUrl, metro) {
	return (request, response, next) => {
		if (!apiUrl || !SERVER_PATH.test(request.url))
			return metro(request, response, next);
		const { method, headers, url: path } = request;
		const forwarded = http.request(
			apiUrl,
			{ method, headers, path, agent: false },
			(answer) => {
				response.writeHead(answer.statusCode, answer.headers);
				pipeline(answer, response, () => undefined);
			},
		);
		forwarded.on(
			"error",
			() => response.headersSent || response.writeHead(502).end(),
		);
		response.on("close", () => forwarded.destroy());
		request.pipe(forwarded);
	};
}

module.exports = { forwardApi };
