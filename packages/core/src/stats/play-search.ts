import type { Library } from "../library";
import { foldName, nameKey } from "../names";
import { seatName } from "../plays/seats";
import type { Play } from "../shapes/play";

/** Returns the plays in which each word of `query` occurs in the game, the place, the notes or a player's name. */
export type PlaySearch = (query: string) => readonly Play[];

/** Builds the search index, which takes far longer than a search. Reuse the result between keystrokes. */
export function createPlaySearch({
	plays,
	games,
	people,
}: Pick<Library, "plays" | "games" | "people">): PlaySearch {
	const normalizedFields = new Map<string, string>();

	function normalizeField(field: string | null | undefined): string {
		if (!field) return "";
		const normalizedField = normalizedFields.get(field) ?? nameKey(field);
		normalizedFields.set(field, normalizedField);
		return normalizedField;
	}

	// A query word has no spaces, so it cannot match across two fields.
	function getSearchText(play: Play): string {
		return [
			games.get(play.gameId)?.name,
			play.place,
			play.notes,
			...play.participants.map((player) => seatName(player, people)),
		]
			.map(normalizeField)
			.join(" ");
	}

	const entries = plays.map((play) => ({ play, text: getSearchText(play) }));
	return (query) => {
		let matches = entries;
		for (const word of foldName(query).split(" "))
			matches = matches.filter(({ text }) => text.includes(word));
		return matches.map(({ play }) => play);
	};
}
