import { z } from "zod";
import { id } from "../field-schemas";
import { game } from "../games/schemas";
import { publicProfile } from "../profile/schemas";

export const friendship = z.object({
	id,
	requesterId: id,
	addresseeId: id,
	state: z.enum(["pending", "accepted", "declined"]),
});
export type Friendship = z.infer<typeof friendship>;

/** All that a friend sees of a game on a shelf. */
export const ownedGame = z.object({
	game,
	tags: z.array(z.string()),
	isForTrade: z.boolean().optional(),
	/** Every copy is lent out. */
	isAway: z.boolean().optional(),
});
export type OwnedGame = z.infer<typeof ownedGame>;

const friend = publicProfile.extend({
	/** The games that the friend owns. */
	gameCount: z.int(),
	gamesInCommon: z.int(),
});
export type Friend = z.infer<typeof friend>;

/** `person` is the other one of the two. */
const friendRequest = z.object({
	id,
	person: publicProfile,
	isMine: z.boolean(),
});

/** A guest's past plays, held out to the friend who was that guest. */
export const playOffer = friendRequest.extend({
	guestName: z.string(),
	playCount: z.int(),
});
export type PlayOffer = z.infer<typeof playOffer>;

export const friendList = z.object({
	friends: z.array(friend),
	/** Those that wait for an answer, in either direction. */
	requests: z.array(friendRequest),
	offers: z.array(playOffer),
});
export type FriendList = z.infer<typeof friendList>;
