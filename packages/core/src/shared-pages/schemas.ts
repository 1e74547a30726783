import { z } from "zod";
import { nextCursor } from "../field-schemas";
import { ownedGame } from "../friends/schemas";
import { sharedNight } from "../nights/schemas";
import { publicProfile } from "../profile/schemas";

const sharedGame = ownedGame.extend({
	/** Only on a wishlist. */
	priority: z.int().nullish(),
});
export type SharedGame = z.infer<typeof sharedGame>;

const sharedGameList = z.object({
	kind: z.enum(["shelf", "wishlist"]),
	owner: publicProfile,
	items: z.array(sharedGame),
	nextCursor,
});
export type SharedGameList = z.infer<typeof sharedGameList>;

const sharedProfile = z.object({
	kind: z.literal("friend"),
	owner: publicProfile,
});

/** What a link shows, by the link's kind. */
export const sharedContent = z.discriminatedUnion("kind", [
	sharedGameList,
	sharedProfile,
	sharedNight,
]);
export type SharedContent = z.infer<typeof sharedContent>;
