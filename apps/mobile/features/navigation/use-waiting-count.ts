import { useLibrary } from "@/lib/library/use-library";
import type { Place } from "./places";

/** How many things wait for the person's answer in each place. */
export function useWaitingCount(): (place: Place) => number {
	const waitingRequests = useLibrary(({ account }) => account.waitingRequests);
	return (place) => (place.name === "friends" ? waitingRequests : 0);
}
