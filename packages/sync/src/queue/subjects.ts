import type { QueuedEdit } from "./queued-edit";

/** The play that an edit makes or changes. */
export function playIdOf({ name, input }: QueuedEdit): string | undefined {
	switch (name) {
		case "createPlay":
			return input.body.id;
		case "updatePlay":
		case "deletePlay":
		case "restorePlay":
		case "leavePlay":
		case "removeDuplicatePlay":
		case "setPlayPhoto":
		case "removePlayPhoto":
			return input.params.id;
		default:
			return undefined;
	}
}

/** The games that must exist for an edit to apply, the main one first. */
export function gameIdsOf({ name, input }: QueuedEdit): string[] {
	switch (name) {
		case "addToShelf":
			return [input.body.gameId];
		case "updateShelf":
			return input.body.gameIds;
		case "updateGame":
		case "updatePersonal":
			return [input.params.id];
		case "linkGame":
			return [input.params.id, input.body.gameId];
		case "createPlay":
		case "updatePlay":
			return [input.body.gameId ?? [], input.body.expansionIds ?? []].flat();
		default:
			return [];
	}
}

/** The seats that an edit fills or changes. */
export function seatsOf({ name, input }: QueuedEdit): {
	id?: string;
	profileId?: string | null;
	guestName?: string | null;
}[] {
	const hasSeats = name === "createPlay" || name === "updatePlay";
	return hasSeats ? (input.body.participants ?? []) : [];
}
