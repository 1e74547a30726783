import type { Database } from "@lidlift/db/database";
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { saveCatalogGames } from "./save-catalog-games";
import { readStarterList } from "./starter/read-starter-list";

const LISTS = ["./starter/games.csv", "./starter/expansions.csv"];

/** Loads each edition of the starter lists once. They only fill blanks. */
export async function loadStarterCatalog(database: Database): Promise<void> {
	const lists = await Promise.all(
		LISTS.map((path) => readFile(new URL(path, import.meta.url), "utf8")),
	);
	const digest = createHash("sha256").update(lists.join()).digest("hex");
	await database.inTransaction(async (db) => {
		// A second process waits on this row until the first has committed its load.
		const [isNew] = await db.query(
			"INSERT INTO starter_loads VALUES ($digest) ON CONFLICT DO NOTHING RETURNING digest",
			{ digest },
		);
		if (isNew)
			await saveCatalogGames(db, lists.flatMap(readStarterList), "fill");
	});
}
