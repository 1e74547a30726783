import { notACatalogGame, notYourGame } from "@lidlift/core/edits/errors";
import { canEditGame } from "@lidlift/core/games/edit-scope";
import { buildManualGame, changeGame } from "@lidlift/core/games/game-records";
import { addRedirects, redirectPlay } from "@lidlift/core/games/redirects";
import type { Game } from "@lidlift/core/games/schemas";
import { mergeShelfRecords } from "@lidlift/core/shelf/shelf-records";
import { requireGame, type LocalLibrary, type Reducers } from "./local-library";
import { redirectCollections } from "./record-edits";
import { shelfRecordOf, withShelfRecords } from "./shelf-records";

function requireEditableGame(library: LocalLibrary, gameId: string): Game {
	const game = requireGame(library, gameId);
	if (!canEditGame(library, game)) throw notYourGame();
	return game;
}

function withGame(library: LocalLibrary, game: Game): LocalLibrary {
	return { ...library, games: new Map(library.games).set(game.id, game) };
}

function without<Value>(
	records: ReadonlyMap<string, Value>,
	id: string,
): Map<string, Value> {
	const rest = new Map(records);
	rest.delete(id);
	return rest;
}

function relinkShelf(
	library: LocalLibrary,
	fromId: string,
	toId: string,
): Pick<LocalLibrary, "shelf" | "removed"> {
	const manual = shelfRecordOf(library, fromId);
	const catalog = shelfRecordOf(library, toId);
	if (!manual) return library;
	const { shelf, removed } = withShelfRecords(library, [
		catalog ? mergeShelfRecords(catalog, manual) : { ...manual, gameId: toId },
	]);
	return { shelf: without(shelf, fromId), removed: without(removed, fromId) };
}

export const gameEdits: Reducers<"createGame" | "updateGame" | "linkGame"> = {
	createGame(library, { id, input: { body } }) {
		const game = buildManualGame({ id, ...body });
		return library.games.has(game.id) ? library : withGame(library, game);
	},

	updateGame: (library, { input: { params, body } }) =>
		withGame(
			library,
			changeGame(requireEditableGame(library, params.id), body),
		),

	linkGame(library, { input: { params, body } }) {
		const fromId = requireEditableGame(library, params.id).id;
		const { id: toId, isManual } = requireGame(library, body.gameId);
		if (isManual) throw notACatalogGame();
		const { account } = library;
		const redirects = { [fromId]: toId };
		return {
			...redirectCollections(library, {
				target: "games",
				redirects,
				request: body,
			}),
			...relinkShelf(library, fromId, toId),
			account: {
				...account,
				gameRedirects: addRedirects(account.gameRedirects, redirects),
			},
			games: without(library.games, fromId),
			keptAside: without(library.keptAside, fromId),

			plays: library.plays.map((play) => redirectPlay(play, redirects)),
		};
	},
};
