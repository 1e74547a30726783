import type { GameFacts } from "@lidlift/core/games/schemas";

/** What one trusted source says about a game. Whatever is null or left out, it does not know. */
export interface CatalogEntry extends Partial<GameFacts> {
	name: string;
	externalId: number | null;
	coverUrl?: string | null;
	isExpansion?: boolean | null;
	/** About as many people as have rated it. */
	popularity?: number | null;
	alternateNames?: string[];
	baseExternalIds?: number[];
}

/** Whether a source's values only fill blanks, or also replace what the catalog holds. */
export type Authority = "fill" | "replace";
