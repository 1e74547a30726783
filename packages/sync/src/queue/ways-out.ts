import type { Library } from "@lidlift/core/library";
import { foldName } from "@lidlift/core/names";
import { gameFacts } from "@lidlift/core/shapes/game";
import { shelfIdOf } from "@lidlift/core/shelf-id";
import type { RefusedEdit } from "./backlog";
import type { QueuedEdit } from "./queued-edit";
import { gameIdsOf, playIdOf, seatsOf } from "./subjects";

export interface WayOut {
	kind: "saveAsGuest" | "toMyShelf" | "withOwnGame" | "tryAgain" | "discard";
	plan(fresh: { newId: () => string; stamp: number }): {
		queued?: QueuedEdit[];
		dropped?: QueuedEdit[];
	};
}

const copyOf = (edit: QueuedEdit): QueuedEdit =>
	JSON.parse(JSON.stringify(edit)) as QueuedEdit;

/** The people whose tags the server may have objected to, with the names that they would have as guests. */
function guestsFor(
	{ edit, code }: RefusedEdit,
	library: Library,
): Map<unknown, string> {
	const oldSeats = edit.known.play?.participants ?? [];
	const tagged = (edit.known.people ?? []).filter(
		({ id }) =>
			id !== edit.profileId && !oldSeats.some((seat) => seat.profileId === id),
	);
	const strangers = tagged.filter(
		({ id }) => !library.people.get(id)?.isFriend,
	);
	const taken = new Set(
		[...oldSeats, ...seatsOf(edit)].map((seat) =>
			foldName(seat.guestName ?? ""),
		),
	);
	const suspects =
		code === "not_friends" && strangers.length ? strangers : tagged;
	return new Map(
		suspects.map(({ id, displayName, handle }) => {
			const name = taken.has(foldName(displayName))
				? `${displayName} (@${handle})`
				: displayName;
			taken.add(foldName(name));
			return [id, name];
		}),
	);
}

function saveAsGuest(
	refused: RefusedEdit,
	library: Library,
): WayOut | undefined {
	if (refused.code !== "not_friends" && refused.code !== "left_play")
		return undefined;
	const guests = guestsFor(refused, library);
	const queued = [refused.edit, ...refused.dependents].map(copyOf);
	for (const seat of queued.flatMap(seatsOf)) {
		const guestName = guests.get(seat.profileId);
		if (guestName) Object.assign(seat, { profileId: null, guestName });
	}
	return guests.size
		? { kind: "saveAsGuest", plan: () => ({ queued }) }
		: undefined;
}

function toMyShelf(
	{ edit, code, dependents }: RefusedEdit,
	library: Library,
): WayOut | undefined {
	if (code !== "shelf_changed") return undefined;
	const shelfId = shelfIdOf(library.account.profile);
	return {
		kind: "toMyShelf",
		// For this shelf the choice is made now, so it must outvote what was done there meanwhile.
		plan: ({ stamp }) => ({
			queued: [edit, ...dependents].map((one, at) => ({
				...one,
				shelfId,
				stamp: stamp + at,
			})),
		}),
	};
}

/** For an edit whose manual game is gone, or was a housemate's and can no longer be seen. */
function withOwnGame({
	edit,
	code,
	dependents,
}: RefusedEdit): WayOut | undefined {
	const game = edit.known.games?.find(({ id }) => id === gameIdsOf(edit)[0]);
	const standsAlone = ["createPlay", "addToShelf", "updatePersonal"].includes(
		edit.name,
	);
	if (code !== "not_found" || !standsAlone || !game?.isManual) return undefined;
	return {
		kind: "withOwnGame",
		plan({ newId }) {
			const gameId = newId();
			const creation: QueuedEdit = {
				...edit,
				id: newId(),
				stamp: edit.stamp - 1,
				name: "createGame",
				input: { body: { ...gameFacts.parse(game), id: gameId } },
				known: {},
			};
			const renamed = JSON.stringify([edit, ...dependents]).replaceAll(
				game.id,
				gameId,
			);
			return { queued: [creation, ...(JSON.parse(renamed) as QueuedEdit[])] };
		},
	};
}

/** Changes to a discarded play go with it. Whatever else waited, such as a later round, is sent on its own. */
function discard({ edit, dependents }: RefusedEdit): WayOut {
	const itsOwn = dependents.filter(
		(later) => edit.name === "createPlay" && playIdOf(later) === playIdOf(edit),
	);
	return { kind: "discard", plan: () => ({ dropped: [edit, ...itsOwn] }) };
}

/** What a person can do about a refused edit, the most helpful first. */
export function waysOut(refused: RefusedEdit, library: Library): WayOut[] {
	const remedy =
		saveAsGuest(refused, library) ??
		toMyShelf(refused, library) ??
		withOwnGame(refused);
	const tryAgain: WayOut = {
		kind: "tryAgain",
		plan: () => ({ queued: [refused.edit] }),
	};
	return [...(remedy ? [remedy] : []), tryAgain, discard(refused)];
}
