import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { today, type Day } from "@lidlift/core/days";

// Polled, because a timeout set for midnight misses system sleep and time zone changes.
const POLL_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let stopPolling: (() => void) | undefined;

function notifyListeners(): void {
	listeners.forEach((listener) => listener());
}

function startPolling(): () => void {
	const intervalId = setInterval(notifyListeners, POLL_INTERVAL_MS);
	const subscription = AppState.addEventListener("change", notifyListeners);
	return () => {
		clearInterval(intervalId);
		subscription.remove();
	};
}

function subscribe(listener: () => void): () => void {
	if (listeners.size === 0) stopPolling = startPolling();
	listeners.add(listener);
	return () => {
		listeners.delete(listener);
		if (listeners.size === 0) stopPolling?.();
	};
}

/** The local date. The component renders again when it changes. */
export function useToday(): Day {
	return useSyncExternalStore(subscribe, today);
}
