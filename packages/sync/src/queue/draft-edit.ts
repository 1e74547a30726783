import { cannotTag } from "@lidlift/core/edits/errors";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import { ApiError } from "@lidlift/core/http/api-error";
import { checkInput } from "@lidlift/core/http/check-input";
import { newlyTagged } from "@lidlift/core/plays/play-records";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { refuseDuplicate } from "@lidlift/core/shelf/shelf-records";
import { applyEdit } from "../reducer/apply-edit";
import { findPlay } from "../reducer/find-play";
import type { LocalLibrary } from "../reducer/local-library";
import { editRoutes, type EditName } from "./edit-routes";
import { EDIT_FORMAT, type Known, type QueuedEdit } from "./queued-edit";
import { gameIdsOf, parseRecordEdit, playIdOf, seatsOf } from "./subjects";

interface Request {
	name: EditName;
	input: object;
	known: Known;
	stamp: number;
}

/** The device makes the ids of new things, so that later edits can name them before the server has heard. */
function assignIds(
	edit: QueuedEdit,
	library: LocalLibrary,
	newId: () => string,
): void {
	const { name, input } = edit;
	if (name === "createGame" || name === "createPlay") input.body.id ??= newId();
	const recordEdit = parseRecordEdit(edit);
	if (recordEdit?.action === "create") recordEdit.fields.id ??= newId();

	const guests = new GuestIndex(library.guests.values());
	for (const participant of seatsOf(edit)) {
		participant.id ??= newId();
		if (participant.guestName && !participant.isAnonymous)
			participant.guestId ??=
				guests.findByName(participant.guestName)?.id ?? newId();
	}
}

function findBaseNote(
	{ name, input }: QueuedEdit,
	library: LocalLibrary,
): string | undefined {
	if (name === "updatePersonal" && input.body.privateNote !== undefined)
		return library.personal.get(input.params.id)?.privateNote ?? "";
	if (name === "updatePlay" && input.body.notes !== undefined)
		return findPlay(library.plays, input.params.id)?.notes ?? "";
	return undefined;
}

/** A later snapshot may lack any of these, as when a housemate removes the game. */
function remember(edit: QueuedEdit, library: LocalLibrary): Known {
	const playId = playIdOf(edit);
	const shown = playId && findPlay(library.plays, playId);
	// A photo that waits is large, and only a restore, which is given its play, needs it.
	const play =
		edit.known.play ?? (shown ? { ...shown, photoUrl: null } : undefined);
	const given = new Map(edit.known.games?.map((game) => [game.id, game]));
	// A change to many games needs none of them, and is named by their number.
	const named = gameIdsOf(edit).slice(
		0,
		edit.name === "updateShelf" ? 1 : undefined,
	);
	const gameIds = new Set([
		...named,
		...(play ? [play.gameId, ...play.expansionIds] : []),
	]);
	const recordEdit = parseRecordEdit(edit);
	return {
		play,
		baseNote: edit.known.baseNote ?? findBaseNote(edit, library),
		record:
			recordEdit && library[recordEdit.collection.name].get(recordEdit.key),
		games: [...gameIds].flatMap(
			(id) => library.games.get(id) ?? given.get(id) ?? [],
		),
		people: [...seatsOf(edit), ...(play?.participants ?? [])].flatMap(
			({ profileId }) => library.people.get(profileId ?? "") ?? [],
		),
	};
}

/** Checks the rules that apply only when an edit is created, not each time it is overlaid on a snapshot. */
function validateNewEdit(edit: QueuedEdit, before: LocalLibrary): void {
	const after = applyEdit(before, edit);
	if (edit.name === "addToShelf")
		refuseDuplicate(before.shelf.get(edit.input.body.gameId), edit.input.body);
	// The server would treat it as a retry and ignore it, as when one draft is saved from two tabs.
	if (edit.name === "createPlay" && edit.known.play)
		throw new ApiError(
			409,
			"already_saved",
			"This play is already saved. Open it from History to change it.",
		);
	if (!seatsOf(edit).length) return;
	const playId = playIdOf(edit);
	const play = playId && findPlay(after.plays, playId);
	const tagged = play ? newlyTagged(play, edit.known.play) : [];
	if (tagged.some((id) => before.people.get(id)?.isFriend === false))
		throw cannotTag();
}

/** Makes a request into an edit for the queue, or throws the ApiError that the server would give. */
export function draftEdit(
	{ name, input, known, stamp }: Request,
	library: LocalLibrary,
	newId: () => string,
): QueuedEdit {
	const { profile } = library.account;
	const edit = {
		format: EDIT_FORMAT,
		id: newId(),
		profileId: profile.id,
		shelfId: getShelfId(profile),
		stamp,
		name,
		input: { ...input, ...checkInput(editRoutes[name], input) },
		known,
		outcome: { state: "waiting" },
	} as QueuedEdit;
	assignIds(edit, library, newId);
	edit.known = remember(edit, library);
	validateNewEdit(edit, library);
	// The edit is applied as it will be read back, so a restart changes nothing on screen.
	return JSON.parse(JSON.stringify(edit)) as QueuedEdit;
}
