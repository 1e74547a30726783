import { getLocales } from "expo-localization";
import type { Copy } from "@lidlift/core/copies/collection";
import { applyShelfStatus, indexCopies } from "@lidlift/core/copies/copy-index";
import { findMostUsedCurrency } from "@lidlift/core/copies/most-used-currency";
import { compareText } from "@lidlift/core/names";
import { useCollection } from "@/lib/library/use-collection";
import { useLibrary } from "@/lib/library/use-library";

/** In the same order on every device. */
export function useCopies(gameId: string): Copy[] {
	const copies =
		useLibrary((library) => indexCopies(library.copies).get(gameId)) ?? [];
	const shelfStatus = useLibrary(({ shelf }) => shelf.get(gameId)?.status);
	return [...applyShelfStatus(copies, shelfStatus)].sort(
		(a, b) =>
			compareText(a.acquiredOn ?? "", b.acquiredOn ?? "") ||
			compareText(a.id, b.id),
	);
}

/** The currency of most prices on the shelf, or the system's. Browsers report none. */
export function useDefaultCurrency(): string {
	const currency = findMostUsedCurrency(useCollection("copies"));
	return currency ?? getLocales()[0].currencyCode ?? "";
}
