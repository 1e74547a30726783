import { z } from "zod";
import { id, instant } from "../field-schemas";

/** The code of a job that failed because the server has no working BoardGameGeek token. */
export const BGG_NOT_CONNECTED = "bgg_not_connected";

export const importSource = z.enum([
	"bgg",
	"csv",
	"bgstats",
	"bgcatalog",
	"lidlift",
]);
export type ImportSource = z.infer<typeof importSource>;

const importStep = z.object({
	name: z.enum(["read", "games", "plays", "photos"]),
	done: z.int(),
	total: z.int().nullable(),
	/** Why the step is taking long. */
	note: z.string().nullable(),
});
export type ImportStep = z.infer<typeof importStep>;

export const importCounts = z.object({
	owned: z.int(),
	wishlist: z.int(),
	ratings: z.int(),
	plays: z.int(),
	/** These two come only from our own archive, and are absent when 0. */
	rulebooks: z.int().optional(),
	questions: z.int().optional(),
});
export type ImportCounts = z.infer<typeof importCounts>;

const skipGroup = z.object({
	reason: z.string(),
	count: z.int(),
	names: z.array(z.object({ name: z.string(), count: z.int() })),
});
export type SkipGroup = z.infer<typeof skipGroup>;

const unmatchedGame = z.object({
	/** The manual game that the name became. */
	gameId: id,
	name: z.string(),
	reason: z.string(),
	/** The name of the catalog game that it has since been linked to. */
	linkedTo: z.string().nullable(),
});
export type UnmatchedGame = z.infer<typeof unmatchedGame>;

export const importHeadline = z.object({
	id,
	profileId: id,
	source: importSource,
	/** The username, or the file's name. */
	name: z.string(),
	state: z.enum(["queued", "running", "done", "failed"]),
	createdAt: instant,
	/** Games put on the shelf or wishlist, and plays. */
	added: z.int(),
	skipped: z.int(),
	counts: importCounts,
	/** The corrections that wait for a decision. */
	correctionCount: z.int(),
	/** Only for a job that was started with `isPreview`. Once it is done, its upload can be previewed and imported. */
	preview: z.object({ uploadId: id.nullable() }).optional(),
	/** Why it failed. */
	code: z.string().nullable(),
	message: z.string().nullable(),
});
export type ImportHeadline = z.infer<typeof importHeadline>;

export const importJob = importHeadline.extend({
	/** The steps begun so far. Until the job is done, the last is the one in progress. */
	steps: z.array(importStep),
	unmatched: z.array(z.string()),
	unmatchedGames: z.array(unmatchedGame),
	/** More than the lists hold, for a very large file. */
	unmatchedCount: z.int(),
	skips: z.array(skipGroup),
	remarks: z.array(z.string()),
	canRetry: z.boolean(),
});
export type ImportJob = z.infer<typeof importJob>;

export function isUnderWay({ state }: Pick<ImportJob, "state">): boolean {
	return state === "queued" || state === "running";
}
