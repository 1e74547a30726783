import type { Library } from "../library";
import { foldName, nameKey } from "../names";
import { seatName } from "../plays/seats";
import type { Play } from "../shapes/play";

/** Returns the plays in which each word of `query` occurs in the game, the place, the notes or a player's name. */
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
		for (const player of play.participants)
			addText(seatName(player, people), playIndex);
	});
	return [...entriesByText.values()];
}

/** Builds the search index, which takes far longer than a search. Reuse the result between keystrokes. */
export function createPlaySearch(source: SearchSource): PlaySearch {
	const { plays } = source;
	const entries = buildIndex(source);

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
		const masks = foldName(query).split(" ").map(createMask);
		return plays.filter((_play, index) => masks.every((mask) => mask[index]));
	};
}
