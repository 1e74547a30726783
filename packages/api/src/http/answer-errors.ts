import { Refusal } from "@lidlift/core/refusal";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

export function answerErrors(log: Logger): ErrorRequestHandler {
	return (error: unknown, _request, response, _next) => {
		if (response.headersSent) {
			// Cutting the connection keeps half a file from passing for a whole one.
			log.warn({ err: error }, "response cut short");
			response.destroy();
		} else if (error instanceof Refusal) {
			response
				.status(error.status)
				.json({ code: error.code, message: error.message });
		} else if (error instanceof URIError) {
			response
				.status(400)
				.json({ code: "invalid", message: "That address is not valid" });
		} else {
			log.error({ err: error }, "request failed");
			response.status(500).json({
				code: "unavailable",
				message: "Something went wrong on our side. Try again.",
			});
		}
	};
}
