import { indexCopies } from "../copies/copy-index";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { compareText } from "../names";
import type { ShelfEntry } from "../shelf/schemas";
import { byName } from "../shelf/sorting";
import type { CopyCells } from "./copy-columns";
import type { ExportedGame, NamedGame } from "./format";

export function toNamedGame({
	id,
	name,
	year,
	externalId,
	isManual,
}: Game): NamedGame {
	return { id, name, year, externalId, isManual };
}

function rowsFor(
	game: Game,
	library: Omit<Library, "plays" | "people">,
): ExportedGame[] {
	const {
		rating = null,
		favorite = false,
		privateNote = "",
	} = library.personal.get(game.id) ?? {};
	const { minPlayers, maxPlayers, playMinutes, difficulty, isExpansion } = game;
	const row = (
		shelf: ExportedGame["shelf"],
		entry?: ShelfEntry,
	): ExportedGame => ({
		...toNamedGame(game),
		...{ minPlayers, maxPlayers, playMinutes, difficulty, isExpansion },
		shelf,
		status: entry?.status ?? null,
		tags: entry?.tags ?? [],
		addedAt: entry?.addedAt ?? null,
		rating,
		favorite,
		privateNote: privateNote || null,
	});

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
		game.isMine ||
		indexCopies(library.copies).has(game.id);
	return rows.length === 0 && hasOwnData ? [row(null)] : rows;
}

function getCopyCells(
	gameId: string,
	library: Pick<Library, "copies" | "wishes">,
): CopyCells {
	// Sorted by content, because ids change when games.csv is imported.
	const copies = indexCopies(library.copies)
		.get(gameId)
		?.map(({ id, gameId, ...details }) => details)
		.sort((a, b) => compareText(JSON.stringify(a), JSON.stringify(b)));
	return { copies, wishlistPriority: library.wishes.get(gameId)?.priority };
}

/** Every game that the person has shelved, owned, rated, noted or made, by name. */
export function exportedGames(
	library: Omit<Library, "plays" | "people">,
): (ExportedGame & CopyCells)[] {
	return [...library.games.values()]
		.sort(byName)
		.flatMap((game) => rowsFor(game, library))
		.map((row) => ({ ...row, ...getCopyCells(row.id ?? "", library) }));
}
