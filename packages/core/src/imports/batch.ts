import type { GameFacts } from "../games/schemas";
import type { Play } from "../plays/schemas";
import type { ShelfStatus } from "../shelf/schemas";

/** A game as a source names it. Rows and plays of one game may share the object or repeat it. */
export interface SourceGame extends Partial<GameFacts> {
	name: string;
	/** Our own id, where the source knows it. */
	id?: string | null;
	externalId?: number | null;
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
}

export interface SourceSeat {
	who: "me" | "guest" | "anonymous";
	name?: string | null;
	team?: string | null;
	isWinner?: boolean;
	/** A plain score as it was typed. What is no number or sum goes into the play's notes. */
	score?: string | null;
	/** Takes the place of `score`. */
	categoryScores?: ReadonlyMap<string, number>;
}

type PlayDetails = Pick<
	Play,
	| "durationMin"
	| "place"
	| "notes"
	| "rule"
	| "unfinished"
	| "nobodyWon"
	| "categories"
>;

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
	seats: SourceSeat[];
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
	skipped?: Skip[];
	/** Whole sentences for the summary. */
	remarks?: string[];
}

export function playKey(
	system: "bgg" | "bgstats" | "lidlift",
	id: string | number,
): string {
	return `${system}:${String(id).toLowerCase()}`;
}
