import type { Copy } from "../copies/collection";
import {
	applyShelfStatus,
	groupByGameId,
	indexCopies,
	isOwnedCopy,
} from "../copies/copy-index";
import { memoizeByIdentity } from "../memoize-by-identity";
import type { Loan } from "./collection";

/** By game id. */
export const indexOpenLoans = memoizeByIdentity(
	(loans: ReadonlyMap<string, Loan>) =>
		groupByGameId([...loans.values()].filter((loan) => !loan.returnedOn)),
);

export function isOverdue({ dueOn, returnedOn }: Loan, today: string): boolean {
	return returnedOn === null && dueOn !== null && dueOn < today;
}

/** The games whose owned copies are all lent out. A game without copy records has one copy. */
export function findAwayGameIds(
	loans: ReadonlyMap<string, Loan>,
	copies: ReadonlyMap<string, Copy>,
): Set<string> {
	const awayGameIds = new Set<string>();
	for (const [gameId, openLoans] of indexOpenLoans(loans)) {
		const ownedCopies = applyShelfStatus(
			indexCopies(copies).get(gameId) ?? [],
			"owned",
		).filter(isOwnedCopy);
		if (openLoans.length >= ownedCopies.length) awayGameIds.add(gameId);
	}
	return awayGameIds;
}
