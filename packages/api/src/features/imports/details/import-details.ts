import { uniqBy } from "es-toolkit";
import {
	isDifferentTitle,
	pickMissingFacts,
} from "@lidlift/core/games/apply-shelf-details";
import { inferBaseGames } from "@lidlift/core/games/infer-base-games";
import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfDetails } from "@lidlift/core/games/shelf-details";
import { byId } from "@lidlift/core/index-rows";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { createEditStore } from "../../../edit-store";
import {
	fillShelfDetails,
	type DetailsByGameId,
} from "../../games/fill-shelf-details";
import { readGames } from "../../games/repository";
import type { ChunkScope } from "../chunk-scope";
import type { CleanGame } from "../prepare/clean-game";
import {
	readPlayedBaseIds,
	readShelfTitles,
	saveDetailReceipts,
} from "./repository";

interface MatchedGame {
	gameId: string;
	source: CleanGame;
	wasOnShelf: boolean;
	/** An earlier import from the same kind of source added it to the shelf. */
	wasAddedBySource: boolean;
}

/** A shelf game takes the source's title only from the source that added it, and not if the user has renamed or linked it since. */
function takesSourceTitle(
	{ source, wasOnShelf, wasAddedBySource }: MatchedGame,
	game: Game,
): boolean {
	const isUnchanged = game.isManual
		? game.name === source.name
		: game.externalId !== null && game.externalId === source.externalId;
	return !wasOnShelf || (wasAddedBySource && isUnchanged);
}

function getSourceDetails(
	match: MatchedGame,
	game: Game,
): Partial<ShelfDetails> {
	const { source } = match;
	const name = source.ownName ?? source.name;
	return {
		...pickMissingFacts(source, game),
		...(takesSourceTitle(match, game) &&
			isDifferentTitle(name, game.name) && { name }),
		...(source.isExpansion && !game.isExpansion && { isExpansion: true }),
	};
}

async function saveDetails(
	scope: ChunkScope,
	details: DetailsByGameId,
): Promise<void> {
	const edit = { store: createEditStore(scope.db), viewer: scope.viewer };
	await saveDetailReceipts(scope, await fillShelfDetails(edit, details));
}

/** Keeps a source's title, cover and facts on the shelf, where the matched game lacks them. The caller holds the shelf's lock. */
export async function importShelfDetails(
	scope: ChunkScope,
	allMatches: MatchedGame[],
): Promise<void> {
	// Our own exports carry the shelf's details as records.
	const matches = uniqBy(
		allMatches.filter(({ source }) => source.isManual === null),
		({ gameId }) => gameId,
	);
	if (matches.length === 0) return;
	const games = byId(
		await readGames(
			scope.db,
			scope.viewer.id,
			matches.map(({ gameId }) => gameId),
		),
	);
	await saveDetails(
		scope,
		new Map(
			matches.map((match) => [
				match.gameId,
				getSourceDetails(match, games.get(match.gameId) as Game),
			]),
		),
	);
}

/** Gives each expansion on the shelf with no base game the shelf game that it was played with, else the one in its name, else any that it was played with. */
export async function saveInferredBaseGames(scope: ChunkScope): Promise<void> {
	await scope.db.lock(`shelf:${getShelfId(scope.viewer)}`);
	const games = await readShelfTitles(scope);
	const expansionIds = games
		.filter((game) => game.isExpansion && game.baseGameIds.length === 0)
		.map(({ id }) => id);
	if (expansionIds.length === 0) return;

	const playedBaseIds = await readPlayedBaseIds(scope, expansionIds);
	const shelfGameIds = new Set(games.map(({ id }) => id));
	const baseIds = new Map([
		...playedBaseIds,
		...inferBaseGames(games),
		...[...playedBaseIds].filter(([, baseId]) => shelfGameIds.has(baseId)),
	]);
	await saveDetails(
		scope,
		new Map(
			[...baseIds].map(([gameId, baseGameId]) => [gameId, { baseGameId }]),
		),
	);
}
