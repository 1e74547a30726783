import type { LinkKind } from "@lidlift/core/links/schemas";
import type { IconName } from "@lidlift/ui/icon";

interface LinkKindDescription {
	label: string;
	icon: IconName;
	/** What a person with the link can see. */
	disclosure: string;
	/** Precedes the URL in a shared message. */
	messagePrefix: string;
}

export const LINK_KINDS: Record<LinkKind, LinkKindDescription> = {
	shelf: {
		label: "Shelf link",
		icon: "bookshelf",
		disclosure:
			"Shows your name and owned games, their tags, and which are for trade or lent out.",
		messagePrefix: "My board games",
	},
	wishlist: {
		label: "Wishlist link",
		icon: "gift-outline",
		disclosure: "Shows your name and wishlist, with its priorities.",
		messagePrefix: "My board game wishlist",
	},
	night: {
		label: "Game night link",
		icon: "calendar-star",
		disclosure:
			"Shows the time, place, first names and shortlist. Anyone with it can reply and vote.",
		messagePrefix: "Game night! Reply and vote here",
	},
	friend: {
		label: "Friend link",
		icon: "account-plus-outline",
		disclosure: "Shows your name, and lets people send you a friend request.",
		messagePrefix: "Add me on Lidlift",
	},
};
