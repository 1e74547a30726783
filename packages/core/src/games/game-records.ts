import { writeFields, type TimestampTracker } from "../edits/field-timestamps";
import { invalid } from "../http/api-error";
import { personal, type PersonalGameData } from "./personal-data";
import type { Game, GameFacts } from "./schemas";

export const UNKNOWN_FACTS = {
	coverUrl: null,
	year: null,
	minPlayers: null,
	maxPlayers: null,
	playMinutes: null,
	difficulty: null,
	designers: null,
	minAge: null,
	bestPlayerCounts: null,
	recommendedPlayerCounts: null,
};

export function checkPlayerRange({
	minPlayers,
	maxPlayers,
}: Pick<GameFacts, "minPlayers" | "maxPlayers">): void {
	if ((minPlayers ?? 0) > (maxPlayers ?? Infinity))
		throw invalid("Fewest players can't be more than most players");
}

export function changeGame<Facts extends GameFacts>(
	game: Facts,
	change: Partial<GameFacts>,
	timestamps?: TimestampTracker,
): Facts {
	const changed = {
		...game,
		...writeFields<GameFacts>(game, change, timestamps),
	};
	checkPlayerRange(changed);
	return changed;
}

/** A manual game as its maker sees it. */
export function buildManualGame({
	id,
	...facts
}: Partial<GameFacts> & Pick<Game, "id" | "name">): Game {
	const blank: Game = {
		id,
		externalId: null,
		name: facts.name,
		...UNKNOWN_FACTS,
		alternateNameWords: [],
		barcodes: [],
		isExpansion: false,
		expansionOfId: null,
		baseGameIds: [],
		isManual: true,
		isMine: true,
	};
	return changeGame(blank, facts);
}

export function blankPersonal(gameId: string): PersonalGameData {
	return { gameId, ...personal.defaults };
}
