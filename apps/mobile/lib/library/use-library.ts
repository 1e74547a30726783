import type { Library } from "@lidlift/core/library";
import { useReplicaState } from "./use-replica";

/** Select a part, a record or a primitive, never a new object. The component renders when that changes. */
export function useLibrary(): Library;
export function useLibrary<Value>(select: (library: Library) => Value): Value;
export function useLibrary(select?: (library: Library) => unknown): unknown {
	return useReplicaState(({ library }) => (select ? select(library) : library));
}
