import { z } from "zod";
import { VERSION_MODULUS } from "./digests";
import { SET_NAMES } from "./record-sets";

export const MAX_BUCKET_COUNT = 4096;

export const setParams = z.object({ name: z.enum(SET_NAMES) });

export const version = z
	.int()
	.min(0)
	.max(VERSION_MODULUS - 1);

/** A restore of the database from a backup. Both times are in Unix milliseconds. */
export const restore = z.object({
	restoredAt: z.int(),
	/** The time of the last queued edit that the backup contains. */
	backupAt: z.int(),
});
export type Restore = z.infer<typeof restore>;

export const manifest = z.object({
	/** By set name. An app ignores the sets that it does not know. */
	sets: z.record(z.string(), z.object({ digest: version, count: z.int() })),
	/** Oldest first. */
	restores: z.array(restore),
});
export type Manifest = z.infer<typeof manifest>;
export type SetSummary = Manifest["sets"][string];

export const changesRequest = z.object({
	bucketCount: z.int().min(1).max(MAX_BUCKET_COUNT).default(1),
	buckets: z
		.array(z.int().min(0).max(MAX_BUCKET_COUNT))
		.max(MAX_BUCKET_COUNT)
		.default([0]),
	/** The versions that the caller has cached in `buckets`. */
	versions: z.array(version).default([]),
});
export type ChangesRequest = z.infer<typeof changesRequest>;

export const changesPage = z.object({
	/** The records in the requested buckets whose versions the caller lacks. */
	records: z.array(z.tuple([version, z.unknown()])),
	/** The caller's versions that are no longer in the set. */
	staleVersions: z.array(version),
	/** The page is full. Repeat the request with its versions added. */
	hasMore: z.boolean(),
});
