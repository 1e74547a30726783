import type { Participant, Play } from "../shapes/play";

/** Plays marked lowest-wins keep a record of their own. */
export type RecordKind = "highest" | "lowest";

export const recordLabels: Record<RecordKind, string> = {
	highest: "Best score",
	lowest: "Lowest score",
};

export function getRecordKind(play: Play): RecordKind {
	return play.rule === "lowest" ? "lowest" : "highest";
}

/** One person's score in one finished play. */
export interface OwnScore {
	play: Play;
	seat: Participant;
	kind: RecordKind;
	total: number;
}

export function ownScore(play: Play, profileId: string): OwnScore | null {
	if (play.unfinished) return null;
	const seat = play.participants.find((one) => one.profileId === profileId);
	if (!seat || seat.total === null) return null;
	return {
		play,
		seat,
		kind: getRecordKind(play),
		total: seat.total,
	};
}

export function beats(
	score: number,
	record: number,
	kind: RecordKind,
): boolean {
	return kind === "lowest" ? score < record : score > record;
}

export interface PersonalBests {
	/** For each game and kind, the play that first reached the record. */
	standing: OwnScore[];
	/** Plays that beat an earlier record when they were played. */
	recordPlayIds: Set<string>;
}

/** From plays that are newest first. */
export function findPersonalBests(
	plays: readonly Play[],
	profileId: string,
): PersonalBests {
	const records = {
		highest: new Map<string, OwnScore>(),
		lowest: new Map<string, OwnScore>(),
	};
	const recordPlayIds = new Set<string>();
	for (const play of [...plays].reverse()) {
		const score = ownScore(play, profileId);
		if (!score) continue;
		const record = records[score.kind].get(play.gameId);
		if (record && !beats(score.total, record.total, score.kind)) continue;
		if (record) recordPlayIds.add(play.id);
		records[score.kind].set(play.gameId, score);
	}
	return {
		standing: [...records.highest.values(), ...records.lowest.values()],
		recordPlayIds,
	};
}

/** A first score beats nothing, so it is not celebrated. `plays` may hold `play` itself. */
export function isPersonalBest(
	play: Play,
	plays: readonly Play[],
	profileId: string,
): boolean {
	const rivals = plays.filter(
		(other) => other.gameId === play.gameId && other.id !== play.id,
	);
	return findPersonalBests([play, ...rivals], profileId).recordPlayIds.has(
		play.id,
	);
}
