import { collectionEdits } from "@lidlift/core/collection-registry";
import { isSameGame } from "@lidlift/core/games/same-game";
import { gameFacts, type Game } from "@lidlift/core/games/schemas";
import type { Library } from "@lidlift/core/library";
import { foldName } from "@lidlift/core/names";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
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
	const shelfId = getShelfId(library.account.profile);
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

function findOwnCopy(game: Game, library: Library): Game | undefined {
	if (game.isMine) return game;
	return [...library.games.values()].find(
		(candidate) => candidate.isMine && isSameGame(candidate, game),
	);
}

/** For an edit whose manual game or expansion is deleted or no longer visible. The 404 does not say which, so all are replaced. */
function planOwnGames(
	{ edit, code, dependents }: RefusedEdit,
	library: Library,
): WayOut | undefined {
	// A restore can also lose a game that joined the catalog after the backup.
	const isMissing = (id: string): boolean =>
		["createPlay", "addToShelf"].includes(edit.name) &&
		!edit.known.games?.some(({ isManual }) => isManual) &&
		!library.games.has(id);
	const replacedGames = (edit.known.games ?? []).filter(
		({ id, isManual }) =>
			(isManual || isMissing(id)) && gameIdsOf(edit).includes(id),
	);
	const canUseCopy =
		["createPlay", "updatePlay", "addToShelf"].includes(edit.name) ||
		collectionEdits.has(edit.name);
	if (code !== "not_found" || !canUseCopy || replacedGames.length === 0)
		return undefined;
	return {
		kind: "withOwnGame",
		plan({ newId }) {
			const creations: QueuedEdit[] = [];
			let editsJson = JSON.stringify([edit, ...dependents]);
			for (const game of replacedGames) {
				// createGame is a no-op for an id that the user already owns.
				const gameId = findOwnCopy(game, library)?.id ?? newId();
				editsJson = editsJson.replaceAll(game.id, gameId);
				creations.push({
					...edit,
					id: newId(),
					stamp: edit.stamp - 1,
					name: "createGame",
					input: { body: { ...gameFacts.parse(game), id: gameId } },
					known: {},
				});
			}
			return {
				queued: [...creations, ...(JSON.parse(editsJson) as QueuedEdit[])],
			};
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
		planOwnGames(refused, library);
	const tryAgain: WayOut = {
		kind: "tryAgain",
		plan: () => ({ queued: [refused.edit] }),
	};
	return [...(remedy ? [remedy] : []), tryAgain, discard(refused)];
}
