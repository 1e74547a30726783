import type { CsvRow } from "../../csv/read-table";
import { guestKey } from "../../guests/guest-index";
import { limits } from "../../limits";
import type { SourceParticipant } from "../batch";
import { startsWithGivenName } from "./given-names";
import { parseRank } from "./verdicts";

export type NamedParticipant = SourceParticipant & { name: string };

/** What a layout reads from one row, or from all the rows of a play. */
export interface PlayDraft {
	participants: NamedParticipant[];
	/** Cells of winner columns that apply to the whole play. */
	results: string[];
	/** Cells that could not be assigned to a participant. */
	unassigned: { field: "score" | "rank" | "role" | "team"; cell: string }[];
	/** Cells that say more than their number, such as "Ana: 2f". */
	notes: string[];
}

export interface PlayRows extends PlayDraft {
	rows: [CsvRow, ...CsvRow[]];
}

// A comma before a digit is a decimal mark, except before "2nd", and a plus sign before one is part of a sum. Nothing separates inside brackets.
const NAME_SEPARATOR =
	/(?:[;|/\n&、]|,(?!\d)|,(?=\d\d?(?:st|nd|rd|th)\b)|\+(?=\s*\p{L})|\s(?:and|und|et|y|vs\.?)\s)(?<!\([^()]{0,60})/iu;
const RANK_AND_NAME = /^(\d\d?(?=[.)])|[🥇🥈🥉])[.)]?\s*(\p{L}.*)$/u;
/** Only for a list, because one name can start with an ordinal: "1st Legion". */
const ORDINAL_AND_NAME =
	/^(\d\d?(?:st|nd|rd|th)|#\d\d?)(?: place)?[\s:.)-]+(\p{L}.*)$/iu;
/** "Ana > Ben". An arrow can be the order of play, and angle brackets hold an address or markup. */
const RANK_SEPARATOR = /(?<![-=]|<[^>]{0,200})>/;
const TIE_SEPARATOR = /=(?=\s*\p{L})/gu;
const TEAM_AND_MEMBERS = /^([^(]+) \(([^()]+)\)$/;
const NAME_AND_SCORE =
	/^(.*?\p{L}.*?)(\s*[:=(]\s*|\s+-\s+|\s+)([-−]?\d[\d.,+-]*)\s*(?:pts|points)?\)?$/u;
export const WINNER_MARK = /(?<=.)(\*|🏆|👑|\((w|won|winner)\))$/iu;
const LIST_SYNTAX = /^[\s["']+|[\s\]"']+$/g;

function parsePlayer(text: string, isInList: boolean): NamedParticipant {
	if (WINNER_MARK.test(text))
		return {
			...parsePlayer(text.replace(WINNER_MARK, "").trim(), isInList),
			isWinner: true,
		};
	const [, rank = "", rankedName] =
		RANK_AND_NAME.exec(text) ??
		(isInList ? ORDINAL_AND_NAME.exec(text) : null) ??
		[];
	if (rankedName)
		return { ...parsePlayer(rankedName, isInList), rank: parseRank(rank) };
	if (!/\d/.test(text)) return { who: "guest", name: text };
	if (/^\d+$/.test(text)) return { who: "guest", name: `Player ${text}` };
	const [, name = "", mark = "", score] = NAME_AND_SCORE.exec(text) ?? [];
	// With only a space before it, the number of "Player 2" is part of the name.
	const isScore =
		mark.trim() || (isInList && !/^(player|guest|bot|team)$/i.test(name));
	return score && isScore
		? { who: "guest", name, score }
		: { who: "guest", name: text };
}

/** "Spies (Ana, Ben)". Undefined for other text. */
export function parseTeam(text: string): NamedParticipant[] | undefined {
	const [, team, list] = TEAM_AND_MEMBERS.exec(text) ?? [];
	const members = list ? parsePlayers(list) : [];
	return members.length > 1 &&
		members.some(({ name }) => startsWithGivenName(name)) &&
		!startsWithGivenName(text)
		? members.map((member) => ({ ...member, team }))
		: undefined;
}

function parseList(cell: string, isInRanking = false): NamedParticipant[] {
	const parts = cell
		.split(NAME_SEPARATOR, 2 * limits.playersPerPlay)
		.map((part) => part.trim().slice(0, limits.nameLength))
		.map((part) =>
			cell.startsWith("[") ? part.replace(LIST_SYNTAX, "") : part,
		)
		.filter(Boolean);
	return parts.flatMap(
		(part) =>
			parseTeam(part) ?? parsePlayer(part, isInRanking || parts.length > 1),
	);
}

/** "Ana, Ben", "Ana+Ben", "Ana (42) & Ben (37)", "Ana: 42; Ben: 37", "['Ana', 'Ben']", "1st Ana, 2nd Ben", "Ana > Ben = Cy". */
export function parsePlayers(cell: string): NamedParticipant[] {
	const groups = cell.includes(">")
		? cell.split(RANK_SEPARATOR, limits.playersPerPlay + 1)
		: [];
	const isRanking =
		groups.length > 1 && groups.every((group) => /\p{L}/u.test(group));
	if (!isRanking) return parseList(cell);
	return groups.flatMap((group, index) =>
		parseList(group.replace(TIE_SEPARATOR, ";"), true).map((player) => ({
			...player,
			rank: index + 1,
		})),
	);
}

export function findParticipant(
	participants: NamedParticipant[],
	name: string,
): NamedParticipant | undefined {
	const key = guestKey(name);
	return participants.find((participant) => guestKey(participant.name) === key);
}

/** Adds `player` to `participants`, or fills in the participant of that name. Returns the listed one. */
export function upsertParticipant(
	participants: NamedParticipant[],
	player: NamedParticipant,
): NamedParticipant {
	const existing = findParticipant(participants, player.name);
	if (!existing) {
		participants.push(player);
		return player;
	}
	existing.score ||= player.score;
	existing.rank ??= player.rank;
	existing.role ||= player.role;
	existing.isWinner ||= player.isWinner;
	return existing;
}

export function markWinners(participants: NamedParticipant[]): void {
	for (const participant of participants) participant.isWinner = true;
}
