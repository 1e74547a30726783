import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { loadStarterCatalog } from "@lidlift/api/features/catalog/load-starter-catalog";
import { describeLoad } from "@lidlift/api/features/catalog/load/describe-load";
import { loadCatalogFile } from "@lidlift/api/features/catalog/load/load-catalog-file";
import { runWithDatabase } from "./run-with-database";

async function loadCatalog([file, ...extra]: string[]): Promise<string> {
	// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
	const { INIT_CWD = "" } = process.env;
	if (!file || extra.length > 0)
		throw new Error("Name one file: npm run catalog:load -- FILE");
	const bytes = await readFile(resolve(INIT_CWD, file));
	return runWithDatabase(async (db) => {
		await loadStarterCatalog(db);
		return describeLoad(await loadCatalogFile(db, bytes));
	});
}

try {
	console.log(await loadCatalog(process.argv.slice(2)));
} catch (error) {
	console.error(`Nothing was loaded. ${(error as Error).message}`);
	process.exitCode = 1;
}
