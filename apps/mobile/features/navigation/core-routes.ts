import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { onDemand } from "@/lib/on-demand";
import type * as coreScreens from "./core-screens";

function createRoute(
	screenName: keyof typeof coreScreens,
	title: string,
	nav?: ScreenHeaderProps["nav"],
) {
	return onDemand(
		{ title, nav },
		async () => (await import("./core-screens"))[screenName],
	);
}

/** Screens that must open instantly and offline, but that the shelf's first paint does not need. */
export const coreRoutes = {
	about: createRoute("AboutScreen", "About"),
	addGame: createRoute("AddGameScreen", "Add game", "close"),
	game: createRoute("GameScreen", "Game"),
	guests: createRoute("GuestsScreen", "Guests"),
	logPlay: createRoute("LogPlayScreen", "Log play", "close"),
	play: createRoute("PlayDetailScreen", "Play"),
	plays: createRoute("PlaysScreen", "Plays", "tab"),
	settings: createRoute("SettingsScreen", "Settings"),
	sync: createRoute("SyncScreen", "Sync"),
	you: createRoute("YouScreen", "You", "tab"),
};

export function preloadCoreRoutes(): void {
	for (const route of Object.values(coreRoutes)) void route.preload();
}
