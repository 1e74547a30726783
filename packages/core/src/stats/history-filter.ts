import type { Library } from "../library";
import { foldName, nameKey } from "../names";
import { playerKey, seatName, type Player } from "../plays/seats";
import type { Play } from "../shapes/play";
import { usesGame } from "./game-stats";
import { inPeriod, type Period } from "./period";
import { filterPlaysByPlace } from "./place-stats";

/** An empty value leaves that filter off. */
export interface HistoryFilter {
	query: string;
	gameId: string;
	playerKey: string;
	placeKey: string;
	period: Period;
}

type Names = Pick<Library, "games" | "people">;

type PlayPredicate = (play: Play) => boolean;
type PlaySearch = (plays: readonly Play[], query: string) => readonly Play[];

/**
 * Returns a function that filters plays by a query: each word must occur in the play's game, place, notes or a player's name.
 * Reuse it between keystrokes, because it caches the normalized texts.
 */
export function createPlaySearch({ games, people }: Names): PlaySearch {
	const normalizedTexts = new Map<string, string>();

	function containsWord(
		text: string | null | undefined,
		word: string,
	): boolean {
		if (!text) return false;
		let normalizedText = normalizedTexts.get(text);
		if (normalizedText === undefined) {
			normalizedText = nameKey(text);
			normalizedTexts.set(text, normalizedText);
		}
		return normalizedText.includes(word);
	}

	function createWordPredicate(word: string): PlayPredicate {
		const matchesPlayer = (player: Player): boolean =>
			containsWord(seatName(player, people), word);
		return (play) =>
			containsWord(games.get(play.gameId)?.name, word) ||
			containsWord(play.place, word) ||
			containsWord(play.notes, word) ||
			play.participants.some(matchesPlayer);
	}

	return (plays, query) => {
		let matches = plays;
		for (const word of foldName(query).split(" ").filter(Boolean))
			matches = matches.filter(createWordPredicate(word));
		return matches;
	};
}

export function filterHistory(
	plays: readonly Play[],
	filter: HistoryFilter,
	search: PlaySearch,
): readonly Play[] {
	const isSelectedPlayer = (player: Player): boolean =>
		playerKey(player) === filter.playerKey;
	let matches = plays;
	if (filter.period)
		matches = matches.filter((play) => inPeriod(play.playedOn, filter.period));
	if (filter.gameId)
		matches = matches.filter((play) => usesGame(play, filter.gameId));
	if (filter.playerKey)
		matches = matches.filter((play) =>
			play.participants.some(isSelectedPlayer),
		);
	if (filter.placeKey) matches = filterPlaysByPlace(matches, filter.placeKey);
	return search(matches, filter.query);
}
