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
	/** Set while the pages of a scanned rulebook are being recognized. */
	progress: z.object({ pagesRead: z.int(), pageCount: z.int() }).nullable(),
	createdAt: instant,
});
export type Rulebook = z.infer<typeof rulebook>;

/** A rectangle on a page, in fractions of the page's width and height, from its top left corner. */
const box = z.object({
	x: z.number(),
	y: z.number(),
	width: z.number(),
	height: z.number(),
});
export type Box = z.infer<typeof box>;

const textRange = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRange>;

/** Separates a section's heading from its subsection's in `Passage.heading`. */
export const HEADING_DIVIDER = " › ";

export const passage = z.object({
	/** A question searches all of a game's rulebooks, so this can differ from the question's `rulebookId`. */
	rulebookId: id,
	rulebookName: z.string(),
	/** Its place in the rulebook's reading order. */
	position: z.int(),
	page: z.int(),
	heading: z.string(),
	text: z.string(),
	/** Where the question's words stand in the text. */
	marks: z.array(textRange),
	/** The sentence of `text` that matches best. Without a query, it is all of `text`. */
	quote: textRange,
	/** The lines of `quote` on the page. */
	highlights: z.array(box),
	/** The bounds of `text` on the page. Null until a rulebook from version 1.0 has been read again. */
	region: box.nullable(),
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
	/** The lines of the step on its page. */
	highlights: z.array(box),
	/** False for text that was recognized in a scan, which can have misread words and amounts. Show the page instead. */
	isTextExact: z.boolean(),
});
export type GuideStep = z.infer<typeof guideStep>;

export const guidePart = z.object({
	topic: guideTopic,
	pages: z.array(z.int()),
	/** Empty if none could be extracted. `pages` then has the page of the part's heading, if there is one. */
	steps: z.array(guideStep),
});
export type GuidePart = z.infer<typeof guidePart>;
