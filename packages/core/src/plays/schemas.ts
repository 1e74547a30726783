import { z } from "zod";
import {
	day,
	freeText,
	id,
	instant,
	shortText,
	wholeNumber,
} from "../field-schemas";
import { limits } from "../limits";
import { PARTICIPANT_DEFAULTS, PLAY_DEFAULTS } from "./fields";

const MAX_PLAY_TAGS = limits.tagsPerGame;

const SCORE_RANGE = "A score is a number between minus and plus one billion";
export const TOO_MANY_CATEGORIES = `A play can have at most ${limits.categoriesPerPlay} categories`;

export const playRule = z.enum([
	"highest",
	"lowest",
	"cooperative",
	"noPoints",
]);
export type PlayRule = z.infer<typeof playRule>;

const category = shortText("A category");

const score = z
	.number(SCORE_RANGE)
	.min(-limits.score, SCORE_RANGE)
	.max(limits.score, SCORE_RANGE);

// Checked as pairs, because z.record would drop a category named "__proto__".
function createCategoryRecord<Value>(
	value: z.ZodType<Value, Value>,
	maxCount: number,
): z.ZodType<Record<string, Value>, Record<string, Value>> {
	return z
		.custom<Record<string, Value>>(
			(scores) =>
				typeof scores === "object" && scores !== null && !Array.isArray(scores),
			"Scores are given by category",
		)
		.meta({ type: "object", additionalProperties: { type: "number" } })
		.transform((scores) => Object.entries(scores))
		.pipe(
			z.array(z.tuple([category, value])).max(maxCount, TOO_MANY_CATEGORIES),
		)
		.transform((pairs) => Object.fromEntries(pairs));
}

const categoryScores = createCategoryRecord(score, limits.categoriesPerPlay);

/** The categories that an edit changes. Null removes a score, so renaming a category takes two entries. */
export const scoreChanges = createCategoryRecord(
	score.nullable(),
	2 * limits.categoriesPerPlay,
);
export type ScoreChanges = z.infer<typeof scoreChanges>;

export const participantFields = z.object({
	profileId: id.nullable(),
	/** One of the logger's guests. Missing from a cache that 1.0 wrote. */
	guestId: id.nullish(),
	/** Without `guestId`, it finds or creates the guest. */
	guestName: shortText("A guest's name").nullable(),
	team: shortText("A team's name").nullable(),
	isWinner: z.boolean(),
	/** The finishing position as entered or imported. `placesOf` also derives positions from scores. */
	rank: wholeNumber("A rank", 1, limits.playersPerPlay).nullable(),
	/** A role, faction or character. */
	role: shortText("A role").nullable(),
	turnOrder: wholeNumber("A turn order", 1, limits.playersPerPlay).nullable(),
	isStartPlayer: z.boolean(),
	/** True for the player's first play of this game. */
	isNewPlayer: z.boolean(),
	/** A category with no score is left out. */
	categoryScores,
});

export const participant = participantFields.extend({
	id,
	categoryScores: z.record(category, score),
	/** Nobody in particular, such as "Former player": never suggested, and may fill several seats. */
	isAnonymous: z.boolean(),
	/** Null with no score at all. */
	total: z.number().nullable(),
});
export type Participant = z.infer<typeof participant>;

export const playFields = z.object({
	gameId: id,
	playedOn: day,
	durationMin: wholeNumber("The duration", 1, limits.minutes).nullable(),
	place: shortText("The place").nullable(),
	notes: freeText("Notes", limits.playNotesLength).nullable(),
	rule: playRule,
	unfinished: z.boolean(),
	/** The table lost. Without it, a play with no winner has no result. */
	nobodyWon: z.boolean(),
	/** The rows of the score sheet, in order. */
	categories: z
		.array(category)
		.max(limits.categoriesPerPlay, TOO_MANY_CATEGORIES),
	/** True if the user edited `categories` in this play. They then replace the game's ready sheet, even if plain. */
	hasCustomCategories: z.boolean(),
	/** The map, scenario or difficulty. */
	variant: shortText("The variant").nullable(),
	tags: z
		.array(shortText("A tag", limits.tagLength))
		.max(MAX_PLAY_TAGS, `A play can have at most ${MAX_PLAY_TAGS} tags`),
	/** One of the logger's campaigns. */
	campaignId: id.nullable(),
	expansionIds: z
		.array(id)
		.max(
			limits.expansionsPerPlay,
			`A play can have at most ${limits.expansionsPerPlay} expansions`,
		),
});

export const play = playFields.extend({
	id,
	createdBy: id,
	/** Only an imported play can lack a date. */
	playedOn: day.nullable(),
	/** Orders the plays of one day. */
	loggedAt: instant,
	/** The first play of the sitting that this is a later round of. */
	roundOf: id.nullable(),
	photoUrl: z.string().nullable(),
	/** In seat order. */
	participants: z.array(participant),
});
export type Play = z.infer<typeof play>;

/** The schemas of the plain fields, for formats that may predate one: an omitted field takes its default. */
function pickWithDefaults<
	Shape extends Record<Field, z.ZodType>,
	Field extends string,
>(shape: Shape, defaults: Record<Field, unknown>): Pick<Shape, Field> {
	const fields = Object.keys(defaults) as Field[];
	return Object.fromEntries(
		fields.map((field) => [
			field,
			shape[field].prefault(defaults[field] as never),
		]),
	) as unknown as Pick<Shape, Field>;
}

export const playDetailSchemas = pickWithDefaults(
	playFields.shape,
	PLAY_DEFAULTS,
);
export const participantDetailSchemas = pickWithDefaults(
	participantFields.shape,
	PARTICIPANT_DEFAULTS,
);
