import {
	blankPersonal,
	buildManualGame,
	changeGame,
	mergePersonal,
	refuseOverlongNote,
} from "@lidlift/core/records/game-records";
import { writeFields } from "@lidlift/core/records/ledger";
import { relinkPlay } from "@lidlift/core/records/play-records";
import { notACatalogGame, notYourGame } from "@lidlift/core/records/refusals";
import { mergeShelfRecords } from "@lidlift/core/records/shelf-records";
import type { Game } from "@lidlift/core/shapes/game";
import { requireGame, type LocalLibrary, type Reducers } from "./local-library";
import { shelfRecordOf, withShelfRecords } from "./shelf-records";

function requireOwnGame(library: LocalLibrary, gameId: string): Game {
	const game = requireGame(library, gameId);
	if (!game.isMine) throw notYourGame();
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

function relinkPersonal(
	{ personal }: LocalLibrary,
	fromId: string,
	toId: string,
): LocalLibrary["personal"] {
	const manual = personal.get(fromId);
	if (!manual) return personal;
	const merged = mergePersonal(
		personal.get(toId) ?? blankPersonal(toId),
		manual,
	);
	refuseOverlongNote(merged);
	return without(personal, fromId).set(toId, merged);
}

export const gameEdits: Reducers<
	"createGame" | "updateGame" | "linkGame" | "updatePersonal"
> = {
	createGame(library, { id, input: { body } }) {
		const game = buildManualGame({ id, ...body });
		return library.games.has(game.id) ? library : withGame(library, game);
	},

	updateGame: (library, { input: { params, body } }) =>
		withGame(library, changeGame(requireOwnGame(library, params.id), body)),

	linkGame(library, { input: { params, body } }) {
		const fromId = requireOwnGame(library, params.id).id;
		const { id: toId, isManual } = requireGame(library, body.gameId);
		if (isManual) throw notACatalogGame();
		return {
			...library,
			...relinkShelf(library, fromId, toId),
			games: without(library.games, fromId),
			keptAside: without(library.keptAside, fromId),
			personal: relinkPersonal(library, fromId, toId),
			plays: library.plays.map((play) => relinkPlay(play, fromId, toId)),
		};
	},

	updatePersonal(library, { input: { params, body } }) {
		const { id } = requireGame(library, params.id);
		const before = library.personal.get(id) ?? blankPersonal(id);
		return {
			...library,
			personal: new Map(library.personal).set(id, writeFields(before, body)),
		};
	},
};
