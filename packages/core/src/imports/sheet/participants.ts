import type { CsvRow } from "../../csv/read-table";
import { guestKey } from "../../guests/guest-index";
import type { SourceParticipant } from "../batch";

export type NamedParticipant = SourceParticipant & { name: string };

export type DetailField =
	"score" | "rank" | "role" | "team" | "turnOrder" | "isNewPlayer";

/** What a layout reads from one row, or from all the rows of a play. */
export interface PlayDraft {
	participants: NamedParticipant[];
	/** Cells of winner columns that apply to the whole play. */
	results: string[];
	/** Cells that could not be assigned to a participant. */
	unassigned: { field: DetailField; cell: string }[];
	/** Cells that say more than their number, such as "Ana: 2f". */
	notes: string[];
}

export interface PlayRows extends PlayDraft {
	rows: [CsvRow, ...CsvRow[]];
}

const PLACEHOLDER_NAME = /^(anonymous( player)?|guests?|others?|gast)$/i;

export function isPlaceholderName(name: string): boolean {
	return PLACEHOLDER_NAME.test(name);
}

export function createParticipant(name: string): NamedParticipant {
	return { who: isPlaceholderName(name) ? "anonymous" : "guest", name };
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
