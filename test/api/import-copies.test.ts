import { expect, test } from "vitest";
import { routeTable } from "@lidlift/core/route-table";
import { catalogGame, shelfOf } from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

const BGG_CSV = `objectname,own,fortrade,prevowned,preordered,wishlist,wishlistpriority,pricepaid,pp_currency,acquisitiondate,acquiredfrom,invlocation,conditiontext,version_languages,version_nickname
Azul,1,0,0,0,0,3,39.90,EUR,2020-06-14,Market,Attic,,German,Second printing
Azul,1,1,0,0,0,3,,,,,,Worn | taped,,
Root,0,0,1,0,0,3,60,USD,,,,,,
Scythe,0,0,0,1,0,3,,,,,,,,
Cascadia,0,0,0,0,1,1,,,,,,,,
Wingspan,1,0,0,0,0,3,,,,,,,,`;

async function listCopies(person) {
	const { copies } = await person.call(routeTable.listCopies, {});
	return copies.sort((a, b) => a.status.localeCompare(b.status));
}

async function setUp(content = BGG_CSV) {
	const person = await server.newPerson();
	const job = await importFile(person, content);
	return { person, job, copies: await listCopies(person) };
}

test("imports the copies of a BoardGameGeek CSV", async () => {
	expect((await setUp()).copies).toMatchObject([
		{ status: "forTrade", price: null, condition: "Worn | taped" },
		{
			status: "owned",
			price: 39.9,
			currency: "EUR",
			acquiredOn: "2020-06-14",
			acquiredFrom: "Market",
			storageLocation: "Attic",
			language: "German",
			edition: "Second printing",
		},
		{ status: "preordered" },
		{ status: "previouslyOwned", price: 60, currency: "USD" },
	]);
});

test("imports a priority only for wishlist games", async () => {
	const { person } = await setUp();
	const { wishes } = await person.call(routeTable.listWishes, {});
	expect(wishes.map(({ priority }) => priority).sort()).toEqual([1, 3]);
});

test.each([
	["Want to sell", ["owned"], ["forTrade"]],
	["Want to trade", ["owned"], ["forTrade"]],
	["Want in trade", ["wishlist"], []],
	["Pre-ordered", ["wishlist"], ["preordered"]],
	["Sold", [], ["previouslyOwned"]],
])("reads the status '%s'", async (cell, shelfStatuses, copyStatuses) => {
	const { person, copies } = await setUp(`Name,Status\nAzul,${cell}`);
	expect((await shelfOf(person)).map(({ status }) => status)).toEqual(
		shelfStatuses,
	);
	expect(copies.map(({ status }) => status)).toEqual(copyStatuses);
});

test("takes the currency from the price heading", async () => {
	expect((await setUp("Name;Preis (€)\nAzul;39,90")).copies).toMatchObject([
		{ price: 39.9, currency: "EUR" },
	]);
});

test("a second import changes nothing", async () => {
	const { person, copies } = await setUp();
	await importFile(person, BGG_CSV);
	expect(await listCopies(person)).toEqual(copies);
});

test("a second import keeps edits and deletions", async () => {
	const {
		person,
		copies: [forTrade, owned],
	} = await setUp();
	await person.call(routeTable.deleteCopy, { params: { id: forTrade.id } });
	await person.call(routeTable.updateCopy, {
		params: { id: owned.id },
		body: { status: "previouslyOwned", price: null },
	});
	const expected = await listCopies(person);
	await importFile(person, BGG_CSV);
	expect(await listCopies(person)).toEqual(expected);
});

test("fills the blanks of a copy that was entered by hand", async () => {
	const person = await server.newPerson();
	const { id: gameId } = await catalogGame(person, "Azul");
	await person.call(routeTable.createCopy, {
		body: { gameId, edition: "Mini" },
	});
	await importFile(person, "Name,Edition,Price\nAzul,Travel,$20");
	expect(await listCopies(person)).toMatchObject([
		{ edition: "Mini", price: 20, currency: "USD" },
	]);
});

test("undo removes copies and priorities", async () => {
	const { person, job } = await setUp();
	await undoImport(person, job);
	expect(await listCopies(person)).toEqual([]);
	expect((await person.call(routeTable.listWishes, {})).wishes).toEqual([]);
});

test("games.csv brings every copy into another account", async () => {
	const { person, copies } = await setUp();
	const imported = await setUp(await person.call(routeTable.exportGames, {}));
	expect(imported.copies).toEqual(
		copies.map((copy) => ({ ...copy, id: expect.any(String) })),
	);
});

test("keeps the price of a wishlist row in the private note", async () => {
	const { person } = await setUp("Name,Status,Price\nAzul,Wishlist,€35");
	expect(await shelfOf(person)).toMatchObject([{ privateNote: "Price: €35" }]);
});
