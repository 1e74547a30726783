import { guestPlayer, type Player } from "../plays/seats";

/** Returns "Opponent n" with the lowest n that none of `players` has. It gets no guest record and no statistics. */
export function createAnonymousOpponent(players: readonly Player[]): Player {
	const names = new Set(players.map(({ guestName }) => guestName));
	let number = 1;
	while (names.has(`Opponent ${number}`)) number++;
	return { ...guestPlayer(`Opponent ${number}`), isAnonymous: true };
}
