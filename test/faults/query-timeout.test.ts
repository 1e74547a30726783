import { expect, onTestFinished, test } from "vitest";
import { isDatabaseOutage } from "@lidlift/api/http/is-database-outage";
import { connectDatabase } from "@lidlift/db/database";
import {
	developmentDatabaseUrl,
	siblingUrl,
} from "@lidlift/dev-server/postgres";

test.for(["plain", "prepared"])(
	"fails a %s query that exceeds its timeout as an outage, and reconnects",
	async (kind) => {
		const db = connectDatabase(
			siblingUrl(developmentDatabaseUrl(), "postgres"),
			{ query_timeout: 1_000 },
		);
		onTestFinished(() => db.sequelize.close());
		const { query } = kind === "prepared" ? db.prepared : db;

		await expect(query("SELECT pg_sleep(30)")).rejects.toSatisfy(
			isDatabaseOutage,
		);
		expect(await query("SELECT 1 AS value")).toEqual([{ value: 1 }]);
	},
);
