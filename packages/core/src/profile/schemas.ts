import { z } from "zod";
import { id, instant, shortText } from "../field-schemas";

export const handle = z
	.string("Choose a handle")
	.trim()
	.toLowerCase()
	.overwrite((text) => text.replace(/^@/, ""))
	.regex(
		/^[a-z0-9_]{2,30}$/,
		"A handle has 2 to 30 letters, digits or underscores",
	);

export const profileInput = z.object({
	handle,
	displayName: shortText("Your name"),
});

export const publicProfile = profileInput.extend({ id });
export type PublicProfile = z.infer<typeof publicProfile>;

export function toPublicProfile({
	id,
	handle,
	displayName,
}: PublicProfile): PublicProfile {
	return { id, handle, displayName };
}

export const profile = publicProfile.extend({
	householdId: id.nullable(),
	createdAt: instant,
});
export type Profile = z.infer<typeof profile>;

export const person = publicProfile.extend({ isFriend: z.boolean() });
export type Person = z.infer<typeof person>;
