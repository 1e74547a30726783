import { z } from "zod";
import { id, instant } from "../field-schemas";

export const household = z.object({
	id,
	ownerId: id,
	inviteCode: z.string(),
	inviteExpiresAt: instant,
	/** Longest member first. */
	memberIds: z.array(id),
	membershipActive: z.boolean(),
	membershipRenewsAt: instant.nullable(),
});
export type Household = z.infer<typeof household>;
