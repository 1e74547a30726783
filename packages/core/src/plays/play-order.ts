import { compareText } from "../names";
import type { Play } from "./schemas";

type Placed = Pick<Play, "id" | "playedOn" | "loggedAt">;

/** The order of a history: newest first, and undated plays last. */
export function newestFirst(a: Placed, b: Placed): number {
	return (
		compareText(b.playedOn ?? "", a.playedOn ?? "") ||
		compareText(b.loggedAt, a.loggedAt) ||
		compareText(b.id, a.id)
	);
}
