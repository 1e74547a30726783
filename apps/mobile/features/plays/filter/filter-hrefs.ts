import {
	FILTER_FIELDS,
	narrowFilter,
	type PlayFilter,
} from "@lidlift/core/stats/play-filter";

/** Carries `filter` to the screen at `path`. */
export function getFilteredHref(
	path: string,
	filter: Partial<PlayFilter>,
): string {
	const query = FILTER_FIELDS.flatMap((field) => {
		const value = filter[field];
		return value ? `${field}=${encodeURIComponent(value)}` : [];
	}).join("&");
	return query ? `${path}?${query}` : path;
}

/** Opens the plays behind a figure: those that match both the page's `filter` and the figure's own. */
export function getHistoryHref(
	filter: Partial<PlayFilter>,
	figureFilter: Partial<PlayFilter> = {},
): string {
	return getFilteredHref("/history", narrowFilter(filter, figureFilter));
}

export function getPlayerHref(
	playerKey: string,
	filter: Partial<PlayFilter> = {},
): string {
	return getFilteredHref(`/players/${encodeURIComponent(playerKey)}`, filter);
}

export function getGameStatsHref(
	gameId: string,
	filter: Partial<PlayFilter> = {},
): string {
	return getFilteredHref(`/games/${gameId}/stats`, { ...filter, game: "" });
}
