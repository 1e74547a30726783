import type { CatalogEntry } from "../catalog-entry";

export async function readStarterCatalog(): Promise<CatalogEntry[]> {
	const { STARTER_ENTRIES } =
		await import("@lidlift/core/starter/starter-entries");
	return [...STARTER_ENTRIES];
}
