import { copies, type CopyDetails } from "@lidlift/core/copies/collection";
import { formatCount } from "@lidlift/core/formats";
import type { SourceItem } from "@lidlift/core/imports/batch";
import type { SourceCopy } from "@lidlift/core/imports/copy-flags";
import { limits } from "@lidlift/core/limits";
import { uniteTags } from "@lidlift/core/shelf/tags";
import type { Summary } from "../summary";
import type { CleanGame } from "./clean-game";
import { cleanInstant, cleanName, cleanText } from "./clean-text";

export interface CleanItem extends Required<Omit<SourceItem, "game">> {
	game: CleanGame;
	privateNote: string;
	copies: CopyDetails[];
}

function cleanRating(
	rating: SourceItem["rating"],
	summary: Summary,
): number | null {
	if (!rating) return null;
	if (rating < 0 || rating > 10) {
		summary.countOmission(
			1,
			"rating outside 1 to 10",
			"ratings outside 1 to 10",
		);
		return null;
	}
	const rounded = Math.max(1, Math.round(rating * 10) / 10);
	if (rounded !== rating)
		summary.remark("Ratings were rounded to one decimal, from 1 to 10.");
	return rounded;
}

const TAG_LIMITS = `of more than ${limits.tagLength} characters, or past the first ${limits.tagsPerGame} on a game or play`;

export function cleanTags(rough: string[], summary: Summary): string[] {
	const tags = uniteTags(rough.flatMap((tag) => cleanName(tag) ?? []));
	const kept = tags
		.filter((tag) => tag.length <= limits.tagLength)
		.slice(0, limits.tagsPerGame);
	if (kept.length < tags.length)
		summary.countOmission(
			tags.length - kept.length,
			`tag ${TAG_LIMITS}`,
			`tags ${TAG_LIMITS}`,
		);
	return kept;
}

const copyFieldSchemas = copies.createSchema().shape;

/** An invalid value is left out, and the copy keeps its other fields. */
function cleanCopy(source: SourceCopy, summary: Summary): CopyDetails {
	const entries = Object.entries(source).flatMap(([field, sourceValue]) => {
		const value =
			typeof sourceValue === "string" ? cleanName(sourceValue) : sourceValue;
		if (value === null || value === undefined) return [];
		if (copyFieldSchemas[field as keyof CopyDetails].safeParse(value).success)
			return [[field, value] as const];
		summary.remark(
			"Prices, currencies and purchase dates that can't be read were left out.",
		);
		return [];
	});
	return { ...copies.defaults, ...Object.fromEntries(entries) };
}

export function cleanItem(
	item: SourceItem,
	game: CleanGame,
	summary: Summary,
): CleanItem {
	if ((item.privateNote?.length ?? 0) > limits.privateNoteLength)
		summary.remark(
			`Private notes were cut to ${formatCount(limits.privateNoteLength)} characters.`,
		);
	const tags = cleanTags(item.tags ?? [], summary);
	// A removed game keeps its tags, so our own export has rows with tags and no status.
	const keepsTags = item.status !== null || game.isManual !== null;
	if (!keepsTags && tags.length > 0)
		summary.countOmission(
			tags.length,
			"tag on a game that is neither owned nor wished for",
			"tags on games that are neither owned nor wished for",
		);
	return {
		game,
		status: item.status,
		tags: keepsTags ? tags : [],
		addedAt: cleanInstant(item.addedAt),
		rating: cleanRating(item.rating, summary),
		favorite: item.favorite ?? false,
		copies: item.copies?.map((copy) => cleanCopy(copy, summary)) ?? [],
		// BoardGameGeek gives every row a priority.
		wishlistPriority:
			(item.status === "wishlist" && item.wishlistPriority) || null,
		privateNote: cleanText(item.privateNote, limits.privateNoteLength),
	};
}
