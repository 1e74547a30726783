import { z } from "zod";
import type { RecordFields } from "@lidlift/core/collections/define-collection";
import type { Party } from "@lidlift/core/people/party-schema";

// In a source, a profile is "me" or "@handle".
const sourceParty = z.object({
	profileIds: z.array(z.string()),
	guestIds: z.array(z.string()),
});

/** Undefined for a record that has no party. */
export function readParty(fields: RecordFields): Party | undefined {
	return fields.guestIds ? sourceParty.safeParse(fields).data : undefined;
}
