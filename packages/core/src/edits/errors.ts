import { ApiError } from "../http/api-error";
import { limits } from "../limits";

export function alreadyOnShelf(): ApiError {
	return new ApiError(409, "already_on_shelf", "Already on your shelf");
}

export function shelfChanged(): ApiError {
	return new ApiError(
		409,
		"shelf_changed",
		"This was meant for a shelf that you no longer use",
	);
}

export function tooManyTags(): ApiError {
	return new ApiError(
		400,
		"too_many_tags",
		`A game can have at most ${limits.tagsPerGame} tags`,
	);
}

export function idTaken(): ApiError {
	return new ApiError(409, "id_taken", "That id is already in use");
}

export function notYourGame(): ApiError {
	return new ApiError(
		403,
		"not_your_game",
		"You can only change games that were entered by hand, and that are on your shelf or in your own records",
	);
}

export function notYourPlay(): ApiError {
	return new ApiError(
		403,
		"not_your_play",
		"Only the person who logged this play can change it",
	);
}

export function cannotTag(): ApiError {
	return new ApiError(403, "not_friends", "You can only tag your friends");
}

export function leftThePlay(): ApiError {
	return new ApiError(
		409,
		"left_play",
		"Someone who removed themselves from a play can't be tagged in it again",
	);
}

export function duplicatePlayer(name: string): ApiError {
	return new ApiError(400, "seated_twice", `${name} is in this play twice`);
}

export function guestsShareAPlay(from: string, to: string): ApiError {
	return new ApiError(
		409,
		"guests_share_play",
		`${from} and ${to} sat in the same play, so they can't be merged`,
	);
}

export function notACatalogGame(): ApiError {
	return new ApiError(400, "not_in_catalog", "Choose a game from the catalog");
}

export function cannotLeaveOwnPlay(): ApiError {
	return new ApiError(
		400,
		"own_play",
		"You logged this play, so edit it to give up your seat",
	);
}

export function createLastCopyError(): ApiError {
	return new ApiError(
		409,
		"last_copy",
		"The copy that you chose to keep is gone, so this one stays",
	);
}
