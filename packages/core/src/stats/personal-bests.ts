import { summarizeIncrementally } from "../plays/added-plays";
import type { Participant, Play } from "../plays/schemas";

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
	/** For each game and kind, the play that first reached the record. Newest first. */
	standing: readonly OwnScore[];
	/** Plays that beat an earlier record when they were played. */
	recordPlayIds: ReadonlySet<string>;
}

const NO_BESTS: PersonalBests = { standing: [], recordPlayIds: new Set() };

/** `plays` must be newest first, and newer than the plays that `earlierBests` covers. */
export function findPersonalBests(
	plays: readonly Play[],
	profileId: string,
	earlierBests = NO_BESTS,
): PersonalBests {
	const records = {
		highest: new Map<string, OwnScore>(),
		lowest: new Map<string, OwnScore>(),
	};
	const standing = new Set([...earlierBests.standing].reverse());
	const recordPlayIds = new Set(earlierBests.recordPlayIds);
	for (const score of standing)
		records[score.kind].set(score.play.gameId, score);

	for (const play of [...plays].reverse()) {
		const score = ownScore(play, profileId);
		if (!score) continue;
		const record = records[score.kind].get(play.gameId);
		if (record && !beats(score.total, record.total, score.kind)) continue;
		if (record) {
			standing.delete(record);
			recordPlayIds.add(play.id);
		}
		standing.add(score);
		records[score.kind].set(play.gameId, score);
	}
	return { standing: [...standing].reverse(), recordPlayIds };
}

/** Returns a `findPersonalBests` that reads only the new plays, when they were added in front of its previous argument. */
export function createPersonalBestsFinder(
	profileId: string,
): (plays: readonly Play[]) => PersonalBests {
	return summarizeIncrementally<PersonalBests>((plays, earlierBests) =>
		findPersonalBests(plays, profileId, earlierBests),
	);
}

/** `bests` may cover an earlier version of the score's play. A game's first score beats nothing, even when it is corrected. */
export function isPersonalBest(
	{ play, kind, total }: OwnScore,
	{ standing, recordPlayIds }: PersonalBests,
): boolean {
	const record = standing.find(
		(best) => best.play.gameId === play.gameId && best.kind === kind,
	);
	if (!record || !beats(total, record.total, kind)) return false;
	return record.play.id !== play.id || recordPlayIds.has(play.id);
}
