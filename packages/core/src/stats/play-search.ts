import type { Library } from "../library";
import { nameKey } from "../names";
import type { Play } from "../plays/schemas";
import { seatName } from "../plays/seats";
import { listQueryWords, nameMatcher } from "../shelf/name-matcher";

/** Returns the plays in which each word of `query` occurs in the game, the place, the notes, the variant, a tag or a player's name or role, or whose game has `query` as an alternate name. */
export type PlaySearch = (query: string) => readonly Play[];

type SearchSource = Pick<Library, "plays" | "games" | "people">;

/** One distinct name, place or note. */
interface IndexEntry {
	normalizedText: string;
	playIndexes: number[];
}

function buildIndex({ plays, games, people }: SearchSource): IndexEntry[] {
	const entriesByText = new Map<string, IndexEntry>();

	function addText(text: string | null | undefined, playIndex: number): void {
		if (!text) return;
		const entry = entriesByText.get(text);
		if (entry) entry.playIndexes.push(playIndex);
		else
			entriesByText.set(text, {
				normalizedText: nameKey(text),
				playIndexes: [playIndex],
			});
	}

	plays.forEach((play, playIndex) => {
		addText(games.get(play.gameId)?.name, playIndex);
		addText(play.place, playIndex);
		addText(play.notes, playIndex);
		addText(play.variant, playIndex);
		for (const tag of play.tags) addText(tag, playIndex);
		for (const player of play.participants) {
			addText(seatName(player, people), playIndex);
			addText(player.role, playIndex);
		}
	});
	return [...entriesByText.values()];
}

/** Builds the search index, which takes far longer than a search. Reuse the result between keystrokes. */
export function createPlaySearch(source: SearchSource): PlaySearch {
	const { plays } = source;
	const entries = buildIndex(source);
	const gamesWithAlternates = [...source.games.values()].filter(
		(game) => game.alternateNameWords?.length,
	);

	/** Has a 1 at the index of each play that contains `word`. */
	function createMask(word: string): Uint8Array {
		const mask = new Uint8Array(plays.length);
		for (const { normalizedText, playIndexes } of entries) {
			if (!normalizedText.includes(word)) continue;
			for (const playIndex of playIndexes) mask[playIndex] = 1;
		}
		return mask;
	}

	return (query) => {
		const masks = listQueryWords(query).map(createMask);
		const namedGameIds = new Set(
			gamesWithAlternates.filter(nameMatcher(query)).map(({ id }) => id),
		);
		return plays.filter(
			(play, index) =>
				masks.every((mask) => mask[index]) ||
				(namedGameIds.size > 0 && namedGameIds.has(play.gameId)),
		);
	};
}
