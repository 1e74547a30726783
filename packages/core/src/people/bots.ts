import type { Library } from "../library";

/** The guest ids of the viewer's bots, and of friends' bots in tagged plays. */
export function getBotIds({
	account,
	guests,
}: Pick<Library, "account" | "guests">): Set<string> {
	const ownBots = [...guests.values()].filter(({ isBot }) => isBot);
	return new Set([
		...ownBots.map(({ id }) => id),
		...(account.taggedBotIds ?? []),
	]);
}
