import { describe, expect, test } from "vitest";
import { routeTable as routes } from "@lidlift/core/route-table";
import { download } from "../../support/exports";
import { createHousehold, joinHousehold } from "../../support/households";
import { catalogGame, shelfOf, shelve } from "../../support/records";
import { importFile, undoImport } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";
import { readArchiveJson } from "./read-archive-json";

const server = useTestServer();

async function removeGame() {
	const ana = await server.newPerson();
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul, { tags: ["tiles"] });
	await ana.call(routes.createCopy, { body: { gameId: azul.id } });
	await ana.call(routes.updateShelf, {
		body: { gameIds: [azul.id], removed: true },
	});
	return { ana, azul };
}

async function listCopies(person) {
	return (await person.call(routes.listCopies, {})).copies;
}

test("lidlift.json has a removed game's copy as previously owned", async () => {
	const { ana } = await removeGame();
	expect((await readArchiveJson(ana)).records).toMatchObject([
		{
			collection: "copies",
			fields: { status: "previouslyOwned", enteredStatus: "owned" },
		},
	]);
});

describe.each(["exportEverything", "exportGames"])(
	"a removed game in %s",
	(route) => {
		async function importIntoNewAccount() {
			const { ana, azul } = await removeGame();
			const ben = await server.newPerson();
			return {
				ben,
				azul,
				job: await importFile(ben, await download(ana, route)),
			};
		}

		test("stays off a new account's shelf", async () => {
			const { ben } = await importIntoNewAccount();
			expect(await shelfOf(ben)).toEqual([]);
			expect(await listCopies(ben)).toMatchObject([
				{ status: "previouslyOwned" },
			]);
		});

		test("has its tags when the new account adds it", async () => {
			const { ben, azul } = await importIntoNewAccount();
			expect(await shelve(ben, azul)).toMatchObject({ tags: ["tiles"] });
		});

		test("loses its tags when the import is undone", async () => {
			const { ben, azul, job } = await importIntoNewAccount();
			await undoImport(ben, job);
			expect(await shelve(ben, azul)).toMatchObject({ tags: [] });
		});

		test("changes no copy in the account that has added the game again", async () => {
			const { ana, azul } = await removeGame();
			const file = await download(ana, route);
			await shelve(ana, azul);
			await importFile(ana, file);
			expect(await listCopies(ana)).toMatchObject([{ status: "owned" }]);
		});
	},
);

test("games.csv does not double the copy of a game that is also kept aside", async () => {
	const [ana, ben, cy] = [
		await server.newPerson(),
		await server.newPerson(),
		await server.newPerson(),
	];
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul);
	await shelve(ben, azul);
	await ben.call(routes.createCopy, { body: { gameId: azul.id, price: 30 } });
	await joinHousehold(ana, (await createHousehold(ben)).inviteCode, false);
	await importFile(cy, await download(ana, "exportGames"));
	expect(await listCopies(cy)).toMatchObject([{ price: 30 }]);
});
