import { nameKey } from "../names";
import { STARTER_ENTRIES, type StarterEntry } from "./starter-entries";

export interface GameIdentity {
	name: string;
	externalId?: number | null;
}

const entriesByExternalId = new Map(
	STARTER_ENTRIES.map((entry) => [entry.externalId, entry]),
);

let entriesByNameKey: Map<string, StarterEntry> | undefined;

/** A title takes precedence over an alternate name, and a popular game over its namesakes. */
function indexEntriesByName(): Map<string, StarterEntry> {
	const pairs = [
		...STARTER_ENTRIES.map((entry) => [nameKey(entry.name), entry] as const),
		...STARTER_ENTRIES.flatMap((entry) =>
			entry.alternateNames.map((name) => [nameKey(name), entry] as const),
		),
	];
	return new Map(pairs.reverse());
}

/** Matches by BoardGameGeek id, or else by any name. A name never matches an entry that has another id. */
export function findStarterEntry({
	name,
	externalId,
}: GameIdentity): StarterEntry | undefined {
	const entryWithId = externalId && entriesByExternalId.get(externalId);
	if (entryWithId) return entryWithId;
	entriesByNameKey ??= indexEntriesByName();
	const namesake = entriesByNameKey.get(nameKey(name));
	return externalId && namesake?.externalId ? undefined : namesake;
}
