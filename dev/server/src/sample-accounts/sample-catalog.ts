import type { GameFacts } from "@lidlift/core/games/schemas";
import type { Database } from "@lidlift/db/database";

export type CatalogGame = GameFacts & { id: string };

export interface SampleCatalog {
	/** Base games, the best known first. */
	wellKnown: CatalogGame[];
	named(name: string): CatalogGame;
}

const WELL_KNOWN = 170;

export async function readSampleCatalog(db: Database): Promise<SampleCatalog> {
	const games = await db.models.Game.findAll({
		where: { isManual: false },
		order: [["popularity", "DESC"], "name"],
		raw: true,
	});
	return {
		wellKnown: games.filter((game) => !game.isExpansion).slice(0, WELL_KNOWN),
		named(name) {
			const game = games.find((one) => one.name === name);
			if (!game) throw new Error(`The catalog has no "${name}"`);
			return game;
		},
	};
}
