import type { Library } from "../library";
import { foldName } from "../names";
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

/** Matches plays whose game, players, place or notes hold every typed word. Keep it between keystrokes: it remembers what it has folded. */
export function createPlaySearch({
	games,
	people,
}: Names): (query: string) => (play: Play) => boolean {
	const folded = new Map<string, string>();
	const playTexts = new WeakMap<Play, string>();

	function fold(text: string): string {
		if (!folded.has(text)) folded.set(text, foldName(text).replaceAll(" ", ""));
		return folded.get(text) ?? "";
	}

	function textOf(play: Play): string {
		let text = playTexts.get(play);
		if (text === undefined) {
			const players = play.participants.map((seat) => seatName(seat, people));
			text = [games.get(play.gameId)?.name, play.place, play.notes, ...players]
				.map((part) => fold(part ?? ""))
				.join(" ");
			playTexts.set(play, text);
		}
		return text;
	}

	return (query) => {
		const words = foldName(query).split(" ").filter(Boolean);
		return (play) => words.every((word) => textOf(play).includes(word));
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
