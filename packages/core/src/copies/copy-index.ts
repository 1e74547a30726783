import { appendItem } from "../index-rows";
import { memoizeByIdentity } from "../memoize-by-identity";
import type { Copy, CopyDetails } from "./collection";

export function isOwnedCopy({ status }: Pick<CopyDetails, "status">): boolean {
	return status === "owned" || status === "forTrade";
}

/** The list that a game's copies put it on. Null when all of them are gone. */
export function getShelfStatus(
	copies: readonly Pick<CopyDetails, "status">[],
): "owned" | "wishlist" | null {
	if (copies.some(isOwnedCopy)) return "owned";
	return copies.some(({ status }) => status === "preordered")
		? "wishlist"
		: null;
}

/**
 * One game's copies, with the statuses that follow from moving or removing the game.
 * They are derived, so that Undo or a housemate's edit of the item loses no stored status.
 */
export function applyShelfStatus(
	copies: readonly Copy[],
	shelfStatus: "owned" | "wishlist" | undefined,
): readonly Copy[] {
	if (shelfStatus !== "owned")
		return copies.map((copy) =>
			isOwnedCopy(copy) ? { ...copy, status: "previouslyOwned" } : copy,
		);
	if (copies.some(isOwnedCopy)) return copies;
	return copies.map((copy) =>
		copy.status === "preordered" ? { ...copy, status: "owned" } : copy,
	);
}

export function groupByGameId<Row extends { gameId: string }>(
	rows: Iterable<Row>,
): Map<string, Row[]> {
	const groups = new Map<string, Row[]>();
	for (const row of rows) appendItem(groups, row.gameId, row);
	return groups;
}

/** By game id. */
export const indexCopies = memoizeByIdentity(
	(copies: ReadonlyMap<string, Copy>) => groupByGameId(copies.values()),
);

/** Every copy, with `applyShelfStatus` applied. */
export function resolveCopies(
	copies: Iterable<Copy>,
	getStatus: (gameId: string) => "owned" | "wishlist" | undefined,
): Copy[] {
	return [...groupByGameId(copies)].flatMap(([gameId, gameCopies]) =>
		applyShelfStatus(gameCopies, getStatus(gameId)),
	);
}
