import { limits } from "../limits";
import { Refusal } from "../refusal";
import { formatCount } from "../words";

export function alreadyOnShelf(): Refusal {
	return new Refusal(409, "already_on_shelf", "Already on your shelf");
}

export function shelfChanged(): Refusal {
	return new Refusal(
		409,
		"shelf_changed",
		"This was meant for a shelf that you no longer use",
	);
}

export function tooManyTags(): Refusal {
	return new Refusal(
		400,
		"too_many_tags",
		`A game can have at most ${limits.tagsPerGame} tags`,
	);
}

export function notesTooLong(): Refusal {
	return new Refusal(
		409,
		"notes_too_long",
		`Together your notes on the two games pass ${formatCount(limits.privateNoteLength)} characters. Shorten one first.`,
	);
}

export function idTaken(): Refusal {
	return new Refusal(409, "id_taken", "That id is already in use");
}

export function notYourGame(): Refusal {
	return new Refusal(
		403,
		"not_your_game",
		"You can only change games that were entered by hand, and that are on your shelf or in your own records",
	);
}

export function notYourPlay(): Refusal {
	return new Refusal(
		403,
		"not_your_play",
		"Only the person who logged this play can change it",
	);
}

export function cannotTag(): Refusal {
	return new Refusal(403, "not_friends", "You can only tag your friends");
}

export function leftThePlay(): Refusal {
	return new Refusal(
		409,
		"left_play",
		"Someone who removed themselves from a play can't be tagged in it again",
	);
}

export function seatedTwice(name: string): Refusal {
	return new Refusal(400, "seated_twice", `${name} is in this play twice`);
}

export function guestsShareAPlay(from: string, to: string): Refusal {
	return new Refusal(
		409,
		"guests_share_play",
		`${from} and ${to} sat in the same play, so they can't be merged`,
	);
}

export function notACatalogGame(): Refusal {
	return new Refusal(400, "not_in_catalog", "Choose a game from the catalog");
}

export function cannotLeaveOwnPlay(): Refusal {
	return new Refusal(
		400,
		"own_play",
		"You logged this play, so edit it to give up your seat",
	);
}

export function createLastCopyRefusal(): Refusal {
	return new Refusal(
		409,
		"last_copy",
		"The copy that you chose to keep is gone, so this one stays",
	);
}
