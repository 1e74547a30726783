import { createHash } from "node:crypto";
import type { Database } from "@lidlift/db/database";
import { saveCatalogGames } from "./save-catalog-games";
import { readStarterCatalog } from "./starter/read-starter-catalog";

/** Loads each edition of the starter list once. It only fills blanks. */
export async function loadStarterCatalog(database: Database): Promise<void> {
	const entries = await readStarterCatalog();
	const digest = createHash("sha256")
		.update(JSON.stringify(entries))
		.digest("hex");
	await database.runExclusive("starter-catalog", async (db) => {
		const { transaction, models } = db;
		if (await models.StarterLoad.findByPk(digest, { transaction })) return;
		await models.StarterLoad.create({ digest }, { transaction });
		await saveCatalogGames(db, entries, "fill");
	});
}
