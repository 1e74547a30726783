import type { CsvRow } from "../../csv/read-table";
import { guestKey } from "../../guests/guest-index";
import { limits } from "../../limits";
import type { SourceParticipant } from "../batch";
import { startsWithGivenName } from "./given-names";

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

// A comma before a digit is a decimal mark, and a plus sign before one is part of a sum. Nothing separates inside brackets.
const NAME_SEPARATOR =
	/(?:[;|/\n&、]|,(?!\d)|\+(?=\s*\p{L})|\s(?:and|und|et|y|vs\.?)\s)(?<!\([^()]{0,60})/iu;
const RANK_AND_NAME = /^(\d\d?)[.)]\s*(\p{L}.*)$/u;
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
	if (!/\d/.test(text)) return { who: "guest", name: text };
	if (/^\d+$/.test(text)) return { who: "guest", name: `Player ${text}` };
	const [, rank, rankedName] = RANK_AND_NAME.exec(text) ?? [];
	if (rankedName)
		return { ...parsePlayer(rankedName, isInList), rank: Number(rank) };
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

/** "Ana, Ben", "Ana+Ben", "Ana (42) & Ben (37)", "Ana: 42; Ben: 37", "['Ana', 'Ben']". */
export function parsePlayers(cell: string): NamedParticipant[] {
	const parts = cell
		.split(NAME_SEPARATOR, 2 * limits.playersPerPlay)
		.map((part) => part.trim().slice(0, limits.nameLength))
		.map((part) =>
			cell.startsWith("[") ? part.replace(LIST_SYNTAX, "") : part,
		)
		.filter(Boolean);
	return parts.flatMap(
		(part) => parseTeam(part) ?? parsePlayer(part, parts.length > 1),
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
