import type { ShelfDetails } from "@lidlift/core/games/shelf-details";
import { limits } from "@lidlift/core/limits";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { tagKey, uniteTags } from "@lidlift/core/shelf/tags";
import type { StoredItem } from "../../shelf/repository";
import type { CleanItem } from "../prepare/clean-item";
import type { StoredPersonal } from "./stored-personal";

export const PERSONAL_FIELDS = ["rating", "favorite", "privateNote"] as const;

type PersonalField = (typeof PERSONAL_FIELDS)[number];

export type Offer = ShelfStatus | "tags" | PersonalField;

/** What an import wrote for one game, which is what Undo takes back. */
export interface Written extends Partial<
	Pick<CleanItem, PersonalField | "tags">
> {
	status?: ShelfStatus;
	/** Set when the import added the item, rather than moving it off the wishlist. Without `status`, it added a removed one. */
	addedAt?: string;
	details?: Partial<ShelfDetails>;
}

interface Held {
	item: StoredItem | undefined;
	personal: StoredPersonal | undefined;
	/** What earlier imports had for this game. */
	offered: ReadonlySet<Offer>;
}

export function offersOf(row: CleanItem | Written): Offer[] {
	const offers: Offer[] = PERSONAL_FIELDS.filter((field) => row[field]);
	if (row.status) offers.push(row.status);
	if (row.tags?.length) offers.push("tags");
	return offers;
}

function fillShelf(
	row: CleanItem,
	{ item, offered }: Held,
	cameFromHere: boolean,
	now: string,
): Written {
	const { status } = row;
	if (!status)
		return !item && row.tags.length > 0 ? { tags: row.tags, addedAt: now } : {};
	const isNews = !cameFromHere && !offered.has(status) && !offered.has("owned");
	if (!item || (item.removed && isNews))
		return { status, tags: row.tags, addedAt: row.addedAt ?? now };
	if (item.removed) return {};

	const untouched = offered.has("tags")
		? []
		: row.tags.filter((tag) => !item.stamps[`tag:${tagKey(tag)}`]);
	const tags = uniteTags(item.tags, untouched).slice(
		item.tags.length,
		limits.tagsPerGame,
	);
	return {
		...(isNews &&
			status === "owned" &&
			item.status === "wishlist" && { status }),
		...(tags.length > 0 && { tags }),
	};
}

/** What a row adds to what the person has. A blank that they made themselves stays blank. */
export function fillItem(row: CleanItem, held: Held, now: string): Written {
	const { item, personal, offered } = held;
	// Our own export is older than any edit that it disagrees with.
	const isOwnExport = row.game.isManual !== null;
	const blanks = PERSONAL_FIELDS.filter(
		(field) =>
			row[field] &&
			!personal?.[field] &&
			!offered.has(field) &&
			!(isOwnExport && personal?.stamps[field]),
	);
	return {
		...fillShelf(row, held, isOwnExport && row.addedAt === item?.addedAt, now),
		...Object.fromEntries(blanks.map((field) => [field, row[field]])),
	};
}
