import { beforeEach, describe, expect, it } from "vitest";
import {
	BGG_NOT_CONNECTED,
	isUnderWay,
} from "@lidlift/core/imports/job-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { BUILDING, THROTTLED } from "@lidlift/dev-server/bgg/answer-call";
import type { BggStandIn } from "@lidlift/dev-server/bgg/start-bgg";
import { holdAnswers } from "../support/bgg";
import { playsOf, shelfOf } from "../support/records";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const [CATAN, AZUL, JAIPUR, AGRICOLA, REVISED_AGRICOLA] = [
	13, 230_802, 54_043, 31_260, 200_680,
];

let ana: TestPerson;
const start = (username: string) =>
	ana.call(importRoutes.startImport, { body: { source: "bgg", username } });
const follow = ({ id }: { id: string }) =>
	ana.call(importRoutes.getImport, { params: { id } });

async function outcomeOf(job: { id: string }) {
	await expect.poll(async () => isUnderWay(await follow(job))).toBe(false);
	return follow(job);
}

const importUser = async (username: string) => outcomeOf(await start(username));

describe("with a token", () => {
	const server = useTestServer({ standIns: true });
	let bgg: BggStandIn;
	beforeEach(async () => {
		({ bgg } = server.standIns);
		bgg.intercept = undefined;
		ana = await server.newPerson();
	});

	it("brings the collection, wishlist, ratings and plays, and details behind them", async () => {
		bgg.things.set(8_200_001, {
			id: 8_200_001,
			name: "Pixel Quest",
			type: "videogame",
		});
		bgg.users.set("ana & co", {
			collection: [
				{
					id: 8_000_001,
					flags: ["own"],
					rating: 7.6,
					edition: { name: "Meine Fähre", year: 2026 },
				},
				{ id: 8_000_001, flags: [] },
				{ id: 8_000_002, flags: ["wanttobuy"] },
				{ id: JAIPUR, flags: ["prevowned"], rating: 5 },
			],
			plays: [
				{
					id: 1,
					thingId: AZUL,
					date: "2025-03-01",
					quantity: 2,
					comments: "Tea & tiles",
					players: [
						{ isUser: true, score: "40+2", win: true },
						{ name: "Ben", score: "30" },
					],
				},
				{ id: 2, thingId: 8_000_002, date: "2025-02-01", quantity: 0 },
				{ id: 3, thingId: 8_200_001, date: "2025-01-01" },
				{ id: 4, thingId: CATAN, date: "0000-00-00" },
			],
		});

		const job = await importUser("Ana & Co");
		expect(job).toMatchObject({
			state: "done",
			counts: { owned: 1, wishlist: 1, ratings: 2, plays: 3 },
			unmatched: [],
		});
		expect(job.skips.map((skip) => skip.reason)).toEqual(
			expect.arrayContaining([
				"Logged with a quantity of 0",
				"Not a board game",
			]),
		);
		const { plays } = await ana.call(playRoutes.listPlays, { query: {} });
		expect(plays.map((play) => play.playedOn)).toEqual([
			"2025-03-01",
			"2025-03-01",
			null,
		]);
		expect(plays.filter((play) => play.participants[0]?.total)).toMatchObject([
			{
				notes: "Tea & tiles",
				participants: [
					{ profileId: ana.id, total: 42, isWinner: true },
					{ guestName: "Ben", total: 30 },
				],
			},
		]);
		await expect
			.poll(async () =>
				(await shelfOf(ana)).find((item) => item.status === "owned"),
			)
			.toMatchObject({
				rating: 8,
				exactRating: 7.6,
				game: {
					name: "Meine Fähre",
					originalName: "Lantern Ferry",
					year: 2024,
					difficulty: 1.85,
					isManual: false,
				},
			});
		expect(
			await server.sql(
				"SELECT FROM game_names WHERE name_key IN ('meinefahre', 'pixelquest')",
			),
		).toEqual([]);
	});

	it("tells by its base game which of two namesakes is the starter expansion", async () => {
		const name = "Agricola: Farmers of the Moor";
		const original = [...bgg.things.values()].find((thing) =>
			thing.baseIds?.includes(AGRICOLA),
		)!;
		bgg.things.set(8_200_002, {
			id: 8_200_002,
			name,
			baseIds: [REVISED_AGRICOLA],
		});
		bgg.users.set("farmer", {
			collection: [
				{ id: 8_200_002, flags: ["own"] },
				{
					id: original.id,
					flags: ["own"],
					edition: { name: "Die Moorbauern", year: 2014 },
				},
			],
			plays: [],
		});
		const namesakes = () =>
			server.sql(
				"SELECT id, external_id FROM games WHERE name = $1 ORDER BY external_id",
				[name],
			);
		const [starter] = await namesakes();

		await importUser("farmer");
		expect(await namesakes()).toMatchObject([
			{ external_id: 8_200_002 },
			{ ...starter, external_id: original.id },
		]);
	});

	it("reads every page of plays, and a second import adds only what is new", async () => {
		const { collection, plays } = bgg.users.get("hobbyist")!;
		expect(await importUser("hobbyist")).toMatchObject({
			added: collection.length + 260,
			unmatched: [],
		});

		plays.unshift({ id: 60_000, thingId: AZUL, date: "2026-12-24" });
		expect(await importUser("hobbyist")).toMatchObject({
			added: 1,
			counts: { plays: 1 },
		});
		expect(await shelfOf(ana)).toHaveLength(collection.length);
		await expect
			.poll(() =>
				server.sql("SELECT FROM bgg_lookups WHERE looked_up_at IS NULL"),
			)
			.toEqual([]);
	});

	it("stays running while BoardGameGeek is slow, and shelves the games before the plays come", async () => {
		bgg.intercept = ({ resource }) =>
			resource === "collection" ? BUILDING : undefined;
		const job = await start("newcomer");
		await expect
			.poll(() => follow(job))
			.toMatchObject({
				state: "running",
				steps: [
					{ note: expect.stringContaining("getting your collection ready") },
				],
			});

		const release = holdAnswers(bgg, "plays");
		await expect.poll(() => shelfOf(ana)).toHaveLength(13);
		expect(await follow(job)).toMatchObject({
			state: "running",
			counts: { plays: 0 },
		});
		release();
		expect(await outcomeOf(job)).toMatchObject({
			state: "done",
			counts: { plays: 12 },
		});
	});

	it("carries on through throttling, proxy faults and a cut connection", async () => {
		const troubles = [
			THROTTLED,
			{ status: 525, body: "error code: 525" },
			"drop" as const,
			{ status: 200, body: "<plays><play>" },
		];
		bgg.intercept = ({ resource }) =>
			resource === "plays" ? troubles.shift() : undefined;
		expect(await importUser("newcomer")).toMatchObject({
			state: "done",
			counts: { plays: 12 },
		});
		expect(troubles).toEqual([]);
	});

	it("fails when BoardGameGeek goes away, and Retry finishes with nothing doubled", async () => {
		bgg.intercept = ({ query }) =>
			query.get("page") === "2" ? "drop" : undefined;
		const job = await importUser("hobbyist");
		expect(job).toMatchObject({
			state: "failed",
			code: "bgg_unreachable",
			canRetry: true,
			counts: { plays: 100 },
		});

		bgg.intercept = undefined;
		await ana.call(importRoutes.retryImport, { params: { id: job.id } });
		expect(await outcomeOf(job)).toMatchObject({ state: "done" });
		expect(
			await server.sql("SELECT FROM plays WHERE created_by = $1", [ana.id]),
		).toHaveLength(bgg.users.get("hobbyist")!.plays.length);
	});

	describe("preview", () => {
		const createPlay = (id: number, guestName: string) => ({
			id,
			thingId: AZUL,
			date: `2025-03-0${id}`,
			players: [{ isUser: true }, { name: guestName, win: true }],
		});
		let plays;
		let uploadId: string;
		const importWithMerge = async () =>
			outcomeOf(
				await ana.call(importRoutes.startImport, {
					body: {
						uploadId,
						mapping: { merges: [{ name: "Benny", into: "Ben" }] },
					},
				}),
			);
		const listGuestNames = async () =>
			(await playsOf(ana)).map(
				({ participants }) => participants[1]?.guestName,
			);

		beforeEach(async () => {
			plays = [createPlay(1, "Ben"), createPlay(2, "Benny")];
			bgg.users.set("careful", {
				collection: [{ id: AZUL, flags: ["own"] }],
				plays,
			});
			const job = await outcomeOf(
				await ana.call(importRoutes.startImport, {
					body: { username: "careful", isPreview: true },
				}),
			);
			uploadId = job.preview!.uploadId!;
		});

		it("shows the games and people, and saves nothing", async () => {
			expect(
				await ana.call(importRoutes.previewImport, {
					params: { id: uploadId },
					body: { mapping: {} },
				}),
			).toMatchObject({
				source: "bgg",
				counts: { owned: 1, plays: 2 },
				people: [
					{ isMe: true, playCount: 2 },
					{ name: "Ben", winCount: 1 },
					{ name: "Benny", winCount: 1 },
				],
				problem: null,
			});
			expect([await shelfOf(ana), await playsOf(ana)]).toEqual([[], []]);
		});

		it("is replaced in the list by its import", async () => {
			const { id } = await importWithMerge();
			expect(await ana.call(importRoutes.listImports, {})).toMatchObject({
				imports: [{ id, source: "bgg", name: "careful", added: 3 }],
			});
		});

		it("merges names, also in a later refresh", async () => {
			await importWithMerge();
			plays.push(createPlay(3, "Benny"));
			await importUser("careful");
			expect(await listGuestNames()).toEqual(["Ben", "Ben", "Ben"]);
		});
	});

	it("says that an unknown user's collection is not found", async () => {
		expect(await importUser("nobody")).toMatchObject({
			state: "failed",
			message: "Collection not found or private",
		});
	});
});

describe.each([
	["no token", "", 0],
	["a refused token", "expired", 1],
])("with %s", (_case, BGG_API_TOKEN, calls) => {
	const server = useTestServer({ standIns: true, settings: { BGG_API_TOKEN } });

	it("says that the server isn't connected, and points to the CSV", async () => {
		ana = await server.newPerson();
		expect(await importUser("newcomer")).toMatchObject({
			state: "failed",
			code: BGG_NOT_CONNECTED,
			message: expect.stringMatching(/isn't connected to BoardGameGeek.*CSV/),
		});
		expect(server.standIns.bgg.calls).toHaveLength(calls);
	});
});
