import type { Library } from "../library";
import { foldName, nameKey } from "../names";
import { playerKey, seatName } from "../plays/seats";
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

/**
 * Returns a function that builds a predicate for a query: each word must occur in the play's game, place, notes or a player's name.
 * Reuse it between keystrokes, because it caches the normalized texts.
 */
export function createPlaySearch({
	games,
	people,
}: Names): (query: string) => PlayPredicate {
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

	function matchesWord(play: Play, word: string): boolean {
		return (
			containsWord(games.get(play.gameId)?.name, word) ||
			containsWord(play.place, word) ||
			containsWord(play.notes, word) ||
			play.participants.some((participant) =>
				containsWord(seatName(participant, people), word),
			)
		);
	}

	return (query) => {
		const words = foldName(query).split(" ").filter(Boolean);
		return (play) => words.every((word) => matchesWord(play, word));
	};
}

export function filterHistory(
	plays: readonly Play[],
	filter: HistoryFilter,
	search: ReturnType<typeof createPlaySearch>,
): Play[] {
	const matchesQuery = search(filter.query);
	const candidates = filter.placeKey
		? filterPlaysByPlace(plays, filter.placeKey)
		: plays;
	return candidates.filter(
		(play) =>
			inPeriod(play.playedOn, filter.period) &&
			(!filter.gameId || usesGame(play, filter.gameId)) &&
			(!filter.playerKey ||
				play.participants.some(
					(seat) => playerKey(seat) === filter.playerKey,
				)) &&
			matchesQuery(play),
	);
}
