import type { PublicProfile } from "@lidlift/core/profile/schemas";

const MAX_CHARACTER_COUNT = 16;

/** The first word of the display name, truncated to fit a sentence or a button. */
export function getFirstName({
	displayName,
}: Pick<PublicProfile, "displayName">): string {
	const [firstWord = displayName] = displayName.split(/\s/);
	const characters = [...firstWord];
	return characters.length > MAX_CHARACTER_COUNT
		? `${characters.slice(0, MAX_CHARACTER_COUNT - 1).join("")}…`
		: firstWord;
}
