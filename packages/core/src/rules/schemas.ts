import { z } from "zod";
import { id, instant, shortText } from "../field-schemas";
import { game } from "../games/schemas";

export const QUESTION_LENGTH = 500;

export const questionText = shortText("The question", QUESTION_LENGTH);

const aboutGame = z.object({
	gameId: id,
	game: game.pick({ name: true, coverUrl: true }),
});

export const rulebook = aboutGame.extend({
	id,
	name: z.string(),
	uploadedBy: id,
	/** The uploader's current household, whose members can read it too. */
	householdId: id.nullable(),
	pages: z.int(),
	status: z.enum(["processing", "ready", "failed"]),
	/** Why it failed. */
	message: z.string().nullable(),
	createdAt: instant,
});
export type Rulebook = z.infer<typeof rulebook>;

export const passage = z.object({
	/** Its place in the rulebook's reading order. */
	position: z.int(),
	page: z.int(),
	heading: z.string(),
	text: z.string(),
	/** Where the question's words stand in the text. */
	marks: z.array(z.object({ start: z.int(), end: z.int() })),
});
export type Passage = z.infer<typeof passage>;

export const rulesQuestion = aboutGame.extend({
	id,
	profileId: id,
	/** Null once the rulebook is deleted. */
	rulebookId: id.nullable(),
	question: z.string(),
	/** Null when no engine worded one, or nothing was found. Such a question is not counted. */
	answer: z.string().nullable(),
	citedPages: z.array(z.int()),
	/** The best first. Empty once the asker can no longer read the rulebook. */
	passages: z.array(passage),
	createdAt: instant,
});
export type RulesQuestion = z.infer<typeof rulesQuestion>;

export const quota = z.object({
	tier: z.enum(["free", "member"]),
	remaining: z.int(),
	resetsAt: instant,
	/** Without an engine, questions get passages and none is counted. */
	hasEngine: z.boolean(),
});
export type Quota = z.infer<typeof quota>;

export const guideTopic = z.enum(["goal", "setup", "turn", "end", "scoring"]);
export type GuideTopic = z.infer<typeof guideTopic>;

const guideStep = z.object({
	title: z.string().nullable(),
	text: z.string(),
	page: z.int(),
});
export type GuideStep = z.infer<typeof guideStep>;

export const guidePart = z.object({
	topic: guideTopic,
	pages: z.array(z.int()),
	/** Empty where the rulebook says nothing that can be recognized. */
	steps: z.array(guideStep),
});
export type GuidePart = z.infer<typeof guidePart>;
