import { once } from "es-toolkit";
import { inject } from "vitest";
import { loadStarterCatalog } from "@lidlift/api/features/catalog/load-starter-catalog";
import { withMigratedDatabase } from "@lidlift/db/with-migrated-database";
import {
	createDatabase,
	developmentDatabaseUrl,
	siblingUrl,
} from "@lidlift/dev-server/postgres";

/** The name of this worker's migrated database with the starter catalog. Copying it is quicker than a server's first start. */
export const getTemplateDatabase = once(async () => {
	const name = `${inject("templatePrefix")}${process.pid}`;
	const url = siblingUrl(developmentDatabaseUrl(), name);
	await createDatabase(url);
	await withMigratedDatabase(url, loadStarterCatalog);
	return name;
});
