import { expect, onTestFinished, test } from "vitest";
import { isDatabaseOutage } from "@lidlift/api/http/is-database-outage";
import { addQueryTimeout } from "@lidlift/api/sql/query-timeout";
import { connectDatabase } from "@lidlift/db/database";
import {
	developmentDatabaseUrl,
	siblingUrl,
} from "@lidlift/dev-server/postgres";

test("fails a query that exceeds its timeout as an outage, and reconnects", async () => {
	const db = connectDatabase(siblingUrl(developmentDatabaseUrl(), "postgres"));
	onTestFinished(() => db.sequelize.close());
	addQueryTimeout(db, 1_000);

	await expect(db.query("SELECT pg_sleep(30)")).rejects.toSatisfy(
		isDatabaseOutage,
	);
	expect(await db.query("SELECT 1 AS value")).toEqual([{ value: 1 }]);
});
