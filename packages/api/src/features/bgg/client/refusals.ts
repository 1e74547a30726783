import { ApiError } from "@lidlift/core/http/api-error";
import { BGG_NOT_CONNECTED } from "@lidlift/core/imports/job-schemas";

export function notConnected(): ApiError {
	return new ApiError(
		409,
		BGG_NOT_CONNECTED,
		"This server isn't connected to BoardGameGeek. Download your collection there as a CSV file, and import that instead.",
	);
}

export function collectionNotFound(): ApiError {
	return new ApiError(
		404,
		"collection_not_found",
		"Collection not found or private",
	);
}

export function unreachable(): ApiError {
	return new ApiError(
		424,
		"bgg_unreachable",
		"BoardGameGeek can't be reached right now. Try again in a few minutes.",
	);
}
