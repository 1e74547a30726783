import { useMemo } from "react";
import type {
	CollectionName,
	RegisteredCollection,
} from "@lidlift/core/collection-registry";
import type { RecordOf } from "@lidlift/core/collections/define-collection";
import { useLibrary } from "./use-library";

type RecordLists = {
	[C in RegisteredCollection as C["name"]]: readonly RecordOf<C>[];
};

/** A collection's records, with queued edits applied, in no particular order. Change them with `useEdit`. */
export function useCollection<Name extends CollectionName>(
	name: Name,
): RecordLists[Name] {
	const records = useLibrary((library) => library[name]);
	return useMemo(
		() => [...records.values()] as unknown as RecordLists[Name],
		[records],
	);
}
