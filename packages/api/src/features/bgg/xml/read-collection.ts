import type { SourceItem } from "@lidlift/core/imports/batch";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import type { CatalogEntry } from "../../catalog/catalog-entry";
import { coverOf, EXPANSION } from "./read-things";
import { withoutMarkup } from "./without-markup";
import {
	attribute,
	child,
	children,
	numberIn,
	textOf,
	type XmlElement,
} from "./xml-element";

/** One copy of a game. */
export interface CollectionRow extends SourceItem {
	game: SourceItem["game"] & CatalogEntry;
}

function statusOf(flags: XmlElement | undefined): ShelfStatus | null {
	const isSet = (flag: string): boolean => attribute(flags, flag) === "1";
	if (isSet("own")) return "owned";
	return ["wishlist", "wanttobuy", "preordered"].some(isSet)
		? "wishlist"
		: null;
}

function readRow(item: XmlElement): CollectionRow {
	const stats = child(item, "stats");
	const rating = child(stats, "rating");
	return {
		game: {
			externalId: numberIn(item, "objectid"),
			// `name` is the title of this person's edition, or one that they made up.
			name: textOf(child(item, "originalname")) || textOf(child(item, "name")),
			year: Number(textOf(child(item, "yearpublished"))) || null,
			minPlayers: numberIn(stats, "minplayers"),
			maxPlayers: numberIn(stats, "maxplayers"),
			playMinutes: numberIn(stats, "playingtime"),
			popularity: numberIn(child(rating, "usersrated")),
			coverUrl: coverOf(item),
			isExpansion: attribute(item, "subtype") === EXPANSION,
		},
		status: statusOf(child(item, "status")),
		rating: numberIn(rating),
		privateNote: ["comment", "wishlistcomment"]
			.map((name) => textOf(child(item, name)))
			.filter(Boolean)
			.map(withoutMarkup)
			.join("\n\n"),
	};
}

export function readCollection(root: XmlElement): CollectionRow[] {
	return children(root, "item").map(readRow);
}
