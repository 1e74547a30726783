import { hash } from "node:crypto";
import { STARTER_ENTRIES } from "@lidlift/core/starter/starter-entries";
import type { Database } from "@lidlift/db/database";
import { saveCatalogGames } from "./save-catalog-games";

/** Loads each edition of the starter list once. It only fills blanks. */
export async function loadStarterCatalog(database: Database): Promise<void> {
	const entries = [...STARTER_ENTRIES];
	const digest = hash("sha256", JSON.stringify(entries));
	await database.runExclusive("starter-catalog", async (db) => {
		const { transaction, models } = db;
		if (await models.StarterLoad.findByPk(digest, { transaction })) return;
		await models.StarterLoad.create({ digest }, { transaction });
		await saveCatalogGames(db, entries, "fill");
	});
}
