import { z } from "zod";
import { game } from "@lidlift/core/games/schemas";
import { playRule } from "@lidlift/core/plays/schemas";

// A field with a default is missing from the drafts that 1.0 stored.

export const participantValues = z.object({
	id: z.string(),
	profileId: z.string().nullable(),
	/** Missing from a draft that 1.0 stored, and null for a guest who is new. */
	guestId: z.string().nullish(),
	guestName: z.string().nullable(),
	isAnonymous: z.boolean(),
	team: z.string().nullable(),
	/** As typed, one for each category. */
	scores: z.array(z.string()),
	/** A total typed in place of `scores`. It counts only while they are all blank. */
	typedTotal: z.string().default(""),
	rank: z.number().nullable().default(null),
	role: z.string().default(""),
	turnOrder: z.number().nullable().default(null),
	isStartPlayer: z.boolean().default(false),
	isNewPlayer: z.boolean().default(false),
});

/** What the form holds. It takes anything that can be typed, since it also reads a stored draft. */
export const playValues = z.object({
	id: z.string(),
	game,
	playedOn: z.string().nullable(),
	duration: z.string(),
	/** When the running timer stood at zero. A clock time needs no ticking, so it outlives the app. */
	timerStartedAt: z.number().nullable(),
	/** The exact elapsed time of a stopped timer, which `duration` rounds. */
	timerElapsedMs: z.number().nullable().default(null),
	place: z.string(),
	variant: z.string().default(""),
	tags: z.array(z.string()).default([]),
	/** A tag that is typed and not yet added. It is saved too. */
	typedTag: z.string().default(""),
	notes: z.string(),
	rule: playRule,
	unfinished: z.boolean(),
	categories: z.array(z.string()),
	hasCustomCategories: z.boolean().default(false),
	seats: z.array(participantValues),
	/** "byScore" follows the rule. Anything else is the person's own word; a list holds seat ids. */
	winners: z.union([
		z.enum(["byScore", "everyone", "nobody"]),
		z.array(z.string()),
	]),
	/** True if the `winners` list holds only while they have the best total. */
	isTieBreak: z.boolean().default(false),
	expansions: z.array(game),
	campaignId: z.string().nullable().default(null),
});
