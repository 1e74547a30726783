import { getLocales } from "expo-localization";
import type { Copy } from "@lidlift/core/copies/collection";
import { indexCopies } from "@lidlift/core/copies/copy-index";
import { compareText } from "@lidlift/core/names";
import { useCollection } from "@/lib/library/use-collection";
import { useLibrary } from "@/lib/library/use-library";

/** In the same order on every device. */
export function useCopies(gameId: string): Copy[] {
	const copies =
		useLibrary((library) => indexCopies(library.copies).get(gameId)) ?? [];
	return [...copies].sort(
		(a, b) =>
			compareText(a.acquiredOn ?? "", b.acquiredOn ?? "") ||
			compareText(a.id, b.id),
	);
}

/** The currency of most prices on the shelf, or the system's. Browsers report none. */
export function useDefaultCurrency(): string {
	const counts = new Map<string, number>();
	for (const { currency } of useCollection("copies"))
		if (currency) counts.set(currency, (counts.get(currency) ?? 0) + 1);
	const [mostUsed] = [...counts].sort(([, a], [, b]) => b - a);
	return mostUsed?.[0] ?? getLocales()[0].currencyCode ?? "";
}
