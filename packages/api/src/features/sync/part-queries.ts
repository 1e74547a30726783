import type { PartName } from "@lidlift/core/sync/schemas";
import { isoTime, jsonRows } from "../../sql/json";
import { GAME_COLUMNS } from "../games/repository";
import { ENTRY_COLUMNS } from "../shelf/repository";
import {
	FRIEND_IDS,
	PUBLIC_COLUMNS,
	visiblePlays,
} from "../visibility/repository";
import { digestOf, rowVersion } from "./digest";

/** Two SQL expressions that bind `$viewerId` and `$shelfId`. */
interface PartQuery {
	digest: string;
	data: string;
}

/** For a part so small that the cheapest way to notice a change is to read it. */
function digestedWhole(data: string): PartQuery {
	return { data, digest: `left(md5((${data})::text), 12)` };
}

const account = digestedWhole(`
	SELECT json_build_object(
		'profile', json_build_object(
			'id', me.id, 'handle', me.handle, 'displayName', me.display_name,
			'householdId', me.household_id, 'createdAt', ${isoTime("me.created_at")}
		),
		'household', (
			SELECT json_build_object(
				'id', h.id, 'ownerId', h.owner_id,
				'inviteCode', h.invite_code, 'inviteExpiresAt', ${isoTime("h.invite_expires_at")},
				'memberIds', ARRAY(SELECT id FROM profiles WHERE household_id = h.id ORDER BY household_joined_at, id),
				'membershipActive', coalesce(h.membership_renews_at > now(), false),
				'membershipRenewsAt', ${isoTime("h.membership_renews_at")}
			) FROM households h WHERE h.id = me.household_id
		),
		'waitingRequests', (SELECT count(*) FROM friendships WHERE addressee_id = me.id AND state = 'pending')
			+ (SELECT count(*) FROM play_offers WHERE friend_id = me.id),
		'gameRedirects', (
			SELECT coalesce(json_object_agg(from_id, to_id ORDER BY from_id), '{}') FROM game_redirects WHERE profile_id = me.id
		)
	) FROM profiles me WHERE me.id = $viewerId`);

function entries(condition: string): string {
	return jsonRows(
		`SELECT ${ENTRY_COLUMNS} FROM shelf_items item WHERE ${condition}`,
	);
}

const shelf: PartQuery = {
	// Joining a household can move every item aside without writing to one.
	digest: `
		SELECT ${digestOf(`${rowVersion("item", "id")} # uuid_hash($shelfId)`)}
		FROM shelf_items item WHERE shelf_id IN ($viewerId, $shelfId)`,
	data: `json_build_object(
		'items', ${entries("shelf_id = $shelfId AND NOT removed")},
		'removed', ${entries("shelf_id = $shelfId AND removed")},
		'keptAside', ${entries(`shelf_id = $viewerId AND NOT removed
			AND (SELECT household_id IS NOT NULL AND NOT brought_games FROM profiles WHERE id = $viewerId)`)}
	)`,
};

const PERSONAL = "FROM personal_game_data mine WHERE profile_id = $viewerId";

const personal: PartQuery = {
	digest: `SELECT ${digestOf(rowVersion("mine", "game_id"))} ${PERSONAL}`,
	data: jsonRows(
		`SELECT game_id AS "gameId", rating, favorite, private_note AS "privateNote" ${PERSONAL}`,
	),
};

const NAMED_GAMES = `FROM games g WHERE g.id = ANY (ARRAY(
	SELECT game_id FROM shelf_items WHERE shelf_id IN ($viewerId, $shelfId)
	UNION SELECT game_id ${PERSONAL}
	UNION SELECT to_id FROM game_redirects WHERE profile_id = $viewerId
	UNION SELECT game_id FROM (${visiblePlays()}) p
	UNION SELECT unnest(expansion_ids) FROM (${visiblePlays("AND p.expansion_ids <> '{}'")}) p
))`;

const BASE_GAMES_HASH = `CASE WHEN g.is_expansion
	THEN (SELECT coalesce(sum(uuid_hash(base_id)), 0) FROM game_expansions WHERE expansion_id = g.id) ELSE 0 END`;

const games: PartQuery = {
	digest: `SELECT ${digestOf(`${rowVersion("g", "id")} # ${BASE_GAMES_HASH}`)} ${NAMED_GAMES}`,
	data: jsonRows(`SELECT ${GAME_COLUMNS} ${NAMED_GAMES}`),
};

const people = digestedWhole(
	jsonRows(`
		SELECT ${PUBLIC_COLUMNS}, id IN (${FRIEND_IDS}) AS "isFriend"
		FROM profiles WHERE id = ANY (ARRAY(
			SELECT id FROM profiles WHERE id = $viewerId OR household_id = $shelfId
			UNION ${FRIEND_IDS}
			UNION SELECT profile_id FROM play_participants WHERE tagged_by = $viewerId
			UNION SELECT unnest(ARRAY[tag.tagged_by, seat.profile_id])
			FROM play_participants tag JOIN play_participants seat USING (play_id)
			WHERE tag.profile_id = $viewerId AND tag.tagged_by IS NOT NULL AND seat.tagged_by IS NOT NULL
		)) ORDER BY id`),
);

export const partQueries: Record<PartName, PartQuery> = {
	account,
	shelf,
	personal,
	games,
	people,
};
