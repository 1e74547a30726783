export interface RatingFields {
	/** `exactRating`, rounded to a whole number. */
	rating: number | null;
	/** From 1 to 10, with one decimal place. */
	exactRating: number | null;
}

/** Records and edits from 1.0 have only `rating`. */
export function getExactRating(
	fields: Partial<RatingFields> | undefined,
): number | null {
	return fields?.exactRating ?? fields?.rating ?? null;
}

export function toRatingFields(exactRating: number | null): RatingFields {
	return { rating: exactRating && Math.round(exactRating), exactRating };
}

/** An edit of either rating field writes both. `exactRating` wins if it sets both. */
export function completeRatingChange<Change extends Partial<RatingFields>>(
	change: Change,
): Change {
	const { rating, exactRating = rating } = change;
	return exactRating === undefined
		? change
		: { ...change, ...toRatingFields(exactRating) };
}
