import { z } from "zod";
import { id, shortText } from "../field-schemas";
import { game } from "../games/schemas";
import { publicProfile } from "../profile/schemas";
import { gameNights } from "./collection";

export const MAX_REPLY_COUNT = 100;
export const MAX_REPLY_NAME_LENGTH = 40;
export const MAX_SUGGESTIONS_PER_PERSON = 5;

export const answer = z.enum(["yes", "maybe", "no"], "Answer yes, maybe or no");
export type Answer = z.infer<typeof answer>;

export const nightDetails = gameNights
	.createSchema()
	.omit({ profileIds: true, guestIds: true, gameIds: true })
	.extend({ id });
export type NightDetails = z.infer<typeof nightDetails>;

const attendee = z.object({
	/** Valid within one night only. */
	id,
	name: z.string(),
	/** Null until they reply. */
	answer: answer.nullable(),
	isHost: z.boolean(),
	/** Given to the host, to that person's friends, and for the host to everyone who replied with an account. */
	profile: publicProfile.nullable(),
	/** The host's record of this guest. Given to the host only. */
	guestId: id.nullable(),
});
export type Attendee = z.infer<typeof attendee>;

const shortlistEntry = z.object({
	game: game.pick({
		id: true,
		name: true,
		coverUrl: true,
		minPlayers: true,
		maxPlayers: true,
		playMinutes: true,
		bestPlayerCounts: true,
	}),
	/** Set when the game fits the head count only with this expansion. */
	expansion: z.object({ id, name: z.string(), bringerId: id }).nullable(),
	fitsHeadCount: z.boolean(),
	/** These three hold attendee ids. */
	bringerId: id.nullable(),
	suggesterId: id.nullable(),
	voterIds: z.array(id),
});
export type ShortlistEntry = z.infer<typeof shortlistEntry>;

/** A night as one viewer may see it. */
export const night = nightDetails.extend({
	/** The host first. */
	attendees: z.array(attendee),
	shortlist: z.array(shortlistEntry),
	headCount: z.int(),
	viewerAttendeeId: id.nullable(),
	/** The active link. Given to the host only. */
	url: z.string().nullable(),
});
export type Night = z.infer<typeof night>;

export const sharedNight = night.extend({ kind: z.literal("night") });

export const invitation = nightDetails.extend({
	hostName: z.string(),
	answer: answer.nullable(),
});
export type Invitation = z.infer<typeof invitation>;

/** One vote at a time, so that two devices never overwrite each other's. */
export const replyChange = z.object({
	answer: answer.optional(),
	vote: z.object({ gameId: id, isVoted: z.boolean() }).optional(),
});
export type ReplyChange = z.infer<typeof replyChange>;

export const replyName = shortText("Your name", MAX_REPLY_NAME_LENGTH);

export const linkReply = replyChange.extend({
	/** A random UUID that the device keeps. Whoever has it can change this reply. */
	replyKey: id,
	name: replyName.optional(),
});
export type LinkReply = z.infer<typeof linkReply>;
