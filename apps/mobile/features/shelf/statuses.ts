import type { ShelfStatus } from "@lidlift/core/shelf/schemas";

export const listNames = {
	owned: "your shelf",
	wishlist: "your wishlist",
} satisfies Record<ShelfStatus, string>;

export const statusLabels = {
	owned: "Owned",
	wishlist: "Wishlist",
} satisfies Record<ShelfStatus, string>;

export const statusOptions = (["owned", "wishlist"] as const).map((value) => ({
	value,
	label: statusLabels[value],
}));

/** The move to the other list, by the list that a game is on. */
export const moveFrom = {
	owned: { to: "wishlist", label: "Move to wishlist", icon: "heart-outline" },
	wishlist: { to: "owned", label: "Move to owned", icon: "bookshelf" },
} as const;

export const statusMarks = {
	owned: { name: "check", tone: "friend" },
	wishlist: { name: "heart", tone: "accent" },
} as const;
