import { Refusal } from "@lidlift/core/refusal";
import { BGG_NOT_CONNECTED } from "@lidlift/core/shapes/import-job";

export function notConnected(): Refusal {
	return new Refusal(
		409,
		BGG_NOT_CONNECTED,
		"This server isn't connected to BoardGameGeek. Download your collection there as a CSV file, and import that instead.",
	);
}

export function collectionNotFound(): Refusal {
	return new Refusal(
		404,
		"collection_not_found",
		"Collection not found or private",
	);
}

export function unreachable(): Refusal {
	return new Refusal(
		424,
		"bgg_unreachable",
		"BoardGameGeek can't be reached right now. Try again in a few minutes.",
	);
}
