interface LogPlayPreset {
	gameId?: string;
	friendIds?: readonly string[];
	guestNames?: readonly string[];
}

/** Returns the URL of Log play with a game and players preset. The signed-in user is always a player. */
export function getLogPlayHref({
	gameId,
	friendIds = [],
	guestNames = [],
}: LogPlayPreset): string {
	const params = new URLSearchParams();
	if (gameId) params.set("gameId", gameId);
	if (friendIds.length > 0) params.set("friends", friendIds.join(","));
	// JSON, because a guest name can contain a comma.
	if (guestNames.length > 0) params.set("guests", JSON.stringify(guestNames));
	return `/log-play?${params}`;
}
