import type { CsvRow } from "../../csv/read-table";
import { guestKey } from "../../guests/guest-index";
import { memoizeByText } from "../../memoize-by-text";
import { foldName } from "../../names";
import { findReadySheet } from "../../score-sheets/find-ready-sheet";
import { MAX_LISTED_PEOPLE } from "../mapping-schemas";
import { startsWithGivenName } from "./given-names";
import { findPlayerSlots } from "./layouts/player-slots";
import { parseNewWinners } from "./match-winners";
import { parsePlayers } from "./parse-players";
import type { RowReader } from "./row-reader";

const COLORS = "red blue green yellow orange purple pink brown white black";

/** The normalized words of a game's roles and of the colors, between spaces. */
const getSideWords = memoizeByText((name): string => {
	const roles = findReadySheet({ name })?.roles ?? [];
	return ` ${foldName([COLORS, ...roles].join(" "))} `;
});

/**
 * The words that would become people only because a winner column has them. A person needs more evidence: a given name,
 * a mention in or beside a player column, or a second win under a name that is not a side's.
 */
export function findUncertainWinners(
	reader: RowReader,
	rows: Iterable<CsvRow>,
	defaultGameName: string,
): string[] {
	const slots = findPlayerSlots(reader).slots.filter(
		({ holdsOnlyNames }) => !holdsOnlyNames,
	);
	if (slots.length === 0) return [];
	const namesByKey = new Map<string, string>();
	const personKeys = new Set<string>();
	for (const row of rows) {
		const players = reader.all(row, "player").flatMap(parsePlayers);
		for (const { name } of players) personKeys.add(guestKey(name));
		const gameName = reader.getGameName(row) || defaultGameName;
		const sideWords = getSideWords(gameName);
		for (const { index } of slots)
			for (const { name } of parseNewWinners(reader.getCell(row, index))) {
				const key = guestKey(name);
				const isRepeatWinner =
					namesByKey.has(key) && !sideWords.includes(` ${foldName(name)} `);
				if (isRepeatWinner || players.length > 0 || startsWithGivenName(name))
					personKeys.add(key);
				if (name !== gameName && name.length > 1) namesByKey.set(key, name);
			}
	}
	return [...namesByKey]
		.flatMap(([key, name]) => (personKeys.has(key) ? [] : name))
		.slice(0, MAX_LISTED_PEOPLE);
}
