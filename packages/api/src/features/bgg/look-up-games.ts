import { saveCatalogGames } from "../catalog/save-catalog-games";
import { askBgg, type Asker } from "./client/ask-bgg";

export const IDS_PER_CALL = 20;

/** Asks for all that is known of up to 20 games, and saves it with their base games and expansions. */
export async function lookUpGames(
	asker: Asker,
	externalIds: number[],
): Promise<void> {
	if (externalIds.length === 0) return;
	const things = await askBgg(asker, "thing", {
		id: externalIds.join(),
		stats: "1",
	});
	const entries = things.map((thing) => thing.entry);
	const relatives = things.flatMap((thing) => thing.relatives);

	await asker.context.db.inTransaction(async (db) => {
		// A link says little of the game at its other end, so it changes nothing that is known.
		await saveCatalogGames(db, [...entries, ...relatives], "fill");
		await saveCatalogGames(db, entries, "replace");
		await db.models.BggLookup.bulkCreate(
			// Every writer locks these rows in ascending order, which prevents deadlocks.
			[...new Set(externalIds)]
				.sort((left, right) => left - right)
				.map((externalId) => ({
					externalId,
					requestedAt: null,
					lookedUpAt: new Date(),
				})),
			{
				updateOnDuplicate: ["requestedAt", "lookedUpAt"],
				transaction: db.transaction,
			},
		);
	});
}
