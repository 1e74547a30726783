import { createLastCopyError, notYourPlay } from "@lidlift/core/edits/errors";
import { notFound } from "@lidlift/core/http/api-error";
import { newestFirst } from "@lidlift/core/plays/play-order";
import { buildPlay, changePlay } from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import { findPlay } from "./find-play";
import { resolveGuests } from "./guest-edits";
import { requireGame, type LocalLibrary, type Reducers } from "./local-library";

function requireOwnPlay(library: LocalLibrary, playId: string): Play {
	const play = findPlay(library.plays, playId);
	if (!play) throw notFound("Play");
	if (play.createdBy !== library.account.profile.id) throw notYourPlay();
	return play;
}

function withoutPlay(library: LocalLibrary, playId: string): LocalLibrary {
	return { ...library, plays: library.plays.filter(({ id }) => id !== playId) };
}

/** `library` must not have a play with the id of `play`. */
function insertPlay(library: LocalLibrary, play: Play): LocalLibrary {
	for (const gameId of [play.gameId, ...play.expansionIds])
		requireGame(library, gameId);
	const plays = library.plays.slice();
	const older = plays.findIndex((other) => newestFirst(play, other) < 0);
	plays.splice(older < 0 ? plays.length : older, 0, play);
	return { ...library, plays };
}

function withPlay(library: LocalLibrary, play: Play): LocalLibrary {
	return insertPlay(withoutPlay(library, play.id), play);
}

/** After a lost reply the snapshot may hold the play already, and in a later state. */
function withNewPlay(library: LocalLibrary, play: Play): LocalLibrary {
	return findPlay(library.plays, play.id) ? library : insertPlay(library, play);
}

function withPhoto(
	library: LocalLibrary,
	playId: string,
	photoUrl: string | null,
): LocalLibrary {
	return withPlay(library, { ...requireOwnPlay(library, playId), photoUrl });
}

export const playEdits: Reducers<
	| "createPlay"
	| "updatePlay"
	| "deletePlay"
	| "restorePlay"
	| "leavePlay"
	| "removeDuplicatePlay"
	| "setPlayPhoto"
	| "removePlayPhoto"
> = {
	// The play and its seats were given their ids when the edit was queued.
	createPlay(library, edit) {
		const [updated, input] = resolveGuests(library, edit.input.body);
		const play = buildPlay(input, edit, () => edit.id);
		return findPlay(library.plays, play.id)
			? library
			: insertPlay(updated, play);
	},

	updatePlay(library, { input: { params, body } }) {
		const [updated, change] = resolveGuests(library, body);
		return withPlay(
			updated,
			changePlay(requireOwnPlay(library, params.id), change),
		);
	},

	deletePlay: (library, { input: { params } }) =>
		withoutPlay(library, requireOwnPlay(library, params.id).id),

	restorePlay: (library, { known: { play } }) =>
		play ? withNewPlay(library, play) : library,

	leavePlay: (library, { input: { params } }) =>
		withoutPlay(library, params.id),

	removeDuplicatePlay(library, { input: { params, body } }) {
		const updated = withoutPlay(library, params.id);
		if (!findPlay(updated.plays, body.keptPlayId)) throw createLastCopyError();
		return updated;
	},

	setPlayPhoto: (library, { input: { params, photo } }) =>
		withPhoto(library, params.id, photo),

	removePlayPhoto: (library, { input: { params } }) =>
		withPhoto(library, params.id, null),
};
