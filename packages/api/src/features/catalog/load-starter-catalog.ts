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
	await database.inTransaction(async (db) => {
		// A second process waits on this row until the first has committed its load.
		const [isNew] = await db.query(
			"INSERT INTO starter_loads VALUES ($digest) ON CONFLICT DO NOTHING RETURNING digest",
			{ digest },
		);
		if (isNew) await saveCatalogGames(db, entries, "fill");
	});
}
