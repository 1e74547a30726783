import { isoTime, jsonRows } from "../../sql/json";
import { FRIEND_IDS } from "../friends/friend-ids";

/** The `sort_day` of an undated play. */
export const NO_DAY = "0001-01-01";

export const NEWEST_FIRST =
	"ORDER BY p.sort_day DESC, p.logged_at DESC, p.id DESC";

/**
 * The rows of the plays that `$viewerId` logged or is tagged in. Notes and photos are for the logger's current friends.
 * `narrowing` goes on from the WHERE clause of each half, where an index can serve it.
 */
export function visiblePlays(narrowing = ""): string {
	return `
		(SELECT p.*, false AS hides_notes FROM plays p
		WHERE p.created_by = $viewerId AND NOT p.deleted ${narrowing})
		UNION ALL
		(SELECT p.*, tag.hides_notes OR p.created_by NOT IN (${FRIEND_IDS})
		FROM play_participants tag JOIN plays p ON p.id = tag.play_id
		WHERE tag.profile_id = $viewerId AND tag.tagged_by IS NOT NULL AND NOT p.deleted ${narrowing})`;
}

const SEATS = `
	SELECT id, profile_id AS "profileId", guest_name AS "guestName", is_anonymous AS "isAnonymous",
		team, is_winner AS "isWinner", category_scores AS "categoryScores", total
	FROM play_participants WHERE play_id = p.id ORDER BY position`;

/** Selects a Play from `p`, a row of `visiblePlays`. */
export const PLAY_COLUMNS = `
	p.id, p.created_by AS "createdBy", p.game_id AS "gameId", p.played_on AS "playedOn",
	${isoTime("p.logged_at")} AS "loggedAt", p.duration_min AS "durationMin", p.place,
	p.rule, p.unfinished, p.nobody_won AS "nobodyWon", p.categories,
	p.expansion_ids AS "expansionIds", p.round_of AS "roundOf",
	CASE WHEN NOT p.hides_notes THEN p.notes END AS notes,
	CASE WHEN NOT p.hides_notes AND p.photo_id IS NOT NULL
		THEN '/api/plays/' || p.id || '/photo?v=' || p.photo_id END AS "photoUrl",
	${jsonRows(SEATS)} AS participants`;
