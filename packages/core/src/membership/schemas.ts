import { z } from "zod";
import { id, instant } from "../field-schemas";

/** A store subscription whose paid period has not ended. */
const subscription = z.object({
	renewsAt: instant,
	/** Relative to its buyer. "nobody" once its household is deleted. */
	covers: z.enum(["household", "formerHousehold", "nobody"]),
});
export type Subscription = z.infer<typeof subscription>;

export const membership = z.object({
	active: z.boolean(),
	/** In the past for a membership that has lapsed. */
	renewsAt: instant.nullable(),
	householdId: id.nullable(),
	/** The person asking pays for the active membership. */
	boughtByYou: z.boolean(),
	/** Everything that the person asking pays for, whether or not it covers them. */
	subscriptions: z.array(subscription),
	/** The household has more than one subscription. */
	paidTwice: z.boolean(),
	/** `renewsAt` is the end of an operator's grant, which does not renew. */
	granted: z.boolean(),
	/** This server can verify a purchase. */
	onSale: z.boolean(),
});
export type Membership = z.infer<typeof membership>;
