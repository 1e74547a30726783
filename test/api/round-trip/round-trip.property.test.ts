import fc from "fast-check";
import { describe, expect, test } from "vitest";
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
	{ fileNames: ["lidlift.zip"], seed: 416 },
	{ fileNames: ["lidlift.json"], seed: 417 },
	{ fileNames: ["games.csv", "plays.csv"], seed: 418 },
])("importing $fileNames", ({ fileNames, seed }) => {
	const parameters = { seed, numRuns: 6, endOnFailure: true };

	test("reproduces the shelf and plays in a new account", () =>
		fc.assert(
			fc.asyncProperty(accountArbitrary, async (account) => {
				const sourceUser = await createAccount(server, account);
				const targetUser = await server.newPerson();

				for (const file of await downloadFiles(sourceUser, fileNames))
					await importFile(targetUser, file);

				const expected = await readPortableData(sourceUser);
				expect(await readPortableData(targetUser)).toEqual(expected);
			}),
			parameters,
		));

	test("changes nothing in the source account", () =>
		fc.assert(
			fc.asyncProperty(accountArbitrary, async (account) => {
				const user = await createAccount(server, account);
				const expected = await readPortableData(user);

				for (const file of await downloadFiles(user, fileNames)) {
					const job = await importFile(user, file);
					expect(job).toMatchObject({ state: "done", added: 0 });
				}

				expect(await readPortableData(user)).toEqual(expected);
			}),
			parameters,
		));
});
