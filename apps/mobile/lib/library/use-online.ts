import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (listener: () => void): (() => void) =>
	onlineManager.subscribe(listener);

/** False with no network, and also on one that doesn't reach the server. */
export function useOnline(): boolean {
	return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
