import { createContext, use, useSyncExternalStore } from "react";
import type { Replica } from "@lidlift/sync/replica";
import type { ReplicaState } from "@lidlift/sync/replica-state";

export const ReplicaContext = createContext<Replica | null>(null);

export function useReplica(): Replica {
	const replica = use(ReplicaContext);
	if (!replica) throw new Error("This screen needs a LibraryProvider above it");
	return replica;
}

/** Renders again only when the selected value changes, so select one that keeps its identity. */
export function useReplicaState<Value>(
	select: (state: ReplicaState) => Value,
): Value {
	const { subscribe, getState } = useReplica();
	return useSyncExternalStore(subscribe, () => select(getState()));
}
