import { addToDay } from "@lidlift/core/days";
import { STARTER_ENTRIES } from "@lidlift/core/starter/starter-entries";
import type {
	BggCopy,
	BggPlay,
	BggThing,
	BggThings,
	BggUser,
} from "./bgg-data";

// Far above BoardGameGeek's real ids, for the games whose real one we don't have.
const MADE_UP_ID = 9_000_000;

/** Not in the starter list, so that the catalog has something to grow by. */
const INVENTED: BggThing[] = [
	{
		id: 8_000_001,
		name: "Lantern Ferry",
		alternateNames: ["Laternenfähre"],
		year: 2024,
		minPlayers: 2,
		maxPlayers: 5,
		minutes: 40,
		weight: 1.85,
		usersRated: 640,
	},
	{
		id: 8_000_002,
		name: "Lantern Ferry: Night Market",
		baseIds: [8_000_001],
		year: 2025,
		minPlayers: 2,
		maxPlayers: 6,
		minutes: 50,
	},
	{
		id: 8_000_003,
		name: "Wingspan: Garden Visitors",
		baseIds: [266_192],
		year: 2025,
	},
];

const GUESTS = ["Marta", "Theo", "Priya", "Jonas", "Wen"];
const PLACES = ["Home", "Marta's", "Games club"];

function samplePlay(thing: BggThing, number: number): BggPlay {
	const seats = Math.min(
		thing.maxPlayers ?? 4,
		(thing.minPlayers ?? 2) + 1 + (number % 2),
		5,
	);
	const scores = Array.from(
		{ length: seats },
		(_, seat) => 30 + ((number * 37 + seat * 23) % 61),
	);
	return {
		id: 50_000 - number,
		thingId: thing.id,
		date: addToDay("2026-12-20", -2 * number, "day"),
		length: thing.minutes ?? 0,
		location: PLACES[number % PLACES.length],
		players: scores.map((score, seat) => ({
			isUser: seat === 0,
			name: seat === 0 ? "Me" : GUESTS[(number + seat) % GUESTS.length],
			score: String(score),
			win: score === Math.max(...scores),
		})),
	};
}

function sampleUser(games: BggThing[], playCount: number): BggUser {
	const played = games.filter((game) => !game.baseIds?.length);
	return {
		collection: games.map((game, index): BggCopy => ({
			id: game.id,
			flags: [index % 8 === 7 ? "wishlist" : "own"],
			rating: index % 3 === 0 ? 6 + (index % 8) / 2 : undefined,
		})),
		// Squares leave some remainders out and repeat others, which makes for favorites.
		plays: Array.from({ length: playCount }, (_, number) =>
			samplePlay(played[number ** 2 % played.length] as BggThing, number),
		),
	};
}

export function makeSampleData(): {
	things: BggThings;
	users: Map<string, BggUser>;
} {
	const starters = STARTER_ENTRIES.map((entry, index): BggThing => ({
		...entry,
		id: entry.externalId ?? MADE_UP_ID + index,
		baseIds: entry.baseExternalIds,
		minutes: entry.playMinutes,
		weight: entry.difficulty,
		usersRated: entry.popularity,
	}));
	return {
		things: new Map(
			[...starters, ...INVENTED].map((thing) => [thing.id, thing]),
		),
		users: new Map([
			[
				"hobbyist",
				sampleUser(
					starters.filter((_, index) => index % 10 === 2),
					260,
				),
			],
			["newcomer", sampleUser([...starters.slice(0, 10), ...INVENTED], 12)],
		]),
	};
}
