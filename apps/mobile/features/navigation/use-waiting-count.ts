import { useUnreadCount } from "@/features/notifications/use-unread-count";
import type { Place } from "./places";

/** Each tab's badge. What's new opens from the Friends tab. */
export function useWaitingCount(): (place: Place) => number {
	const unreadCount = useUnreadCount();
	return (place) => (place.name === "friends" ? unreadCount : 0);
}
