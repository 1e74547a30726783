import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
	collections as allCollections,
	getCollection,
} from "@lidlift/core/collection-registry";
import { download, unzip } from "../../support/exports";
import { importFile } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";
import { accountArbitrary } from "./account-arbitrary";
import { createAccount } from "./create-account";
import { readPortableData } from "./read-portable-data";

const server = useTestServer();

async function downloadFiles(user, fileNames) {
	const archive = await download(user, "exportEverything");
	const files = { ...(await unzip(archive)), "lidlift.zip": archive };
	return fileNames.map((fileName) => files[fileName]);
}

describe.each([
	{ fileNames: ["lidlift.zip"], seed: 416, collections: allCollections },
	{
		fileNames: ["lidlift.json"],
		seed: 417,
		collections: allCollections.filter(({ name }) => name !== "covers"),
	},
	{
		fileNames: ["games.csv", "plays.csv"],
		seed: 418,
		collections: [getCollection("personal")],
	},
])("importing $fileNames", ({ fileNames, seed, collections }) => {
	const parameters = { seed, numRuns: 6, endOnFailure: true };

	test("reproduces the shelf, records and plays in a new account", () =>
		fc.assert(
			fc.asyncProperty(accountArbitrary, async (account) => {
				const sourceUser = await createAccount(server, account, collections);
				const targetUser = await server.newPerson();

				for (const file of await downloadFiles(sourceUser, fileNames))
					await importFile(targetUser, file);

				const expected = await readPortableData(sourceUser, collections);
				expect(await readPortableData(targetUser, collections)).toEqual(
					expected,
				);
			}),
			parameters,
		));

	test("changes nothing in the source account", () =>
		fc.assert(
			fc.asyncProperty(accountArbitrary, async (account) => {
				const user = await createAccount(server, account, collections);
				const expected = await readPortableData(user, collections);

				for (const file of await downloadFiles(user, fileNames)) {
					const job = await importFile(user, file);
					expect(job).toMatchObject({ state: "done", added: 0 });
				}

				expect(await readPortableData(user, collections)).toEqual(expected);
			}),
			parameters,
		));
});
