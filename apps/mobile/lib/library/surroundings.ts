import { focusManager, onlineManager } from "@tanstack/react-query";
import { Platform } from "react-native";
import { NoConnection } from "@lidlift/sync/api-client";
import type { Surroundings } from "@lidlift/sync/keep-synced";
import type { Replica } from "@lidlift/sync/replica";

export const surroundings: Surroundings = {
	isInFront: () => focusManager.isFocused(),
	onWake(listener) {
		const stops = [focusManager, onlineManager].map((manager) =>
			manager.subscribe((isBack) => isBack && listener()),
		);
		// React Query follows visibility alone, which doesn't change between two windows side by side.
		if (Platform.OS === "web") {
			window.addEventListener("focus", listener);
			stops.push(() => window.removeEventListener("focus", listener));
		}
		return () => stops.forEach((stop) => stop());
	},
};

/**
 * Tells the rest of the app what syncing finds out. The system reports only changes of network:
 * not that the app opened without one, nor that the network doesn't reach the server.
 */
export function reportConnection(replica: Replica): () => void {
	let reported: Error | null = null;
	const stop = replica.subscribe(() => {
		const { syncError } = replica.getState();
		if (syncError === reported) return;
		reported = syncError;
		onlineManager.setOnline(!(syncError instanceof NoConnection));
	});
	return () => {
		stop();
		onlineManager.setOnline(true);
	};
}
