import { expect, onTestFinished, test } from "vitest";
import { connectDatabase } from "@lidlift/db/database";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

test("binds repeated parameters by name and ignores unused values", async () => {
	const rows = await server.db.prepared.query(
		"SELECT $id::int + $id::int AS sum, $ids::text[] AS ids",
		{ unused: 0, ids: ["$id", "'"], id: 2 },
	);
	expect(rows).toEqual([{ sum: 4, ids: ["$id", "'"] }]);
});

test("releases the connection of a failed query", async () => {
	const divideBy = (divisor: number) =>
		server.db.prepared.query("SELECT 6 / $divisor AS quotient", { divisor });
	await Promise.allSettled(Array(30).fill(0).map(divideBy));
	expect(await divideBy(3)).toEqual([{ quotient: 2 }]);
});

test("runs in the open transaction", async () => {
	const sql = "SELECT pg_current_xact_id() AS id";
	await server.db.inTransaction(async (db) => {
		expect(await db.prepared.query(sql)).toEqual(await db.query(sql));
	});
});

test("rejects a parameter that has no value", async () => {
	await expect(server.db.prepared.query("SELECT $id::int", {})).rejects.toThrow(
		'Bind parameter "$id" has no value',
	);
});

test("prepares a repeated statement once, and no plain query", async () => {
	// Its own pool, so that consecutive queries share one connection.
	const db = connectDatabase(server.databaseUrl);
	onTestFinished(() => db.sequelize.close());
	await db.prepared.query("SELECT $value::int AS marker", { value: 1 });
	await db.prepared.query("SELECT $value::int AS marker", { value: 2 });
	await db.query("SELECT $value::text AS marker", { value: "plain" });

	expect(
		await db.query(
			"SELECT (generic_plans + custom_plans)::int AS runs FROM pg_prepared_statements WHERE statement LIKE '%AS marker'",
		),
	).toEqual([{ runs: 2 }]);
});
