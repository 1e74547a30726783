import { describeDay } from "@lidlift/core/days";
import { formatDecimal } from "@lidlift/core/formats";
import { plural } from "@lidlift/core/words";
import type { EditOf, QueuedEdit } from "./queued-edit";
import { gameIdsOf, parseRecordEdit, type RecordEdit } from "./subjects";

const RECORD_VERBS = { create: "Add", update: "Change", delete: "Delete" };

const quoted = (words: readonly string[]): string =>
	words.map((word) => `“${word}”`).join(", ");

/** The game that an edit is mainly about. */
export function gameOf(
	edit: QueuedEdit,
): { name: string; coverUrl?: string | null } | undefined {
	if (edit.name === "createGame") return edit.input.body;
	const gameId = edit.known.play?.gameId ?? gameIdsOf(edit)[0];
	return edit.known.games?.find(({ id }) => id === gameId);
}

function describeShelfChange(
	{ body }: EditOf<"updateShelf">["input"],
	game: string,
): string {
	const games =
		body.gameIds.length > 1 ? plural(body.gameIds.length, "game") : game;
	if (body.removed) return `Remove ${games} from the shelf`;
	if (body.removed === false) return `Put ${games} back on the shelf`;
	if (body.status)
		return `Move ${games} to the ${body.status === "owned" ? "shelf" : "wishlist"}`;
	if (body.removeTags?.length) return `Change the tags of ${games}`;
	return `Tag ${games} ${quoted(body.addTags ?? [])}`;
}

function describeOpinion(
	{ body }: EditOf<"updatePersonal">["input"],
	game: string,
): string {
	if (body.privateNote !== undefined) return `Save your note on ${game}`;
	const { rating, exactRating = rating } = body;
	if (exactRating) return `Rate ${game} ${formatDecimal(exactRating)} of 10`;
	if (exactRating === null) return `Clear your rating of ${game}`;
	return body.favorite
		? `Make ${game} a favorite`
		: `Take ${game} off your favorites`;
}

/** An edit in plain words: "Add Azul to the wishlist". */
export function describeEdit(edit: QueuedEdit): string {
	const { name, input, known } = edit;
	const game = gameOf(edit)?.name ?? "a game";
	const playedOn =
		name === "createPlay" ? input.body.playedOn : known.play?.playedOn;
	const play = `a play of ${game}${playedOn ? ` (${describeDay(playedOn)})` : ""}`;
	switch (name) {
		case "addToShelf":
			return `Add ${game} to the ${input.body.status === "owned" ? "shelf" : "wishlist"}`;
		case "updateShelf":
			return describeShelfChange(input, game);
		case "renameTag":
			return input.body.to === null
				? `Delete the tag ${quoted([input.body.from])}`
				: `Rename the tag ${quoted([input.body.from])} to ${quoted([input.body.to])}`;
		case "createGame":
			return `Enter the game ${game}`;
		case "updateGame":
			return `Change the details of ${game}`;
		case "linkGame":
			return `Link ${game} to the catalog`;
		case "updatePersonal":
			return describeOpinion(input, game);
		case "createPlay":
			return `Log ${play}`;
		case "updatePlay":
			return `Change ${play}`;
		case "deletePlay":
			return `Delete ${play}`;
		case "restorePlay":
			return `Bring back ${play}`;
		case "leavePlay":
			return `Remove yourself from ${play}`;
		case "removeDuplicatePlay":
			return `Remove the second copy of ${play}`;
		case "renameGuest":
			return `Rename the guest ${input.body.from} to ${input.body.to}`;
		case "claimGuest":
			return "Make a guest's plays your own";
		case "offerPlays":
			return `Offer ${input.body.guestName}'s plays to a friend`;
		case "setCoverPhoto":
			return `Add a cover photo to ${game}`;
		case "setPlayPhoto":
			return `Add a score photo to ${play}`;
		case "removePlayPhoto":
			return `Remove the score photo from ${play}`;
		default: {
			const { collection, action, fields } = parseRecordEdit(
				edit,
			) as RecordEdit;
			return `${RECORD_VERBS[action]} ${collection.describeRecord({ ...fields, ...known.record }, game)}`;
		}
	}
}
