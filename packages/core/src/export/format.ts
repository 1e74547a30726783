import { z } from "zod";
import { gameFacts } from "../games/schemas";
import { participantDetailSchemas, playDetailSchemas } from "../plays/schemas";
import { shelfStatus } from "../shelf/schemas";
import type { ArchivePart } from "./routes";

export const FORMAT_NAME = "lidlift";

/** Raise it only with a reader for every earlier version: people keep these files for years. */
export const FORMAT_VERSION = 1;

/** The `collection` names of the archive's records that are no synced collection. docs/export.md lists their fields. */
export const ACCOUNT_RECORDS = {
	block: "blocks",
	mailOptOut: "mailOptOuts",
	barcode: "barcodes",
	nightReply: "nightReplies",
} as const;

export const exportFiles = {
	games: "games.csv",
	plays: "plays.csv",
	json: "lidlift.json",
	archive: "lidlift.zip",
} as const;

/** It has facts only if it is another person's manual game, for which `games` may have no row. */
const namedGame = gameFacts.partial().extend({
	isExpansion: z.boolean().optional(),
	id: z.string().nullable(),
	name: z.string(),
	year: z.number().nullable(),
	externalId: z.number().nullable(),
	isManual: z.boolean(),
});
export type NamedGame = z.infer<typeof namedGame>;

const exportedGame = namedGame.extend({
	...gameFacts.omit({ name: true, year: true }).shape,
	isExpansion: z.boolean(),
	/** The shelf's title for the game. This and the next three are missing from an archive that 1.0 wrote. */
	ownName: z.string().nullish(),
	coverUrl: z.string().nullish(),
	baseGame: namedGame.nullish(),
	/** The names of the fields whose values are the shelf's own. */
	ownFields: z.array(z.string()).optional(),
	/** Null, with the status, for a game that is only rated, noted or played. */
	shelf: z.enum(["personal", "household", "kept aside"]).nullable(),
	status: shelfStatus.nullable(),
	tags: z.array(z.string()),
	addedAt: z.string().nullable(),
	rating: z.number().nullable(),
	favorite: z.boolean(),
	privateNote: z.string().nullable(),
});
export type ExportedGame = z.infer<typeof exportedGame>;

const exportedPlayer = z.object({
	name: z.string(),
	kind: z.enum(["me", "friend", "guest", "anonymous"]),
	/** Tells guests of one name apart. */
	guestId: z.string().optional(),
	...participantDetailSchemas,
	/** One for each of the play's categories. */
	scores: z.array(z.number().nullable()),
	total: z.number().nullable(),
	/** Null in a play with no result. */
	outcome: z.enum(["win", "loss"]).nullable(),
	/** The finishing position, entered or derived. An import ignores it. */
	rank: z.number().nullable(),
	/** The participant's own `rank` field. */
	enteredRank: participantDetailSchemas.rank,
});
export type ExportedPlayer = z.infer<typeof exportedPlayer>;

const exportedPlay = z.object({
	id: z.string().nullable(),
	game: namedGame,
	expansions: z.array(namedGame.partial().required({ name: true })),
	playedOn: z.string().nullable(),
	loggedAt: z.string().nullable(),
	/** Null for the person's own plays. */
	taggedBy: z.string().nullable(),
	...playDetailSchemas,
	/** For plays.csv. An archive has the campaign in `records`. */
	campaignName: z.string().optional(),
	/** True if a winner does not have the best total. An import ignores it. */
	isOverruled: z.boolean().optional(),
	roundOf: z.string().nullable(),
	/** The photo's path in the archive. */
	photo: z.string().nullable(),

	players: z.array(exportedPlayer),
});
export type ExportedPlay = z.infer<typeof exportedPlay>;

/** A record of a collection. In `fields`, a person is "me" or "@handle", and a game is a key of `games`. */
const exportedRecord = z.object({
	collection: z.string(),
	fields: z.record(z.string(), z.unknown()),
	games: z.record(z.string(), namedGame),
	/** Display names by "@handle". */
	people: z.record(z.string(), z.string()).optional(),
});
export type ExportedRecord = z.infer<typeof exportedRecord>;

/** An import restores none of this. Only `handle` and `displayName` are in an archive that 1.0 or 1.1.0 wrote. */
const exportedProfile = z.object({
	handle: z.string(),
	displayName: z.string(),
	email: z.string(),
	friends: z.array(z.object({ handle: z.string(), displayName: z.string() })),
	/** The household's games that this member brought or added, each with the status that they would get back on leaving. */
	householdGames: z.array(
		z.object({ gameId: z.string(), name: z.string(), status: shelfStatus }),
	),
	/** Without their tokens, which would give whoever has the archive access. */
	links: z.array(
		z.object({
			kind: z.string(),
			title: z.string().nullable(),
			createdAt: z.string(),
		}),
	),
	/** `name` is a file's name or a BoardGameGeek username. */
	imports: z.array(
		z.object({ source: z.string(), name: z.string(), createdAt: z.string() }),
	),
});
export type ExportedProfile = z.infer<typeof exportedProfile>;

export const exportedData = z.object({
	profile: exportedProfile.partial().optional(),
	/** Missing from an archive that 1.0 wrote. */
	records: z.array(exportedRecord).optional(),
	games: z.array(exportedGame),
	plays: z.array(exportedPlay),
});
export type ExportedData = z.infer<typeof exportedData>;

export function getArchiveName({ part, partCount }: ArchivePart): string {
	return partCount === 1
		? exportFiles.archive
		: `lidlift-${part}-of-${partCount}.zip`;
}
