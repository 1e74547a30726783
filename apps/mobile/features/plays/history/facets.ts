import type { Library } from "@lidlift/core/library";
import { getPlaceStats } from "@lidlift/core/plays/place-stats";
import { seatName } from "@lidlift/core/plays/seats";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import { countPlaysBy } from "@lidlift/core/stats/activity";
import {
	describePeriod,
	inPeriod,
	periodAround,
} from "@lidlift/core/stats/period";
import { getOtherPlayerStats } from "@lidlift/core/stats/player-stats";
import type { Choice } from "./choice-sheet";

export interface Facet {
	param: "game" | "player" | "period" | "place";
	label: string;
	/** The choice that turns the filter off. */
	all: string;
	choices: (library: Library) => Choice[];
}

export const facets: Facet[] = [
	{
		param: "game",
		label: "Game",
		all: "All games",
		choices: ({ plays, games }) =>
			[...tallyPlays(plays)].map(([value, { playCount }]) => ({
				value,
				name: games.get(value)?.name ?? "",
				playCount,
			})),
	},
	{
		param: "player",
		label: "Player",
		all: "Anyone",
		choices: ({ plays, people, account }) =>
			getOtherPlayerStats(plays, account.profile.id).map(
				({ key, player, playCount }) => ({
					value: key,
					name: seatName(player, people),
					playCount,
				}),
			),
	},
	{
		param: "period",
		label: "Period",
		all: "All time",
		choices: ({ plays }: Library): Choice[] => {
			const months = [
				...countPlaysBy(plays, (day) => periodAround(day, "month")),
			];
			return [...countPlaysBy(plays, (day) => periodAround(day, "year"))]
				.flatMap((year) => [
					year,
					...months.filter(([month]) => inPeriod(month, year[0])),
				])
				.map(([value, playCount]) => ({
					value,
					name: describePeriod(value),
					playCount,
				}));
		},
	},
	{
		param: "place",
		label: "Place",
		all: "Anywhere",
		choices: ({ plays }) =>
			getPlaceStats(plays).map(({ key, name, playCount }) => ({
				value: key,
				name,
				playCount,
			})),
	},
];
