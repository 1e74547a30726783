import { mapCollections } from "@lidlift/core/collection-registry";
import type { SetName } from "@lidlift/core/sync/record-sets";
import { isoTime } from "../../sql/json";
import { getRecordQuery, RECORD_GAME_IDS } from "../collections/repository";
import { GAME_COLUMNS } from "../games/repository";
import { ACCOUNT_NOTIFICATION_COLUMNS } from "../notifications/repository";
import { PLAY_COLUMNS } from "../plays/repository";
import { ENTRY_COLUMNS } from "../shelf/repository";
import {
	FRIEND_IDS,
	PUBLIC_COLUMNS,
	visiblePlays,
} from "../visibility/repository";

/** Both queries may bind `$viewerId` and `$shelfId`. */
interface SetQuery {
	/** Selects each visible record's uuid `id`, and a bigint `revision` that changes whenever the record does. */
	revisions: string;
	/** Selects one record. `id` is an SQL expression for an id from `revisions`. */
	selectRecord(id: string): string;
}

/** For records that are one row each. `xmin` is the transaction that last wrote the row. */
function createRowSet({
	columns,
	key,
	source,
}: ReturnType<typeof getRecordQuery>): SetQuery {
	return {
		revisions: `SELECT ${key} AS id, xmin::text::bigint AS revision ${source}`,
		selectRecord: (id) => `SELECT ${columns} ${source} AND ${key} = ${id}`,
	};
}

function createShelfSet(condition: string): SetQuery {
	return createRowSet({
		columns: ENTRY_COLUMNS,
		key: "item.id",
		source: `FROM shelf_items item WHERE ${condition}`,
	});
}

/** For the few records that join `profiles me` to other tables. The revision is a hash of `columns`. */
function createProfileSet(columns: string, condition: string): SetQuery {
	return {
		revisions: `
			SELECT me.id, hashtextextended(content::text, 0) AS revision
			FROM profiles me, LATERAL (SELECT ${columns}) content WHERE ${condition}`,
		selectRecord: (id) =>
			`SELECT ${columns} FROM profiles me WHERE me.id = ${id}`,
	};
}

/** Includes former friends, whose plays stay in the history. */
const TAGGER_IDS =
	"SELECT DISTINCT tagged_by FROM play_participants WHERE profile_id = $viewerId AND tagged_by IS NOT NULL";

const ACCOUNT_COLUMNS = `
	json_build_object(
		'id', me.id, 'handle', me.handle, 'displayName', me.display_name,
		'householdId', me.household_id, 'createdAt', ${isoTime("me.created_at")}
	) AS profile,
	(
		SELECT json_build_object(
			'id', h.id, 'ownerId', h.owner_id,
			'inviteCode', h.invite_code, 'inviteExpiresAt', ${isoTime("h.invite_expires_at")},
			'memberIds', ARRAY(SELECT id FROM profiles WHERE household_id = h.id ORDER BY household_joined_at, id),
			'membershipActive', coalesce(h.membership_renews_at > now(), false),
			'membershipRenewsAt', ${isoTime("h.membership_renews_at")}
		) FROM households h WHERE h.id = me.household_id
	) AS household,
	(SELECT count(*) FROM friendships WHERE addressee_id = me.id AND state = 'pending')
		+ (SELECT count(*) FROM play_offers WHERE friend_id = me.id) AS "waitingRequests",
	${ACCOUNT_NOTIFICATION_COLUMNS},
	(
		SELECT coalesce(json_object_agg(from_id, to_id ORDER BY from_id), '{}') FROM game_redirects WHERE profile_id = me.id
	) AS "gameRedirects",
	ARRAY(
		SELECT bot.id FROM guests bot
		WHERE bot.is_bot AND bot.profile_id = ANY (ARRAY(${TAGGER_IDS})) AND EXISTS (
			SELECT FROM play_participants bot_participant JOIN play_participants tag USING (play_id)
			WHERE bot_participant.guest_id = bot.id AND tag.profile_id = me.id AND tag.tagged_by = bot.profile_id
		) ORDER BY bot.id
	) AS "taggedBotIds"`;

const PERSON_IDS = `
	SELECT id FROM profiles WHERE id = $viewerId OR household_id = $shelfId
	UNION ${FRIEND_IDS}
	UNION SELECT profile_id FROM play_participants WHERE tagged_by = $viewerId
	UNION SELECT unnest(ARRAY[tag.tagged_by, other.profile_id])
	FROM play_participants tag JOIN play_participants other USING (play_id)
	WHERE tag.profile_id = $viewerId AND tag.tagged_by IS NOT NULL AND other.tagged_by IS NOT NULL`;

const GAME_IDS = `
	SELECT game_id FROM shelf_items WHERE shelf_id IN ($viewerId, $shelfId)
	UNION (${RECORD_GAME_IDS})
	UNION SELECT to_id FROM game_redirects WHERE profile_id = $viewerId
	UNION SELECT game_id FROM (${visiblePlays()}) p
	UNION SELECT unnest(expansion_ids) FROM (${visiblePlays("AND p.expansion_ids <> '{}'")}) p`;

const BASE_GAMES_HASH = `CASE WHEN g.is_expansion
	THEN (SELECT coalesce(sum(uuid_hash(base_id)), 0) FROM game_expansions WHERE expansion_id = g.id) ELSE 0 END`;

export const setQueries: Record<SetName, SetQuery> = {
	account: createProfileSet(ACCOUNT_COLUMNS, "me.id = $viewerId"),
	people: createProfileSet(
		`${PUBLIC_COLUMNS}, me.id IN (${FRIEND_IDS}) AS "isFriend"`,
		`me.id = ANY (ARRAY(${PERSON_IDS}))`,
	),
	games: {
		revisions: `
			SELECT g.id, g.xmin::text::bigint # ${BASE_GAMES_HASH} AS revision
			FROM games g WHERE g.id = ANY (ARRAY(${GAME_IDS}))`,
		selectRecord: (id) =>
			`SELECT ${GAME_COLUMNS} FROM games g WHERE g.id = ${id}`,
	},
	shelf: createShelfSet("shelf_id = $shelfId AND NOT removed"),
	removed: createShelfSet("shelf_id = $shelfId AND removed"),
	keptAside: createShelfSet(`shelf_id = $viewerId AND NOT removed
		AND (SELECT household_id IS NOT NULL AND NOT brought_games FROM profiles WHERE id = $viewerId)`),
	plays: {
		// `revision` is in the index that a poll reads, and `xmin` is not. Unfriending hides notes without a write to the play.
		revisions: `
			SELECT p.id, CASE WHEN p.hides_notes THEN ~p.revision ELSE p.revision END::bigint AS revision
			FROM (${visiblePlays()}) p`,
		selectRecord: (id) =>
			`SELECT ${PLAY_COLUMNS} FROM (${visiblePlays(`AND p.id = ${id}`)}) p`,
	},
	...mapCollections((collection) => createRowSet(getRecordQuery(collection))),
};
