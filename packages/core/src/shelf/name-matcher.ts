import { foldName } from "../names";
import { nameKeyOf, type Named } from "./name-keys";

/** Matches names that hold every typed word, in any order, whatever their case, accents or spacing. */
export function nameMatcher(query: string): (game: Named) => boolean {
	const words = foldName(query).split(" ").filter(Boolean);
	return (game) => words.every((word) => nameKeyOf(game).includes(word));
}
