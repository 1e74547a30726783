import { pickMissingFacts } from "../games/apply-shelf-details";
import { buildManualGame } from "../games/game-records";
import { findCurrentGame } from "../games/redirects";
import type { Game } from "../games/schemas";
import { getStarterId } from "../games/starter-id";
import type { Library } from "../library";
import { STARTER_ENTRIES, type StarterEntry } from "./starter-entries";

export type GameLibrary = Pick<Library, "account" | "games">;

export const STARTER_ENTRIES_BY_ID: ReadonlyMap<string, StarterEntry> = new Map(
	STARTER_ENTRIES.map((entry) => [getStarterId(entry), entry]),
);

function listBaseGames(entry: StarterEntry, library: GameLibrary): Game[] {
	return entry.baseExternalIds.flatMap(
		(externalId) =>
			findStarterGame(getStarterId({ name: "", externalId }), library) ?? [],
	);
}

function toGame(entry: StarterEntry, library: GameLibrary): Game {
	const id = getStarterId(entry);
	const cachedGame = findCurrentGame(library, id);
	if (cachedGame) return cachedGame;

	const baseGameIds = listBaseGames(entry, library).map((game) => game.id);
	return {
		...buildManualGame({ id, name: entry.name }),
		...pickMissingFacts(entry),
		externalId: entry.externalId,
		isExpansion: entry.isExpansion,
		expansionOfId: baseGameIds[0] ?? null,
		baseGameIds,
		isManual: false,
		isMine: false,
	};
}

/** The catalog's game if `library` has it, and otherwise one built from the starter list, with `starterId` as its id. */
export function findStarterGame(
	starterId: string,
	library: GameLibrary,
): Game | undefined {
	const entry = STARTER_ENTRIES_BY_ID.get(starterId);
	return entry && toGame(entry, library);
}

/** What `GET /games/{id}` would give for `starterId`, as far as the starter list has it. */
export function findStarterGameDetails(
	starterId: string,
	library: GameLibrary,
):
	| { game: Game; relatives: { baseGames: Game[]; expansions: Game[] } }
	| undefined {
	const entry = STARTER_ENTRIES_BY_ID.get(starterId);
	if (!entry) return undefined;
	const expansions = STARTER_ENTRIES.filter(({ baseExternalIds }) =>
		baseExternalIds.some((id) => id === entry.externalId),
	).map((expansion) => toGame(expansion, library));
	return {
		game: toGame(entry, library),
		relatives: { baseGames: listBaseGames(entry, library), expansions },
	};
}
