import { compareText } from "../names";
import type { CopyDetails } from "./collection";

/** Null if no copy has a currency. A tie goes to the first code in the alphabet, so that all devices agree. */
export function findMostUsedCurrency(
	copies: Iterable<Pick<CopyDetails, "currency">>,
): string | null {
	const counts = new Map<string, number>();
	for (const { currency } of copies)
		if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
	const [mostUsed] = [...counts].sort(
		([codeA, countA], [codeB, countB]) =>
			countB - countA || compareText(codeA, codeB),
	);
	return mostUsed?.[0] ?? null;
}
