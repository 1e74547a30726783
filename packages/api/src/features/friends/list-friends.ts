import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import {
	FRIEND_IDS,
	PUBLIC_COLUMNS,
	publicProfileJson,
} from "../visibility/repository";
import { IS_COMMON, ownedGames, WITH_MY_GAMES } from "./overlap-query";

const FRIENDS = `
	SELECT ${PUBLIC_COLUMNS}, counts.* FROM profiles friend, LATERAL (
		SELECT count(*) AS "gameCount", count(*) FILTER (WHERE ${IS_COMMON}) AS "gamesInCommon"
		${ownedGames("coalesce(friend.household_id, friend.id)")}
	) counts
	WHERE id IN (${FRIEND_IDS}) ORDER BY lower(display_name), handle`;

function exchangeColumns(sender: string, receiver: string): string {
	const other = `CASE WHEN ${sender} = $viewerId THEN ${receiver} ELSE ${sender} END`;
	return `id, ${sender} = $viewerId AS "isMine", ${publicProfileJson(other)} AS person`;
}

const REQUESTS = `
	SELECT ${exchangeColumns("requester_id", "addressee_id")} FROM friendships
	WHERE state = 'pending' AND $viewerId IN (requester_id, addressee_id) ORDER BY id`;

const OFFERS = `
	SELECT ${exchangeColumns("logger_id", "friend_id")}, guest_name AS "guestName", cardinality(play_ids) AS "playCount"
	FROM play_offers WHERE $viewerId IN (logger_id, friend_id) ORDER BY id`;

export function listFriendsJson(
	db: Database,
	viewer: Profile,
): Promise<string> {
	return selectJson(
		db,
		`${WITH_MY_GAMES} SELECT json_build_object(
			'friends', ${jsonRows(FRIENDS)}, 'requests', ${jsonRows(REQUESTS)}, 'offers', ${jsonRows(OFFERS)}
		)`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
}
