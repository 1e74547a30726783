import { z } from "zod";
import { id } from "../field-schemas";
import { household } from "../household/schemas";
import { profile } from "../profile/schemas";

export const account = z.object({
	profile,
	household: household.nullable(),
	/** Friend requests and offers of past plays that wait for this person's answer. */
	waitingRequests: z.int(),
	/** This and `isMailEnabled` are missing from a cache that 1.0 wrote. */
	unreadNotificationCount: z.int().optional(),
	isMailEnabled: z.boolean().optional(),
	/** The id of each replaced manual game, mapped to its replacement's. Missing from a cache that 1.0 wrote. */
	gameRedirects: z.record(z.string(), id).optional(),
	/** The guest ids of friends' bots in the plays that tag this person. Missing from a cache that 1.0 wrote. */
	taggedBotIds: z.array(id).optional(),
});
export type Account = z.infer<typeof account>;
