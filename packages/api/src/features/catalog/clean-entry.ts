import { z } from "zod";
import { externalId, gameFacts } from "@lidlift/core/games/schemas";
import type { CatalogEntry } from "./catalog-entry";

const { name, year, minPlayers, maxPlayers, playMinutes, difficulty } =
	gameFacts.shape;

const entryShape = z.object({
	name,
	externalId: externalId.nullable(),
	year: year.catch(null).transform((value) => value || null),
	minPlayers: minPlayers.catch(null),
	maxPlayers: maxPlayers.catch(null),
	playMinutes: playMinutes.catch(null),
	difficulty: difficulty
		.catch(null)
		.transform((value) => value && Math.round(value * 100) / 100),
	designers: gameFacts.shape.designers.catch(null),
	minAge: gameFacts.shape.minAge.catch(null),
	bestPlayerCounts: gameFacts.shape.bestPlayerCounts.catch(null),
	recommendedPlayerCounts: gameFacts.shape.recommendedPlayerCounts.catch(null),
	coverUrl: z
		.url({ protocol: /^https?$/, normalize: true })
		.max(2_000)
		.nullable()
		.catch(null),
	isExpansion: z.boolean().nullish(),
	popularity: z.int32().positive().nullable().catch(null),
	alternateNames: z
		.array(name.catch(""))
		.transform((names) => names.filter(Boolean))
		.optional(),
	baseExternalIds: z
		.array(externalId.catch(0))
		.transform((ids) => ids.filter(Boolean))
		.optional(),
});

/** Reads 0 and impossible facts as unknown. Gives nothing if the name or the id can't be kept. */
export function cleanEntry(rough: CatalogEntry): CatalogEntry | undefined {
	const { data: entry } = entryShape.safeParse(rough);
	const isBackwards =
		(entry?.minPlayers ?? 0) > (entry?.maxPlayers ?? Infinity);
	return entry && isBackwards ? { ...entry, maxPlayers: null } : entry;
}
