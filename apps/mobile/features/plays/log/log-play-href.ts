import { participantFields, playFields } from "@lidlift/core/plays/schemas";
import type { Player } from "@lidlift/core/plays/seats";

export interface LogPlayPreset {
	gameId: string | undefined;
	campaignId: string | undefined;
	expansionIds: readonly string[];
	friendIds: readonly string[];
	guestIds: readonly string[];
	/** Guests who have no record yet. */
	guestNames: readonly string[];
	place: string | undefined;
	playedOn: string | undefined;
}

export type LogPlayParams = Partial<
	Record<
		| "gameId"
		| "campaignId"
		| "expansions"
		| "friends"
		| "guestIds"
		| "guests"
		| "place"
		| "playedOn",
		string
	>
>;

/** Returns the URL of Log play with a game and players preset. The signed-in user is always a player. */
export function getLogPlayHref({
	gameId,
	campaignId,
	expansionIds = [],
	friendIds = [],
	guestIds = [],
	guestNames = [],
	place,
	playedOn,
}: Partial<LogPlayPreset>): string {
	const params = new URLSearchParams();
	if (gameId) params.set("gameId", gameId);
	if (campaignId) params.set("campaignId", campaignId);
	if (expansionIds.length > 0) params.set("expansions", expansionIds.join(","));
	if (friendIds.length > 0) params.set("friends", friendIds.join(","));
	if (guestIds.length > 0) params.set("guestIds", guestIds.join(","));
	if (place) params.set("place", place);
	if (playedOn) params.set("playedOn", playedOn);
	// JSON, because a guest name can contain a comma.
	if (guestNames.length > 0) params.set("guests", JSON.stringify(guestNames));
	return `/log-play?${params}`;
}

export function toPlayerPreset(
	players: readonly Player[],
): Pick<LogPlayPreset, "friendIds" | "guestIds" | "guestNames"> {
	return {
		friendIds: players.flatMap(({ profileId }) => profileId ?? []),
		guestIds: players.flatMap(({ guestId }) => guestId ?? []),
		guestNames: players
			.filter(({ guestId }) => !guestId)
			.flatMap(({ guestName }) => guestName ?? []),
	};
}

function parseIds(list = ""): string[] {
	// The router returns an array for a repeated parameter, and String() joins it with commas.
	return String(list).split(",").filter(Boolean);
}

function parseGuestNames(json: string | undefined): string[] {
	if (!json) return [];
	const guestNameList = participantFields.shape.guestName.unwrap().array();
	try {
		return guestNameList.parse(JSON.parse(json));
	} catch {
		return [];
	}
}

/** The inverse of `getLogPlayHref`. A malformed `guests` value is ignored. */
export function parseLogPlayPreset(params: LogPlayParams): LogPlayPreset {
	return {
		gameId: params.gameId,
		campaignId: params.campaignId,
		expansionIds: parseIds(params.expansions),
		friendIds: parseIds(params.friends),
		guestIds: parseIds(params.guestIds),
		guestNames: parseGuestNames(params.guests),
		place: params.place
			? playFields.shape.place.unwrap().safeParse(params.place).data
			: undefined,
		playedOn: params.playedOn
			? playFields.shape.playedOn.safeParse(params.playedOn).data
			: undefined,
	};
}
