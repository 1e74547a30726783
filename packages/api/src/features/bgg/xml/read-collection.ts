import { parsePrice } from "@lidlift/core/csv/price-cells";
import type { SourceItem } from "@lidlift/core/imports/batch";
import {
	toSourceCopies,
	type SourceCopy,
} from "@lidlift/core/imports/copy-flags";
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
	copies: SourceCopy[];
	wishlistPriority: number | null;
	/** "Want to play" or "Want in trade", which have no field here. */
	hasUnsupportedStatus: boolean;
}

function statusOf(flags: XmlElement | undefined): ShelfStatus | null {
	const isSet = (flag: string): boolean => attribute(flags, flag) === "1";
	if (isSet("own")) return "owned";
	return ["wishlist", "wanttobuy", "preordered"].some(isSet)
		? "wishlist"
		: null;
}

function readCopy(item: XmlElement): SourceCopy[] {
	const isSet = (flag: string): boolean =>
		attribute(child(item, "status"), flag) === "1";
	const version = child(child(item, "version"), "item");
	const languages = children(version, "link")
		.filter((link) => attribute(link, "type") === "language")
		.map((link) => attribute(link, "value"));
	// BoardGameGeek sends this element only to the collection's owner.
	const purchase = child(item, "privateinfo");
	const money = parsePrice(attribute(purchase, "pricepaid") ?? "");
	return toSourceCopies(
		{
			owned: isSet("own"),
			forTrade: isSet("fortrade"),
			preordered: isSet("preordered"),
			previouslyOwned: isSet("prevowned"),
		},
		{
			edition: attribute(child(version, "name"), "value"),
			language: languages.join(", "),
			price: money?.amount,
			currency: money && attribute(purchase, "pp_currency"),
			acquiredOn: attribute(purchase, "acquisitiondate"),
			acquiredFrom: attribute(purchase, "acquiredfrom"),
			storageLocation: attribute(purchase, "inventorylocation"),
			condition: textOf(child(item, "conditiontext")),
		},
	);
}

function readRow(item: XmlElement): CollectionRow {
	const stats = child(item, "stats");
	const rating = child(stats, "rating");
	return {
		game: {
			externalId: numberIn(item, "objectid"),
			// `name` is the title of this person's edition, or one that they made up.
			name: textOf(child(item, "originalname")) || textOf(child(item, "name")),
			ownName: textOf(child(item, "name")),
			year: Number(textOf(child(item, "yearpublished"))) || null,
			minPlayers: numberIn(stats, "minplayers"),
			maxPlayers: numberIn(stats, "maxplayers"),
			playMinutes: numberIn(stats, "playingtime"),
			popularity: numberIn(child(rating, "usersrated")),
			coverUrl: coverOf(item),
			isExpansion: attribute(item, "subtype") === EXPANSION,
		},
		status: statusOf(child(item, "status")),
		copies: readCopy(item),
		wishlistPriority: numberIn(child(item, "status"), "wishlistpriority"),
		hasUnsupportedStatus: ["wanttoplay", "want"].some(
			(flag) => attribute(child(item, "status"), flag) === "1",
		),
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
