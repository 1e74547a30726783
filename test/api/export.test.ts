import { expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { csvRows, download, unzip } from "../support/exports";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

const note = (person, game, body) =>
	person.call(collectionRoutes.updatePersonal, {
		params: { id: game.id },
		body,
	});

test("games.csv holds the shelf, the wishlist and what was only rated", async () => {
	const ana = await server.newPerson();
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul, { tags: ["tiles", "a|b"] });
	await note(ana, azul, {
		rating: 9,
		favorite: true,
		privateNote: 'One "blue" tile,\nmissing',
	});
	await shelve(ana, await catalogGame(ana, "Wingspan"), { status: "wishlist" });
	await note(ana, await catalogGame(ana, "Pandemic"), { rating: 6 });

	const file = await download(ana, "exportGames");
	expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
	expect(csvRows(file)).toMatchObject([
		{
			Name: "Azul",
			Status: "owned",
			Tags: "tiles | a\\|b",
			Rating: "9",
			Favorite: "1",
			"Private note": 'One "blue" tile,\nmissing',
			"BGG id": "230802",
		},
		{ Name: "Pandemic", Status: "", Rating: "6" },
		{ Name: "Wingspan", Status: "wishlist", Rating: "" },
	]);
});

test("text that looks like a formula stays text, and a negative score a number", async () => {
	const ana = await server.newPerson("Ana");
	await logPlay(ana, await manualGame(ana, "=1+1"), {
		notes: "@home\n=SUM(A1)",
		participants: [
			{
				guestName: "-Jon",
				isWinner: true,
				categoryScores: { "+Bonus": 0.1, Debt: -5 },
			},
			{ profileId: ana.id },
		],
	});
	expect(csvRows(await download(ana, "exportPlays"))).toMatchObject([
		{
			Game: "'=1+1",
			Player: "'-Jon",
			Total: "-4.9",
			"Category scores": "'+Bonus: 0.1 | Debt: -5",
			Notes: "'@home\n=SUM(A1)",
			Result: "win",
			"Play count": "1",
		},
		{
			Player: "Ana",
			"Player type": "me",
			Total: "",
			Result: "loss",
			"Play count": "0",
		},
	]);
});

test("an export holds tagged plays, the shared shelf and games kept aside, and nobody else's private data", async () => {
	const [ana, ben] = [
		await server.newPerson("Ana"),
		await server.newPerson("Ben"),
	];
	const azul = await catalogGame(ben, "Azul");
	await shelve(ben, azul);
	await note(ben, azul, { rating: 2, privateNote: "Ben's secret" });
	await befriend(ana, ben);
	await logPlay(ben, azul, {
		participants: [{ profileId: ben.id }, { profileId: ana.id }],
	});
	await logPlay(ben, azul, { notes: "Ben's secret" });
	await shelve(ana, await catalogGame(ana, "Wingspan"));
	const { inviteCode } = await ben.call(householdRoutes.createHousehold, {
		body: {},
	});
	await ana.call(householdRoutes.joinHousehold, {
		body: { code: inviteCode, bringGames: false },
	});

	const files = await unzip(await download(ana, "exportEverything"));
	expect(csvRows(files["games.csv"])).toMatchObject([
		{ Name: "Azul", Shelf: "household", Rating: "" },
		{ Name: "Wingspan", Shelf: "kept aside" },
	]);
	expect(csvRows(files["plays.csv"])).toMatchObject([
		{ Player: "Ben", "Player type": "friend", "Tagged by": "Ben" },
		{ Player: "Ana" },
	]);
	const everything = Object.values(files).join();
	for (const secret of ["Ben's secret", ben.email, ben.id])
		expect(everything).not.toContain(secret);
});

test("plays beyond one page all come out, once", async () => {
	const ana = await server.newPerson();
	const azul = await catalogGame(ana, "Azul");
	await server.sql(
		`INSERT INTO plays (id, created_by, game_id, played_on)
		SELECT gen_random_uuid(), $1, $2, nullif(date '2020-01-01' + n % 3, '2020-01-01') FROM generate_series(1, 2500) n`,
		[ana.id, azul.id],
	);
	const files = await unzip(await download(ana, "exportEverything"));
	const ids = csvRows(files["plays.csv"]).map((row) => row["Lidlift play id"]);
	expect([ids.length, new Set(ids).size]).toEqual([2500, 2500]);
	const json = JSON.parse(files["lidlift.json"].toString());
	expect([json.format, json.version, json.plays.length]).toEqual([
		"lidlift",
		1,
		2500,
	]);
});
