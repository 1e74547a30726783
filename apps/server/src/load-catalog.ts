import { loadStarterCatalog } from "@lidlift/api/services/catalog/load-starter-catalog";
import { describeLoad } from "@lidlift/api/services/catalog/load/describe-load";
import { loadCatalogFile } from "@lidlift/api/services/catalog/load/load-catalog-file";
import { connectDatabase } from "@lidlift/db/database";
import { migrate } from "@lidlift/db/migrate";
import { readFile } from "node:fs/promises";
import { resolve } from "node:path";

async function loadCatalog([file, ...extra]: string[]): Promise<string> {
	// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
	const { DATABASE_URL, INIT_CWD = "" } = process.env;
	if (!file || extra.length > 0)
		throw new Error("Name one file: npm run catalog:load -- FILE");
	if (!DATABASE_URL?.match(/^postgres(ql)?:\/\//)) {
		throw new Error(
			"Set DATABASE_URL to an address such as postgres://user:password@host:5432/lidlift",
		);
	}
	const bytes = await readFile(resolve(INIT_CWD, file));
	const db = connectDatabase(DATABASE_URL);
	try {
		await migrate(db);
		await loadStarterCatalog(db);
		return describeLoad(await loadCatalogFile(db, bytes));
	} finally {
		await db.sequelize.close();
	}
}

try {
	console.log(await loadCatalog(process.argv.slice(2)));
} catch (error) {
	console.error(`Nothing was loaded. ${(error as Error).message}`);
	process.exitCode = 1;
}
