import { router, usePathname } from "expo-router";
import { useState } from "react";
import type { TouchableProps } from "@lidlift/ui/touchable";
import { places, type Place } from "./places";
import { useCurrentHref } from "./use-current-href";
import { useWaitingCount } from "./use-waiting-count";

interface PlaceLink {
	place: Place;
	/** The tab in view, or the one that the screen in view was opened from. */
	current: boolean;
	waiting: number;
	link: TouchableProps;
}

/** Dispatches a single action, so that a discard guard can block and resume all of it. */
function switchTab(href: string): void {
	if (router.canDismiss()) router.dismissTo(href);
	else router.navigate(href);
}

/** Links to the five tabs, each to where it was left, filters included. */
export function usePlaceLinks(): { onTab: boolean; links: PlaceLink[] } {
	const pathname = usePathname();
	const href = useCurrentHref();
	const waitingIn = useWaitingCount();
	const [visits, setVisits] = useState<{ place: Place; href: string }[]>([]);

	const inView = places.find((place) => place.href === pathname);
	if (inView && visits[0]?.href !== href) {
		setVisits([
			{ place: inView, href },
			...visits.filter(({ place }) => place !== inView),
		]);
	}

	const links = places.map((place) => {
		const waiting = waitingIn(place);
		const link = {
			href: visits.find((visit) => visit.place === place)?.href ?? place.href,
			follow: switchTab,
			"aria-label":
				waiting > 0 ? `${place.label}, ${waiting} waiting` : place.label,
			"aria-current": place === inView ? "page" : undefined,
		};
		return { place, current: place === visits[0]?.place, waiting, link };
	});
	return { onTab: inView !== undefined, links };
}
