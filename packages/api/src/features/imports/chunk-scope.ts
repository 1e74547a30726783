import type { CopyDetails } from "@lidlift/core/copies/collection";
import type { ImportCounts } from "@lidlift/core/imports/job-schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { Claim } from "./games/choose-game";
import { Summary } from "./summary";

/** Small enough that the person's own edits, and the event loop, never wait long. */
export const CHUNK_SIZE = 500;

export interface EarlierJob {
	createdPlayCount: number;
	/** How many of those plays the current file has unchanged. Counted only for content keys. */
	unchangedPlayCount: number;
}

/** What one attempt at an import remembers from chunk to chunk. */
export class AttemptMemory {
	readonly summary = new Summary();
	/** For each game, the first row that was matched to it. */
	readonly gameClaims = new Map<string, Claim>();
	/** By a source game's match key: the id of the game that it was matched to. */
	readonly matchedGameIds = new Map<string, string>();
	readonly listedGameIds = new Set<string>();
	/** By game id: the records that the source's copies were saved to, and the copies that have none yet. */
	readonly importedCopyIds = new Map<string, string[]>();
	readonly pendingCopies = new Map<string, CopyDetails[]>();
	/** Plays of the account that a play of the source already stands for. */
	readonly claimedPlayIds = new Set<string>();
	/** Likewise for the records of collections, as "collection key". */
	readonly claimedRecordKeys = new Set<string>();
	/** The importer's other jobs with the same kind of source, by id. Only what they wrote gets corrections. */
	readonly earlierJobs = new Map<string, EarlierJob>();
	/** By job id: the plays that an earlier job created from rows that the file no longer has. */
	readonly orphanedPlayIds = new Map<string, string[]>();
}

/** The transaction in which one chunk is saved. */
export interface ChunkScope extends AttemptMemory {
	db: Database;
	jobId: string;
	/** Locked until the transaction ends. */
	viewer: Profile;
	/** Stored with the chunk, so that they stay true through a crash. */
	counts: ImportCounts;
}

export type JobScope = Pick<ChunkScope, "db" | "viewer" | "jobId">;

/** The transaction in which one chunk of an import is undone. */
export interface UndoScope extends JobScope {
	/** An edit with a later timestamp was made after the import. */
	startedAt: number;
}
