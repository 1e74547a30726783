import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and never the address asked for, whose query can hold a provider's code or a search. */
export function logRequests(log: Logger): RequestHandler {
	return (request, response, next) => {
		const start = performance.now();
		response.once("finish", () =>
			log.info(
				{
					method: request.method,
					route: request.route?.path,
					status: response.statusCode,
					ms: Math.round(performance.now() - start),
				},
				"request",
			),
		);
		next();
	};
}
