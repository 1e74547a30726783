import { beforeEach, describe, expect, it } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { guests } from "@lidlift/core/guests/collection";
import { groups } from "@lidlift/core/people/groups";
import {
	AZUL_BGG_ID,
	createBgStatsExport,
	createBgStatsPlay,
} from "../support/bgstats-export";
import { listRecords } from "../support/collection-samples";
import { playsOf, shelfOf } from "../support/records";
import { importFile } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
let ana;
beforeEach(async () => {
	ana = await server.newPerson("Ana");
});

describe("players", () => {
	const tags = [{ tagRefId: 7 }];
	const people = {
		tags: [{ id: 7, name: "Thursdays" }],
		players: [
			{ id: 1, uuid: "P1", name: "Ana", tags },
			{ id: 2, uuid: "P2", name: "Ben", tags },
			{ id: 3, uuid: "P3", name: "Automa", metaData: '{"isNpc":1}' },
		],
	};

	it("marked as non-players become bots", async () => {
		await importFile(ana, createBgStatsExport(people));
		expect(
			(await listRecords(ana, guests)).filter(({ isBot }) => isBot),
		).toMatchObject([{ name: "Automa" }]);
	});

	it.each([
		["the file", {}, undefined],
		["the mapping", { userInfo: null }, { me: "Ana" }],
	])(
		"with a tag become a group, with the user whom %s names",
		async (_, overrides, mapping) => {
			await importFile(
				ana,
				createBgStatsExport({ ...people, ...overrides }),
				mapping,
			);
			const [{ participants }] = await playsOf(ana);
			expect(await listRecords(ana, groups)).toMatchObject([
				{
					name: "Thursdays",
					profileIds: [ana.id],
					guestIds: [participants[1].guestId],
				},
			]);
		},
	);

	it("stay the same guest after a rename", async () => {
		await importFile(ana, createBgStatsExport(people));
		const [{ participants }] = await playsOf(ana);
		const { guestId } = participants[1];
		await ana.call(collectionRoutes.updateGuest, {
			params: { id: guestId },
			body: { name: "Benny" },
		});
		const laterPlay = createBgStatsPlay({
			uuid: "A2",
			playDate: "2025-04-01 20:00:00",
		});
		await importFile(
			ana,
			createBgStatsExport({ ...people, plays: [laterPlay] }),
		);
		expect((await playsOf(ana))[0]).toMatchObject({
			playedOn: "2025-04-01",
			participants: [{}, { guestId, guestName: "Benny" }],
		});
	});
});

describe("importing again what 1.0 imported", () => {
	it("moves the board and roles from the notes into their fields", async () => {
		const createFile = (overrides, role?: string) =>
			createBgStatsExport({
				plays: [
					createBgStatsPlay({
						...overrides,
						playerScores: [{ playerRefId: 2, role }],
					}),
				],
			});
		await importFile(
			ana,
			createFile({ comments: "Close game\nBoard: Coast\nBen: Pilot" }),
		);
		await importFile(
			ana,
			createFile({ comments: "Close game", board: "Coast" }, "Pilot"),
		);
		expect(await playsOf(ana)).toMatchObject([
			{
				notes: "Close game",
				variant: "Coast",
				participants: [{ role: "Pilot" }],
			},
		]);
	});

	it("restores a shelved game's decimal rating, title and cover", async () => {
		const game = {
			id: 1,
			bggName: "Azul",
			bggId: AZUL_BGG_ID,
			rating: 80,
			copies: [{ statusOwned: 1 }],
		};
		const coverUrl = "https://cf.geekdo-images.com/tiles.jpg";
		await importFile(ana, createBgStatsExport({ games: [game] }));
		await importFile(
			ana,
			createBgStatsExport({
				games: [{ ...game, rating: 75, name: "Fliesen", urlThumb: coverUrl }],
			}),
		);
		expect(await shelfOf(ana)).toMatchObject([
			{ exactRating: 7.5, game: { name: "Fliesen", coverUrl } },
		]);
	});
});
