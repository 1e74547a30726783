import type { Library } from "@lidlift/core/library";
import { getBotIds } from "@lidlift/core/people/bots";
import type { Play } from "@lidlift/core/plays/schemas";
import { seatName } from "@lidlift/core/plays/seats";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import {
	compareNumericKeys,
	groupPlays,
	type PlayGroup,
} from "@lidlift/core/stats/group-plays";
import { getPlayMode } from "@lidlift/core/stats/play-facts";
import type { FilterField } from "@lidlift/core/stats/play-filter";
import { getPlayerStats } from "@lidlift/core/stats/player-stats";
import type { IconName } from "@lidlift/ui/icon";
import type { Choice } from "./choice-row";
import { describeFilterValue, LABEL_READERS } from "./describe-filter-value";

/** A filter field whose value is chosen from a list. */
export interface Facet {
	field: FilterField;
	label: string;
	icon: IconName;
	/** The name of the empty value. */
	emptyLabel: string;
	/** Set for a field that takes several values, to say how they combine. */
	multipleHint?: string;
	/** Has a chip even while its value is empty. */
	isPinned?: boolean;
	listChoices: (plays: readonly Play[], library: Library) => Choice[];
}

function toChoice({ key, name, plays }: PlayGroup): Choice {
	return { value: key, name, playCount: plays.length };
}

function toNamedChoices(
	field: FilterField,
	groups: PlayGroup[],
	library: Library,
): Choice[] {
	return groups.map((group) =>
		toChoice({
			...group,
			name: describeFilterValue(field, group.key, library),
		}),
	);
}

export const FACETS: Facet[] = [
	{
		field: "game",
		label: "Game",
		icon: "dice-5-outline",
		emptyLabel: "All games",
		multipleHint: "Plays of any game that you tick.",
		isPinned: true,
		listChoices: (plays, { games }) =>
			[...tallyPlays(plays)].map(([value, { playCount }]) => ({
				value,
				name: games.get(value)?.name ?? "",
				playCount,
			})),
	},
	{
		field: "player",
		label: "Player",
		icon: "account-outline",
		emptyLabel: "Anyone",
		multipleHint: "Plays with everyone that you tick.",
		isPinned: true,
		listChoices: (plays, { people, account }) =>
			getPlayerStats(plays).map((stats) => ({
				value: stats.key,
				name: seatName(stats.player, people, account.profile.id),
				playCount: stats.plays.length,
			})),
	},
	{
		field: "playerCount",
		label: "Player count",
		icon: "account-multiple-outline",
		emptyLabel: "Any number",
		listChoices: (plays, library) =>
			toNamedChoices(
				"playerCount",
				groupPlays(plays, (play) => [play.participants.length]).sort(
					compareNumericKeys,
				),
				library,
			),
	},
	{
		field: "mode",
		label: "Kind of play",
		icon: "sword-cross",
		emptyLabel: "Any kind",
		listChoices: (plays: readonly Play[], library: Library): Choice[] => {
			const botIds = getBotIds(library);
			return toNamedChoices(
				"mode",
				groupPlays(plays, (play) => [getPlayMode(play, botIds)]),
				library,
			);
		},
	},
	{
		field: "place",
		label: "Place",
		icon: "map-marker-outline",
		emptyLabel: "Anywhere",
		listChoices: (plays) =>
			groupPlays(plays, LABEL_READERS.place).map(toChoice),
	},
	{
		field: "tag",
		label: "Tag",
		icon: "tag-outline",
		emptyLabel: "Any tag",
		listChoices: (plays) => groupPlays(plays, LABEL_READERS.tag).map(toChoice),
	},
	{
		field: "variant",
		label: "Variant",
		icon: "map-outline",
		emptyLabel: "Any variant",
		listChoices: (plays) =>
			groupPlays(plays, LABEL_READERS.variant).map(toChoice),
	},
];
