import { useNavigation } from "expo-router";
import { useDeferredValue, type ComponentType } from "react";
import type { ChunkName, RouteHeader, ScreenName } from "./create-route.web";

/* eslint-disable @typescript-eslint/no-require-imports -- Loads synchronously on first use; import() would need a skeleton. */
const chunkLoaders: Record<ChunkName, () => Record<string, ComponentType>> = {
	core: () => require("./core-screens"),
	export: () => require("@/features/export/export-screen"),
	friends: () => require("./social-screens"),
	household: () => require("@/features/household/household-screen"),
	imports: () => require("@/features/imports/screens"),
	membership: () => require("@/features/membership/membership-screen"),
	rules: () => require("@/features/rules/screens"),
	scan: () => require("@/features/scan/screens"),
	sharedPages: () => require("./social-screens"),
};
/* eslint-enable @typescript-eslint/no-require-imports */

/** Returns a route file's default export. A phone's bundle holds every chunk; the web shows `header` while it fetches one. */
export function createRoute<Chunk extends ChunkName>(
	chunkName: Chunk,
	screenName: ScreenName<Chunk>,
	header: RouteHeader,
): ComponentType {
	function Route() {
		const Screen = chunkLoaders[chunkName]()[screenName] as ComponentType;
		return <Screen />;
	}

	// The native tab bar mounts all tabs at launch, and the hidden ones must not delay the first paint.
	function TabRoute() {
		const isMounted = useDeferredValue(true, useNavigation().isFocused());
		return isMounted ? <Route /> : null;
	}

	return header.nav === "tab" ? TabRoute : Route;
}

/** A phone has nothing to fetch. */
export function prefetchFirstScreen(): void {}

export function preloadCoreScreens(): void {
	chunkLoaders.core();
}
