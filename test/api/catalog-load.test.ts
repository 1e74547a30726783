import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import iconv from "iconv-lite";
import { beforeAll, expect, it, onTestFinished } from "vitest";
import { describeLoad } from "@lidlift/api/features/catalog/load/describe-load";
import { loadCatalogFile } from "@lidlift/api/features/catalog/load/load-catalog-file";
import { catalogGame } from "../support/records";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
let ana: TestPerson;
beforeAll(async () => {
	ana = await server.newPerson();
});

const load = (...lines: string[]) =>
	loadCatalogFile(server.db, Buffer.from(lines.join("\n")));

it("adds new games, updates known ones, and changes nothing the second time", async () => {
	const file = [
		"bggId,name,year,players,minutes,difficulty,popularity,alternateNames,baseIds",
		"700002,Moss Garden: Ferns,2022,,,,,,700001",
		"700001,Moss Garden,2021,2-5,45,2.25,300,Moosgarten|Jardin de mousse,",
		"230802,Azul,,,50,,,,",
		",Pebble Race,1999,2,0,0,,,",
	];
	expect((await load(...file)).games).toMatchObject({
		added: 3,
		updated: 1,
		withoutId: 1,
		problems: [],
	});
	const garden = await catalogGame(ana, "moosgarten");
	expect(garden).toMatchObject({
		name: "Moss Garden",
		maxPlayers: 5,
		difficulty: 2.25,
	});
	expect(await catalogGame(ana, "ferns")).toMatchObject({
		expansionOfId: garden.id,
	});
	expect(await catalogGame(ana, "Azul")).toMatchObject({
		year: 2017,
		maxPlayers: 4,
		playMinutes: 50,
	});
	expect(await catalogGame(ana, "Pebble Race")).toMatchObject({
		playMinutes: null,
		difficulty: null,
	});

	const versions = () =>
		server.sql("SELECT id, xmin::text FROM games ORDER BY id");
	const before = await versions();
	expect((await load(...file)).games).toMatchObject({
		added: 0,
		updated: 0,
		unchanged: 4,
	});
	expect(await versions()).toEqual(before);
});

it("reads a European spreadsheet's file", async () => {
	const text =
		"Our games\r\n\r\nID;Name;Year Published;Complexity Average\r\n700010;Château d'Été;2001;3,5\r\n";
	await loadCatalogFile(server.db, iconv.encode(text, "utf16"));
	expect(await catalogGame(ana, "chateau dete")).toMatchObject({
		name: "Château d'Été",
		externalId: 700_010,
		difficulty: 3.5,
	});
});

it("gives a starter expansion its id, and keeps namesakes apart", async () => {
	const prelude = await catalogGame(ana, "Terraforming Mars: Prelude");
	const { games } = await load(
		"bggId,name,year,baseIds",
		"700020,Terraforming Mars: Prelude,2018,13",
		"700021,Terraforming Mars: Prelude,2023,167791",
		"700022,Scythe,2016,",
	);
	expect(games).toMatchObject({ added: 2, updated: 1 });
	expect(await catalogGame(ana, prelude.name, 2023)).toMatchObject({
		id: prelude.id,
		externalId: 700_021,
	});
});

it("does not take a file's own numbering for BoardGameGeek's", async () => {
	const report = await load(
		"ID,Name",
		"1,Acorn Duel",
		"2,Birch Duel",
		"3,Cedar Duel",
	);
	expect(describeLoad(report)).toContain("The ID column was ignored");
	expect(await catalogGame(ana, "Samurai")).toMatchObject({
		name: "Samurai",
		externalId: 3,
	});
	expect(await catalogGame(ana, "Cedar Duel")).toMatchObject({
		externalId: null,
	});
});

it("names each row that it left out or could not read in full", async () => {
	const report = await load(
		"bggId,name,difficulty",
		"700030,Tide Pools,9",
		"700030,Tide Pools again,",
		"700031,,",
		"soon,Kelp,",
		",Dune,",
	);
	expect(describeLoad(report).split("\n")).toEqual([
		"1 game: 1 added, 0 updated, 0 unchanged.",
		"4 rows were left out.",
		'  Row 2: difficulty "9" read as unknown',
		"  Row 3: left out, as it repeats row 2",
		"  Row 4: left out, as it has no name",
		"  Row 5: left out, as its name or id is not valid",
		'  Row 6: left out, as several games are named "Dune". Give its id or year.',
	]);
});

it("links the barcodes of a file that has no names", async () => {
	const report = await load(
		"EAN,bggId",
		"2000000000008,13",
		"2000000000009,13",
		"2000000000015,",
	);
	expect(report).toEqual({ barcodes: { linked: 1, leftOut: 2 } });
	expect((await catalogGame(ana, "Catan")).barcodes).toEqual(["2000000000008"]);
});

it("runs as a command with DATABASE_URL alone, and says why a file is refused", async () => {
	const folder = await mkdtemp(join(tmpdir(), "lidlift-"));
	onTestFinished(() => rm(folder, { recursive: true }));
	async function run(csv: string) {
		await writeFile(join(folder, "games.csv"), csv);
		return promisify(execFile)(
			process.execPath,
			["--import", "tsx", "apps/server/src/load-catalog.ts", "games.csv"],
			{
				env: { DATABASE_URL: server.databaseUrl, INIT_CWD: folder },
			},
		);
	}
	expect((await run("name\nLichen\n")).stdout).toContain("1 game: 1 added");
	await expect(run("colour,size\nred,3\n")).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringContaining('a "name" column'),
	});
});
