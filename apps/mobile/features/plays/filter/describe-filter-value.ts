import type { Library } from "@lidlift/core/library";
import type { Play } from "@lidlift/core/plays/schemas";
import { seatName } from "@lidlift/core/plays/seats";
import { getLabelKey } from "@lidlift/core/stats/group-plays";
import { describePeriod } from "@lidlift/core/stats/period";
import type { PlayMode } from "@lidlift/core/stats/play-facts";
import {
	splitList,
	type FilterField,
	type PlaySubset,
} from "@lidlift/core/stats/play-filter";
import { findPlayer } from "@lidlift/core/stats/player-profile";
import { plural } from "@lidlift/core/words";

export const LABEL_READERS: Record<
	"place" | "tag" | "variant" | "role",
	(play: Play) => (string | null)[]
> = {
	place: (play) => [play.place],
	tag: (play) => play.tags,
	variant: (play) => [play.variant],
	role: (play) => play.participants.map(({ role }) => role),
};

const OPTION_NAMES = new Map(
	Object.entries({
		solo: "Solo",
		cooperative: "Co-operative",
		competitive: "Competitive",
		decided: "With a result",
		contested: "With a winning side",
		timed: "With a duration",
		ownScore: "With your score",
		winningScore: "With a winning score",
		newGames: "New games",
		owned: "On your shelf",
		hIndex: "H-index games",
	} satisfies Record<PlayMode | PlaySubset, string>),
);

export function describeTurnOrder(turnOrder: string): string {
	return turnOrder === "1" ? "Start player" : `Player ${turnOrder}`;
}

function getPlayerName(key: string, library: Library): string {
	const player = findPlayer(key, library);
	return player
		? seatName(player, library.people, library.account.profile.id)
		: "Unknown player";
}

function findLatestSpelling(
	field: keyof typeof LABEL_READERS,
	key: string,
	plays: readonly Play[],
): string {
	for (const play of plays) {
		const spelling = LABEL_READERS[field](play).find(
			(label) => getLabelKey(label) === key,
		);
		if (spelling) return spelling;
	}
	return key;
}

/** The text of a filter's chip. */
export function describeFilterValue(
	field: FilterField,
	value: string,
	library: Library,
): string {
	switch (field) {
		case "period":
			return describePeriod(value);
		case "game": {
			const gameCount = splitList(value).length;
			return library.games.get(value)?.name ?? plural(gameCount, "game");
		}
		case "player":
			return splitList(value)
				.map((key) => getPlayerName(key, library))
				.join(" & ");
		case "playerCount":
			return plural(Number(value) || 0, "player");
		case "mode":
		case "subset":
			return OPTION_NAMES.get(value) ?? value;
		case "group":
			return library.groups.get(value)?.name ?? "Deleted group";
		case "turnOrder":
			return describeTurnOrder(value);
		case "rolePlayer":
			return `Played by ${getPlayerName(value, library)}`;
		case "category":
			return `Scoring ${value}`;
		case "winner":
			return `${getPlayerName(value, library)} won`;
		case "loser":
			return `${getPlayerName(value, library)} lost`;
		default:
			return findLatestSpelling(field, value, library.plays);
	}
}
