import type { GameFacts } from "../games/schemas";
import type { ParticipantDetails, PlayDetails } from "../plays/fields";
import type { ShelfStatus } from "../shelf/schemas";
import type { SourceCopy } from "./copy-flags";

/** A game as a source names it. Rows and plays of one game may share the object or repeat it. */
export interface SourceGame extends Partial<GameFacts> {
	name: string;
	/** Our own id, where the source knows it. */
	id?: string | null;
	externalId?: number | null;
	/** The user's title, where the source also gives the game's original `name`. */
	ownName?: string | null;
	coverUrl?: string | null;
	isExpansion?: boolean;
	/** Only our own exports know. With it, manual and catalog games of one name stay apart. */
	isManual?: boolean;
}

/** One row of a collection. Several copies of a game are several rows. */
export interface SourceItem {
	game: SourceGame;
	/** Null keeps the rating, favorite and note, and leaves the game off the shelf. */
	status: ShelfStatus | null;
	tags?: string[];
	addedAt?: string | null;
	/** Out of 10. It may be decimal, and 0 is unrated. */
	rating?: number | null;
	favorite?: boolean;
	privateNote?: string | null;
	copies?: SourceCopy[];
	/** From 1, the highest, to 5. */
	wishlistPriority?: number | null;
}

export interface SourceParticipant extends Partial<ParticipantDetails> {
	who: "me" | "guest" | "anonymous";
	name?: string | null;
	/** A uuid, if the source tells guests of one name apart. */
	guestId?: string;
	/** A plain score as it was typed. What is no number or sum goes into the play's notes. */
	score?: string | null;
	/** Takes the place of `score`. */
	categoryScores?: ReadonlyMap<string, number>;
}

export interface SourcePlay extends Partial<PlayDetails> {
	/** Each lasting id that the source has for the play, from `playKey`. A spreadsheet has none. */
	keys: string[];
	game: SourceGame;
	/** A date that does not exist counts as none. */
	playedOn: string | null;
	loggedAt?: string | null;
	expansions?: SourceGame[];
	/** The key of the sitting's first play, which need not be in the source. */
	roundOf?: string | null;
	/** The photo's name in our own archive. */
	photo?: string | null;
	participants: SourceParticipant[];
}

/** A record of a collection, with its key. A batch lists it after the records that it references. */
export interface SourceRecord {
	collection: string;
	/** A referenced game is a key of `games`, and a person is "me" or "@handle". An `id` must be the same in every import of the source. */
	fields: Record<string, unknown>;
	games?: Record<string, SourceGame>;
	/** Display names by "@handle". */
	people?: Record<string, string>;
}

export interface Skip {
	name: string;
	/** Skips with the same reason are listed together. */
	reason: string;
}

/**
 * Every reader produces a sequence of these, with all its items in one batch and its plays in any number.
 * Values may be as rough as the source's: the server brings them within our limits.
 */
export interface ImportBatch {
	items?: SourceItem[];
	plays?: SourcePlay[];
	records?: SourceRecord[];
	skipped?: Skip[];
	/** Whole sentences for the summary. */
	remarks?: string[];
	/** True for an app's file that marks no player as the importer, who must then choose one. */
	isMeUnknown?: boolean;
}

export function playKey(
	system: "bgg" | "bgstats" | "bgcatalog" | "lidlift",
	id: string | number,
): string {
	return `${system}:${String(id).toLowerCase()}`;
}
