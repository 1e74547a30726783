import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import { isConflict } from "../features/edits/retry-conflicts";
import { isDatabaseOutage } from "./is-database-outage";

function toApiError(error: unknown, log: Logger): ApiError {
	if (error instanceof ApiError) return error;
	if (error instanceof URIError) return invalid("That address is not valid");
	if (isConflict(error) || isDatabaseOutage(error)) {
		log.warn({ err: error }, "request interrupted");
		return new ApiError(
			503,
			"unavailable",
			"Lidlift can't answer right now. Try again in a moment.",
		);
	}
	log.error({ err: error }, "request failed");
	return new ApiError(
		500,
		"unavailable",
		"Something went wrong on our side. Try again.",
	);
}

export function answerErrors(log: Logger): ErrorRequestHandler {
	return (error: unknown, _request, response, _next) => {
		if (response.headersSent) {
			// Cutting the connection keeps half a file from passing for a whole one.
			log.warn({ err: error }, "response cut short");
			response.destroy();
			return;
		}
		const { status, code, message } = toApiError(error, log);
		// The route may already have named the file that it meant to send.
		response.removeHeader("Content-Disposition");
		response.status(status).type("json").json({ code, message });
	};
}
