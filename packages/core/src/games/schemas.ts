import { z } from "zod";
import { id, shortText, wholeNumber } from "../field-schemas";
import { limits } from "../limits";

const DIFFICULTY_RANGE = "Difficulty is a number from 1 to 5";

export const externalId = wholeNumber("The BoardGameGeek id", 1, 2_000_000_000);

const MAX_DESIGNER_COUNT = 30;
const MAX_PLAYER_COUNTS = 100;

const playerCounts = z
	.array(wholeNumber("A player count", 1, limits.playerCount))
	.min(1, "Give at least one player count")
	.max(MAX_PLAYER_COUNTS, `Give at most ${MAX_PLAYER_COUNTS} player counts`);

/** What a box says about a game. Null is unknown. */
export const gameFacts = z.object({
	name: shortText("The name"),
	year: wholeNumber("The year", -5000, 2200).nullable(),
	minPlayers: wholeNumber("Fewest players", 1, limits.playerCount).nullable(),
	maxPlayers: wholeNumber("Most players", 1, limits.playerCount).nullable(),
	playMinutes: wholeNumber("Minutes", 1, limits.minutes).nullable(),
	difficulty: z
		.number(DIFFICULTY_RANGE)
		.min(1, DIFFICULTY_RANGE)
		.max(5, DIFFICULTY_RANGE)
		.nullable(),
	// Optional, because snapshots and archives from 1.0 lack them.
	designers: z
		.array(shortText("A designer's name", 100))
		.min(1, "Name at least one designer")
		.max(MAX_DESIGNER_COUNT, `Name at most ${MAX_DESIGNER_COUNT} designers`)
		.nullish(),
	minAge: wholeNumber("The minimum age", 1, 99).nullish(),
	bestPlayerCounts: playerCounts.nullish(),
	recommendedPlayerCounts: playerCounts.nullish(),
});
export type GameFacts = z.infer<typeof gameFacts>;

export const game = gameFacts.extend({
	id,
	externalId: externalId.nullable(),
	/** The game's name elsewhere, when `name` is a shelf's own. */
	originalName: z.string().nullish(),
	/** The normalized words of the game's other titles that `name` lacks. A snapshot cached by 1.0 has none. */
	alternateNameWords: z.array(z.string()).optional(),
	barcodes: z.array(z.string()),
	/** The first of baseGameIds. */
	expansionOfId: id.nullable(),
	baseGameIds: z.array(id),
	/** Also true for an expansion whose base game is not known. */
	isExpansion: z.boolean(),
	coverUrl: z.string().nullable(),
	/** Made by a person, and never part of anyone else's search. */
	isManual: z.boolean(),
	/** A manual game of the person who asks. */
	isMine: z.boolean(),
});
export type Game = z.infer<typeof game>;
