import { NoConnection } from "@lidlift/sync/api-client";
import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useReplicaState } from "./use-replica";

const subscribe = (listener: () => void): (() => void) =>
	onlineManager.subscribe(listener);

/** False with no network, and also on one that doesn't reach the server. */
export function useOnline(): boolean {
	const hasNetwork = useSyncExternalStore(subscribe, () =>
		onlineManager.isOnline(),
	);
	const isCutOff = useReplicaState(
		({ trouble }) => trouble instanceof NoConnection,
	);
	return hasNetwork && !isCutOff;
}
