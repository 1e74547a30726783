import { memoizeByIdentity } from "../memoize-by-identity";
import { nameKey, sortKey } from "../names";

export interface Named {
	name: string;
}

// Folding 2,000 names takes longer than a frame, and a game keeps its identity until it changes.
export const nameKeyOf = memoizeByIdentity(({ name }: Named) => nameKey(name));
export const sortKeyOf = memoizeByIdentity(({ name }: Named) => sortKey(name));
