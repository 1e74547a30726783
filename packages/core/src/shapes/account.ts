import { z } from "zod";
import { household } from "./household";
import { profile } from "./profile";

export const account = z.object({
	profile,
	household: household.nullable(),
	/** Friend requests that wait for this person's answer. */
	waitingRequests: z.int(),
});
export type Account = z.infer<typeof account>;
