import { foldName } from "../../names";
import { guestKey } from "../../plays/seats";
import type { Profile } from "../../profile/schemas";
import type { PlayRows } from "./group-play-rows";
import { readWinners } from "./read-result";
import type { RowReader } from "./row-reader";

export type Importer = Pick<Profile, "displayName" | "handle">;

const MOST_NAMES = 200;
const WORDS_FOR_ME = ["me", "myself", "i", "ich", "moi", "yo", "io", "ik"];

/** Everyone whom the log names, the most frequent first. */
export function listPlayers(
	reader: RowReader,
	groups: Iterable<PlayRows>,
): string[] {
	const players = new Map<string, { name: string; count: number }>();
	for (const rows of groups) {
		const seats = rows.flatMap((row) => row.seats);
		readWinners(reader, rows, seats);
		for (const { name } of seats) {
			const player = players.get(guestKey(name)) ?? { name, count: 0 };
			player.count += 1;
			players.set(guestKey(name), player);
		}
	}
	return [...players.values()]
		.sort((a, b) => b.count - a.count)
		.slice(0, MOST_NAMES)
		.map(({ name }) => name);
}

export function guessMe(
	playerNames: string[],
	{ displayName, handle }: Importer,
): string | null {
	const byName = new Map(playerNames.map((name) => [foldName(name), name]));
	const fullName = foldName(displayName);
	const mine = [
		...WORDS_FOR_ME,
		fullName,
		foldName(handle),
		...fullName.split(" ", 1),
	];
	return mine.map((name) => byName.get(name)).find(Boolean) ?? null;
}
