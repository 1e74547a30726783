import { z } from "zod";
import { household } from "./household";
import { profile } from "./profile";

export const account = z.object({
	profile,
	household: household.nullable(),
	/** Friend requests and offers of past plays that wait for this person's answer. */
	waitingRequests: z.int(),
});
export type Account = z.infer<typeof account>;
