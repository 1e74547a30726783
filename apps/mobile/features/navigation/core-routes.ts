import type { ScreenHeaderProps } from "@lidlift/ui/screen-header";
import { useEffect } from "react";
import { useLoadState } from "@/lib/library/use-load-state";
import { onDemand } from "@/lib/on-demand";
import type * as coreScreens from "./core-screens";

/** Lets the first screen paint before the chunk is parsed. */
const PRELOAD_DELAY_MS = 100;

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

export function useCoreRoutesPreload(): void {
	const isShelfReady = useLoadState("shelf").ready;
	useEffect(() => {
		if (!isShelfReady) return;
		const timer = setTimeout(() => {
			for (const route of Object.values(coreRoutes)) void route.preload();
		}, PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, [isShelfReady]);
}
