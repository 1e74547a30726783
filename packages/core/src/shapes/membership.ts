import { z } from "zod";
import { id, instant } from "./fields";

export const membership = z.object({
	active: z.boolean(),
	/** In the past for a membership that has lapsed. */
	renewsAt: instant.nullable(),
	householdId: id.nullable(),
	/** The person asking pays for the active membership. */
	boughtByYou: z.boolean(),
	/** This server can verify a purchase. */
	onSale: z.boolean(),
});
export type Membership = z.infer<typeof membership>;
