import { randomUUID } from "node:crypto";
import dayjs from "dayjs";
import { addToDay, today, type Day } from "@lidlift/core/days";
import type { NewPlay } from "@lidlift/core/plays/rounds";
import type { Dice } from "./dice";
import type { SampleCatalog } from "./sample-catalog";
import type { SamplePerson } from "./sample-people";
import { sampleResult, type Player } from "./sample-result";
import { scoreSheets } from "./score-sheets";

interface Host extends SamplePerson {
	id: string;
	friendIds: string[];
	ownedIds: Set<string>;
}

const DAYS = 365;

const NOTES = [
	"Came down to the very last turn.",
	"First time for one of us, so we played the opening with open hands.",
	"We had a rule wrong until halfway. Rematch promised.",
	"Pizza arrived in the middle. Nobody noticed.",
];

function gatherTable(host: Host, dice: Dice): Player[] {
	const friendIds = host.friendIds.filter((_, rank) =>
		dice.chance(rank === 0 ? 55 : 20),
	);
	const guests = new Set<string>();
	const size = dice.between(2, 4);
	while (1 + friendIds.length + guests.size < size)
		guests.add(dice.favor(host.guests));
	return [
		...[host.id, ...friendIds].map((profileId) => ({ profileId })),
		...[...guests].map((guestName) => ({ guestName })),
	];
}

function gameNight(
	host: Host,
	playedOn: Day,
	catalog: SampleCatalog,
	dice: Dice,
): NewPlay[] {
	const players = gatherTable(host, dice);
	const place = dice.favor(host.places);
	const playable = scoreSheets.filter(({ game }) =>
		host.ownedIds.has(catalog.named(game).id),
	);
	const sheets = new Set(
		Array.from({ length: dice.between(1, 2) }, () => dice.favor(playable)),
	);

	return [...sheets].flatMap((sheet) => {
		const game = catalog.named(sheet.game);
		const expansionIds =
			sheet.expansion && dice.chance(35)
				? [catalog.named(sheet.expansion).id]
				: [];
		const firstId = randomUUID();
		return Array.from(
			{ length: sheet.inRounds ? dice.between(2, 3) : 1 },
			(_, round) => ({
				...sampleResult(sheet, players, dice),
				id: round ? randomUUID() : firstId,
				roundOf: round ? firstId : null,
				gameId: game.id,
				expansionIds,
				playedOn,
				place,
				durationMin:
					5 *
					Math.ceil(((game.playMinutes ?? 45) * dice.between(70, 120)) / 500),
				notes: dice.chance(10) ? dice.favor(NOTES) : null,
			}),
		);
	});
}

/** A year of game nights. The keenest hosts had their last one today. */
export function samplePlays(
	host: Host,
	catalog: SampleCatalog,
	dice: Dice,
): NewPlay[] {
	return Array.from({ length: DAYS }, (_, index) => DAYS - 1 - index).flatMap(
		(daysAgo) => {
			const day = addToDay(today(), -daysAgo, "day");
			const isWeekend = [0, 5, 6].includes(dayjs(day).day());
			const hosts =
				(daysAgo === 0 && host.hostsPercent > 20) ||
				dice.chance(host.hostsPercent * (isWeekend ? 1.7 : 0.5));
			const plays = hosts ? gameNight(host, day, catalog, dice) : [];
			return plays.map((play, order) => ({
				...play,
				loggedAt: dayjs()
					.subtract(daysAgo, "day")
					.subtract(plays.length - order, "minute")
					.toISOString(),
			}));
		},
	);
}
