import type { PersonalGameData } from "../shelf/schemas";

export const RATING_CHOICES = ["manual", "catalog"] as const;
export type RatingChoice = (typeof RATING_CHOICES)[number];

type Rated = Pick<PersonalGameData, "rating"> | undefined;

export function hasRatingConflict(target: Rated, source: Rated): boolean {
	return (
		target?.rating != null &&
		source?.rating != null &&
		target.rating !== source.rating
	);
}

/**
 * Merges a person's data for a replaced manual game (`source`) into their data for its replacement. Both notes are kept.
 * Without `keepRating` the person was not asked, as when a housemate links the game, so the note records the other rating.
 */
export function mergePersonalData(
	target: PersonalGameData,
	source: PersonalGameData,
	keepRating?: RatingChoice,
): PersonalGameData {
	const notes = new Set([target.privateNote, source.privateNote]);
	if (!keepRating && hasRatingConflict(target, source))
		notes.add(
			`Also rated ${target.rating}, before two entries for this game became one.`,
		);
	const [preferred, fallback] =
		keepRating === "catalog" ? [target, source] : [source, target];
	return {
		gameId: target.gameId,
		rating: preferred.rating ?? fallback.rating,
		favorite: target.favorite || source.favorite,
		privateNote: [...notes].filter(Boolean).join("\n\n"),
	};
}
