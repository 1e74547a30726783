import type { Day } from "../days";
import { foldName } from "../names";
import type { Play } from "./schemas";
import { playerKey } from "./seats";

export interface Guest {
	key: string;
	id: string | undefined;
	/** As it was last written. */
	name: string;
	playCount: number;
	lastPlayedOn: Day | null;
}

/** The guests in one person's own plays, given newest first, with their tagged plays counted too. The most played come first. */
export function guestsOf(plays: readonly Play[], loggerId: string): Guest[] {
	const guests = new Map<string, Guest>();
	const ownKeys = new Set<string>();
	for (const play of plays) {
		const counted = new Set<string>();
		for (const seat of play.participants) {
			const key = seat.profileId === null ? playerKey(seat) : null;
			if (key === null || seat.guestName === null || counted.has(key)) continue;
			counted.add(key);
			if (play.createdBy === loggerId) ownKeys.add(key);
			const guest = guests.get(key) ?? {
				key,
				id: seat.guestId ?? undefined,
				name: seat.guestName,
				playCount: 0,
				lastPlayedOn: play.playedOn,
			};
			guest.playCount += 1;
			guests.set(key, guest);
		}
	}
	return [...guests.values()]
		.filter(({ key }) => ownKeys.has(key))
		.sort((a, b) => b.playCount - a.playCount);
}

/** Those with a word that starts as typed, whatever the case, accents and spaces. An exact match leads. */
export function suggestByName<Named extends { name: string }>(
	candidates: readonly Named[],
	typed: string,
): Named[] {
	const wanted = foldName(typed);
	const exact: Named[] = [];
	const others: Named[] = [];
	for (const candidate of candidates) {
		const name = foldName(candidate.name);
		if (name === wanted) exact.push(candidate);
		else if (` ${name}`.includes(` ${wanted}`)) others.push(candidate);
	}
	return [...exact, ...others];
}
