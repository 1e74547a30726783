import type { MergeRequest } from "../collections/define-collection";
import { formatCount } from "../formats";
import { ApiError } from "../http/api-error";
import { limits } from "../limits";
import { getExactRating, toRatingFields, type RatingFields } from "./ratings";

export const RATING_CHOICES = ["manual", "catalog"] as const;
export type RatingChoice = (typeof RATING_CHOICES)[number];

interface PersonalFields extends RatingFields {
	favorite: boolean;
	privateNote: string;
}

type Rated = Partial<RatingFields> | undefined;

export function hasRatingConflict(target: Rated, source: Rated): boolean {
	const ratings = [target, source].map(getExactRating);
	return !ratings.includes(null) && ratings[0] !== ratings[1];
}

/**
 * Merges a person's data for a replaced manual game (`source`) into their data for its replacement. Both notes are kept.
 * Without `keepRating` the person was not asked, as when a housemate links the game, so the note records the other rating.
 */
export function mergePersonalData(
	target: PersonalFields,
	source: PersonalFields,
	request?: MergeRequest,
): PersonalFields {
	const keepRating = request?.keepRating;
	const notes = new Set([target.privateNote, source.privateNote]);
	if (!keepRating && hasRatingConflict(target, source))
		notes.add(
			`Also rated ${getExactRating(target)}, before two entries for this game became one.`,
		);
	const [preferred, fallback] =
		keepRating === "catalog" ? [target, source] : [source, target];
	const privateNote = [...notes].filter(Boolean).join("\n\n");
	// A housemate's long note is no reason to refuse the link, and is kept whole.
	if (request && privateNote.length > limits.privateNoteLength)
		throw new ApiError(
			409,
			"notes_too_long",
			`Together your notes on the two games pass ${formatCount(limits.privateNoteLength)} characters. Shorten one first.`,
		);
	return {
		...toRatingFields(getExactRating(preferred) ?? getExactRating(fallback)),
		favorite: target.favorite || source.favorite,
		privateNote,
	};
}
