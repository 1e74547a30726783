import { beforeAll, describe, expect, test } from "vitest";
import { routeTable as routes } from "@lidlift/core/route-table";
import { overruledPlays } from "@lidlift/db/migrations/0028-overruled-plays";
import { createPeople } from "../support/create-people";
import { csvRows, download } from "../support/exports";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
	shelve,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

describe("a friend's play of manual games that the viewer has linked", () => {
	let ana, ben, azul, root;
	beforeAll(async () => {
		[ana, ben] = await createPeople(server, 2);
		await befriend(ana, ben);
		[azul, root] = [
			await catalogGame(ben, "Azul"),
			await catalogGame(ben, "Root"),
		];
		const [tiles, promo] = [
			await manualGame(ana, "Tiles"),
			await manualGame(ana, "Promo"),
		];
		await logPlay(ana, tiles, {
			expansionIds: [promo.id],
			participants: [{ profileId: ben.id }],
		});
		for (const [params, { id: gameId }] of [
			[tiles, azul],
			[promo, root],
		]) {
			await shelve(ben, params);
			await ben.call(routes.linkGame, { params, body: { gameId } });
		}
	});

	test("is listed with the catalog games", async () => {
		expect(await playsOf(ben)).toMatchObject([
			{ gameId: azul.id, expansionIds: [root.id] },
		]);
	});

	test("is exported with the catalog games", async () => {
		expect(csvRows(await download(ben, "exportPlays"))).toMatchObject([
			{ Game: "Azul", Expansions: "Root" },
		]);
	});
});

describe("the overruled mark", () => {
	// The first player wins each play.
	const CASES = [
		{ place: "best total", totals: [50, 40], expected: false },
		{ place: "lower total", totals: [40, 50], expected: true },
		{ place: "no total", totals: [null, 50], expected: true },
		{ place: "no scores", totals: [null, null], expected: false },
		{ place: "tie-break", totals: [50, 50], expected: false },
		{ place: "lowest wins", totals: [40, 50], rule: "lowest", expected: false },
		{
			place: "unfinished",
			totals: [40, 50],
			unfinished: true,
			expected: false,
		},
		{
			place: "team total",
			totals: [30, 50, 30],
			teams: ["Red", "Blue", "Red"],
			expected: false,
		},
	];
	const EXPECTED_MARKS = Object.fromEntries(
		CASES.map(({ place, expected }) => [place, expected]),
	);
	let ana;
	beforeAll(async () => {
		ana = await server.newPerson();
		const game = await manualGame(ana, "Tafl");
		for (const { totals, teams, expected, ...fields } of CASES)
			await logPlay(ana, game, {
				...fields,
				participants: totals.map((total, index) => ({
					guestName: `Player ${index}`,
					team: teams?.[index],
					isWinner: index === 0,
					categoryScores: total === null ? {} : { Score: total },
				})),
			});
	});

	async function readListedMarks() {
		const plays = await playsOf(ana);
		return Object.fromEntries(
			plays.map(({ place, isOverruled }) => [place, isOverruled]),
		);
	}

	test("is in GET /plays", async () => {
		expect(await readListedMarks()).toEqual(EXPECTED_MARKS);
	});

	test("is in plays.csv", async () => {
		const rows = csvRows(await download(ana, "exportPlays"));
		expect(
			Object.fromEntries(rows.map((row) => [row.Place, row.Overruled === "1"])),
		).toEqual(EXPECTED_MARKS);
	});

	test("is computed for existing plays by its migration", async () => {
		await server.db.sequelize.query(
			`ALTER TABLE plays DROP is_overruled; ${overruledPlays}`,
		);
		expect(await readListedMarks()).toEqual(EXPECTED_MARKS);
	});
});
