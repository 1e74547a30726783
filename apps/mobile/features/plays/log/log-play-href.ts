import { participantFields } from "@lidlift/core/plays/schemas";

export interface LogPlayPreset {
	gameId: string | undefined;
	campaignId: string | undefined;
	expansionIds: readonly string[];
	friendIds: readonly string[];
	guestNames: readonly string[];
}

export type LogPlayParams = Partial<
	Record<"gameId" | "campaignId" | "expansions" | "friends" | "guests", string>
>;

const guestNameList = participantFields.shape.guestName.unwrap().array();

/** Returns the URL of Log play with a game and players preset. The signed-in user is always a player. */
export function getLogPlayHref({
	gameId,
	campaignId,
	expansionIds = [],
	friendIds = [],
	guestNames = [],
}: Partial<LogPlayPreset>): string {
	const params = new URLSearchParams();
	if (gameId) params.set("gameId", gameId);
	if (campaignId) params.set("campaignId", campaignId);
	if (expansionIds.length > 0) params.set("expansions", expansionIds.join(","));
	if (friendIds.length > 0) params.set("friends", friendIds.join(","));
	// JSON, because a guest name can contain a comma.
	if (guestNames.length > 0) params.set("guests", JSON.stringify(guestNames));
	return `/log-play?${params}`;
}

function parseIds(list = ""): string[] {
	// The router returns an array for a repeated parameter, and String() joins it with commas.
	return String(list).split(",").filter(Boolean);
}

function parseGuestNames(json = "[]"): string[] {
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
		guestNames: parseGuestNames(params.guests),
	};
}
