import { difference } from "es-toolkit";
import type { Play } from "@lidlift/core/plays/schemas";
import { lockPlays, type StoredPlay } from "../../plays/repository";
import { CHUNK_SIZE, type ChunkScope, type EarlierJob } from "../chunk-scope";
import { pairParticipants } from "../plays/pair-participants";
import { listCreatedPlayIds, readCreatingJobIds } from "../plays/repository";

/** True if the file is probably a later version of the job's: about half of the job's plays, or more, are unchanged in it. */
function isSameFile({
	createdPlayCount,
	unchangedPlayCount,
}: EarlierJob): boolean {
	return createdPlayCount <= 2 * unchangedPlayCount + 1;
}

/** The plays of earlier versions of the file whose rows are no longer in it. */
async function lockOrphanedPlays(scope: ChunkScope): Promise<StoredPlay[]> {
	const { earlierJobs, orphanedPlayIds, claimedPlayIds } = scope;
	for (const [jobId, job] of earlierJobs) {
		const hasOrphans =
			isSameFile(job) && job.unchangedPlayCount < job.createdPlayCount;
		if (hasOrphans && !orphanedPlayIds.has(jobId))
			orphanedPlayIds.set(
				jobId,
				(await listCreatedPlayIds(scope, jobId)).filter(
					(id) => !claimedPlayIds.has(id),
				),
			);
	}
	const ids = [...orphanedPlayIds.values()]
		.flat()
		.filter((id) => !claimedPlayIds.has(id));
	return [...(await lockPlays(scope.db, ids.slice(0, CHUNK_SIZE))).values()];
}

/** Counts the participants who are in both plays with the same result. */
function compareParticipants(source: Play, stored: Play) {
	const pairs = [...pairParticipants(source, stored)];
	const equalPairs = pairs.filter(
		([a, b]) =>
			a.total === b.total && (a.total !== null || a.isWinner === b.isWinner),
	);
	return {
		sharedCount: pairs.length,
		equalScoreCount: equalPairs.filter(([{ total }]) => total !== null).length,
		differenceCount:
			Math.max(source.participants.length, stored.participants.length) -
			equalPairs.length,
	};
}

function hasCorrectedResult(
	source: Play,
	stored: Play,
	job: EarlierJob,
): boolean {
	if (source.gameId !== stored.gameId || source.playedOn !== stored.playedOn)
		return false;
	const { equalScoreCount, differenceCount } = compareParticipants(
		source,
		stored,
	);
	return (
		differenceCount <= 1 &&
		(isSameFile(job) || (equalScoreCount > 0 && source.playedOn !== null))
	);
}

function hasCorrectedGameOrDate(
	source: Play,
	stored: Play,
	job: EarlierJob,
): boolean {
	const isSameGame = source.gameId === stored.gameId;
	if (!isSameFile(job) || isSameGame === (source.playedOn === stored.playedOn))
		return false;
	const { sharedCount, equalScoreCount, differenceCount } = compareParticipants(
		source,
		stored,
	);
	return (
		differenceCount === 0 &&
		(equalScoreCount > 1 ||
			(job.unchangedPlayCount > 0 && (isSameGame || sharedCount > 0)))
	);
}

function isRewrittenRow(source: Play, stored: Play, job: EarlierJob): boolean {
	return (
		isSameFile(job) &&
		job.unchangedPlayCount > 0 &&
		source.gameId === stored.gameId &&
		source.playedOn === stored.playedOn &&
		compareParticipants(source, stored).sharedCount > 0
	);
}

/** The strongest evidence first. */
const MATCHERS = [hasCorrectedResult, hasCorrectedGameOrDate, isRewrittenRow];

/**
 * For new plays without a lasting id: the play that an earlier import created from the row before it was corrected.
 * `sameDayPlays` are the stored plays that share a game and date with one of `sources`.
 */
export async function findCorrectedPlays(
	scope: ChunkScope,
	sources: Play[],
	sameDayPlays: StoredPlay[],
): Promise<Map<Play, StoredPlay>> {
	const { earlierJobs, claimedPlayIds } = scope;
	const matches = new Map<Play, StoredPlay>();
	if (sources.length === 0 || earlierJobs.size === 0) return matches;
	const plays = [...sameDayPlays, ...(await lockOrphanedPlays(scope))];
	const jobIds = await readCreatingJobIds(
		scope,
		plays.map(({ id }) => id),
	);
	const candidates = plays.flatMap((stored) => {
		const job = earlierJobs.get(jobIds.get(stored.id) ?? "");
		return job ? { stored, job } : [];
	});
	for (const isMatch of MATCHERS)
		for (const source of difference(sources, [...matches.keys()])) {
			const match = candidates.find(
				({ stored, job }) =>
					!claimedPlayIds.has(stored.id) && isMatch(source, stored, job),
			);
			if (!match) continue;
			matches.set(source, match.stored);
			claimedPlayIds.add(match.stored.id);
		}
	return matches;
}
