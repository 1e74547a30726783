import { expect, test } from "vitest";
import { migrate } from "@lidlift/db/migrate";
import { catalogGame } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

async function getCatanWords() {
	const catan = await catalogGame(await server.newPerson(), "CATAN");
	return catan.alternateNameWords;
}

test("a catalog game lists the words of its other titles", async () => {
	expect(await getCatanWords()).toContain("settlers");
});

test("the migration fills in the words of games that were already stored", async () => {
	const { db } = server.context;
	const expected = await getCatanWords();
	await db.query("ALTER TABLE games DROP COLUMN alternate_name_words");
	await db.query("DELETE FROM migrations WHERE name = '0009-alternate-names'");
	await migrate(db);
	expect(await getCatanWords()).toEqual(expected);
});
