import { getLinkingURL } from "expo-linking";
import { useGlobalSearchParams, usePathname, useSegments } from "expo-router";
import type { UrlParams } from "@lidlift/core/shelf/filter-params";

const LINK_ORIGIN = /^(lidlift:|https?:\/\/[^/]+)\/*/;

/** The focused screen's path and query. The router's own href serializes a cleared parameter as "undefined". */
export function useCurrentHref(): string {
	const pathname = usePathname();
	const segments: string[] = useSegments();
	const params: UrlParams = useGlobalSearchParams();

	// On Android, the router reports the link that launched the app only once a screen has rendered.
	if (segments.length === 0)
		return getLinkingURL()?.replace(LINK_ORIGIN, "/") ?? pathname;

	const entries = Object.entries(params)
		.filter(([name]) => !segments.includes(`[${name}]`))
		.flatMap(([name, values = []]) =>
			[values].flat().map((value) => [name, value]),
		);
	return entries.length > 0
		? `${pathname}?${new URLSearchParams(entries)}`
		: pathname;
}
