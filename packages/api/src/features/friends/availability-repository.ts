const IS_OF_ITEM =
	"shelf_id = item.shelf_id AND game_id = item.game_id AND NOT deleted";

/** All that someone outside the household may learn from the copies and loans of the shelf item `item`. `isAway` is core's `findAwayGameIds`. */
export const AVAILABILITY_COLUMNS = `
	EXISTS (SELECT FROM copies WHERE ${IS_OF_ITEM} AND status = 'forTrade') AS "isForTrade",
	(SELECT count(*) FROM loans WHERE ${IS_OF_ITEM} AND returned_on IS NULL)
		>= (SELECT greatest(count(*), 1) FROM copies WHERE ${IS_OF_ITEM} AND status IN ('owned', 'forTrade')) AS "isAway"`;
