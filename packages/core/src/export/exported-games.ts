import { applyShelfStatus, indexCopies } from "../copies/copy-index";
import { resolveShelfGames } from "../games/apply-shelf-details";
import { getExactRating } from "../games/ratings";
import type { Game, GameFacts } from "../games/schemas";
import { isBggImageUrl } from "../games/shelf-details";
import type { Library } from "../library";
import { compareText } from "../names";
import type { ShelfEntry } from "../shelf/schemas";
import { byName } from "../shelf/sorting";
import type { CopyCells } from "./copy-columns";
import type { ExportedGame, NamedGame } from "./format";

export function toNamedGame(game: Game): NamedGame {
	const { id, name, originalName, year, externalId, isManual } = game;
	const named = { id, name: originalName ?? name, year, externalId, isManual };
	return isManual && !game.isMine ? { ...getFacts(game), ...named } : named;
}

function getFacts(
	game: Game,
): Omit<GameFacts, "name" | "year"> & Pick<Game, "isExpansion"> {
	const { minPlayers, maxPlayers, playMinutes, difficulty, isExpansion } = game;
	return {
		minPlayers,
		maxPlayers,
		playMinutes,
		difficulty,
		isExpansion,
		designers: game.designers ?? null,
		minAge: game.minAge ?? null,
		bestPlayerCounts: game.bestPlayerCounts ?? null,
		recommendedPlayerCounts: game.recommendedPlayerCounts ?? null,
	};
}

function getDetails(
	game: Game,
	{ games, shelfDetails }: Pick<Library, "games" | "shelfDetails">,
): Partial<ExportedGame> {
	const baseGame = games.get(game.expansionOfId ?? "");
	return {
		ownName: game.originalName ? game.name : null,
		coverUrl:
			game.coverUrl && isBggImageUrl(game.coverUrl) ? game.coverUrl : null,
		baseGame: baseGame ? toNamedGame(baseGame) : null,
		ownFields: Object.entries(shelfDetails.get(game.id) ?? {})
			.flatMap(([field, value]) =>
				field === "gameId" || value === null ? [] : field,
			)
			.sort(),
	};
}

function rowsFor(
	game: Game,
	library: Omit<Library, "plays" | "people">,
): ExportedGame[] {
	const personal = library.personal.get(game.id);
	const { favorite = false, privateNote = "" } = personal ?? {};
	const rating = getExactRating(personal);
	const removedTags = library.removed.get(game.id)?.tags ?? [];
	// Not a spread: V8 creates new hidden classes for each object that extends one, at 10 KB a game.
	const row = (
		shelf: ExportedGame["shelf"],
		entry?: ShelfEntry,
	): ExportedGame =>
		Object.assign(
			toNamedGame(game),
			getFacts(game),
			getDetails(game, library),
			{
				shelf,
				status: entry?.status ?? null,
				tags: entry?.tags ?? removedTags,
				addedAt: entry?.addedAt ?? null,
				rating,
				favorite,
				privateNote: privateNote || null,
			},
		);

	const rows: ExportedGame[] = [];
	const shelved = library.shelf.get(game.id);
	const aside = library.keptAside.get(game.id);
	if (shelved)
		rows.push(
			row(library.account.household ? "household" : "personal", shelved),
		);
	if (aside) rows.push(row("kept aside", aside));
	// A manual game's facts were typed by the person too.
	const hasOwnData =
		rating !== null ||
		favorite ||
		privateNote !== "" ||
		removedTags.length > 0 ||
		game.isMine ||
		indexCopies(library.copies).has(game.id);
	return rows.length === 0 && hasOwnData ? [row(null)] : rows;
}

function getCopyCells(
	gameId: string,
	library: Pick<Library, "copies" | "wishes" | "shelf">,
): CopyCells {
	// Sorted by content, because ids change when games.csv is imported.
	const copies = applyShelfStatus(
		indexCopies(library.copies).get(gameId) ?? [],
		library.shelf.get(gameId)?.status,
	)
		.map(({ id, gameId, ...details }) => details)
		.sort((a, b) => compareText(JSON.stringify(a), JSON.stringify(b)));
	return { copies, wishlistPriority: library.wishes.get(gameId)?.priority };
}

/** Every game that the person has shelved, owned, tagged, rated, noted or made, by name. */
export function exportedGames(
	library: Omit<Library, "plays" | "people">,
): (ExportedGame & CopyCells)[] {
	const games = resolveShelfGames({
		...library,
		games: library.originalGames ?? library.games,
	});
	const resolvedLibrary = { ...library, games };
	return [...games.values()].sort(byName).flatMap((game) =>
		// An import would double the copies of a game that listed them in both of its rows.
		rowsFor(game, resolvedLibrary).map((row, index) =>
			index === 0 ? Object.assign(row, getCopyCells(game.id, library)) : row,
		),
	);
}
