import { beforeEach, expect, it } from "vitest";
import { sweepJob } from "@lidlift/api/features/bgg/growth/sweep-job";
import { enqueue } from "@lidlift/api/jobs/define-job";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import type { BggThing } from "@lidlift/dev-server/bgg/bgg-data";
import type { BggStandIn } from "@lidlift/dev-server/bgg/start-bgg";
import { holdAnswers } from "../support/bgg";
import { catalogGame, shelfOf, shelve } from "../support/records";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });
let bgg: BggStandIn;
let ana: TestPerson;
beforeEach(async () => {
	({ bgg } = server.standIns);
	bgg.intercept = undefined;
	bgg.calls.length = 0;
	ana = await server.newPerson();
});

const search = (q: string) =>
	ana.call(catalogRoutes.searchGames, { query: { q } });
const searchesAsked = () =>
	bgg.calls.flatMap(({ query }) => query.get("query") ?? []);
const publish = (...things: BggThing[]) =>
	things.forEach((thing) => bgg.things.set(thing.id, thing));

/** Unlike a search by name, this sets off no call to BoardGameGeek. */
async function gameWithId(externalId: number) {
	const { games } = await ana.call(catalogRoutes.searchGames, {
		query: { externalId },
	});
	return games[0]!;
}

async function searchToTheEnd(q: string) {
	await expect.poll(async () => (await search(q)).moreComing).toBe(false);
	return (await search(q)).games;
}

it("answers a search with few hits at once, and has BoardGameGeek's games soon after", async () => {
	const release = holdAnswers(bgg, "search");
	expect(await search("lantern ferry")).toEqual({
		games: [],
		moreComing: true,
	});
	release();
	expect(await searchToTheEnd("lantern ferry")).toMatchObject([
		{
			name: "Lantern Ferry",
			maxPlayers: 5,
			difficulty: 1.85,
			isExpansion: false,
		},
		{ name: "Lantern Ferry: Night Market", isExpansion: true },
	]);
	expect(await search("Lantern  FERRY")).toMatchObject({ moreComing: false });
	expect(searchesAsked()).toEqual(["lantern ferry"]);
});

it.each(["ticket to ride", "zq"])(
	"does not pass on a search for %s",
	async (q) => {
		expect(await search(q)).toMatchObject({ moreComing: false });
	},
);

it("asks only for the last of the things that a person typed meanwhile", async () => {
	const release = holdAnswers(bgg, "search");
	await search("xyl");
	await expect.poll(searchesAsked).toEqual(["xyl"]);
	for (const q of ["xylo", "xylop", "xylophone"]) await search(q);
	release();
	await searchToTheEnd("xylophone");
	expect(searchesAsked()).toEqual(["xyl", "xylophone"]);
});

it("reports a failed BoardGameGeek search, with the catalog's games", async () => {
	bgg.intercept = () => "drop";
	expect(await search("jaipur")).toMatchObject({ moreComing: true });
	await expect
		.poll(() => search("jaipur"))
		.toMatchObject({
			games: [{ name: "Jaipur" }],
			moreComing: false,
			bggFailed: true,
		});
});

it("retries a failed search when it is repeated", async () => {
	publish({ id: 8_100_002, name: "Zeppelin Quay" });
	bgg.intercept = () => ({ status: 503, body: "" });
	await expect.poll(() => search("zeppelin quay")).toHaveProperty("bggFailed");
	bgg.intercept = undefined;
	expect(await searchToTheEnd("zeppelin quay")).toMatchObject([
		{ name: "Zeppelin Quay" },
	]);
});

it("gives a shelved game its cover, other names and every expansion, doubling none", async () => {
	const thumbnail = "https://covers.example/cascadia.jpg";
	const cascadia = await gameWithId(295_947);
	publish(
		{ id: 295_947, name: "Cascadia", thumbnail, alternateNames: ["Каскадия"] },
		{ id: 8_100_001, name: "Otter Promo", baseIds: [295_947] },
	);
	await shelve(ana, cascadia);

	await expect
		.poll(async () => (await shelfOf(ana))[0]?.game)
		.toEqual({
			...cascadia,
			originalName: null,
			coverUrl: thumbnail,
			alternateNameWords: ["каскадия"],
		});
	expect((await catalogGame(ana, "каскад")).id).toBe(cascadia.id);
	expect(
		(await ana.call(catalogRoutes.getGame, { params: cascadia })).expansions,
	).toMatchObject([
		{ name: "Cascadia: Landmarks", externalId: expect.any(Number) },
		{ name: "Otter Promo", expansionOfId: cascadia.id },
	]);
});

it("looks a shelved game up again once its details are a month old", async () => {
	const lookUps = () =>
		server.sql(
			"SELECT FROM bgg_lookups WHERE external_id = 50 AND wanted_at IS NULL",
		);
	const { game } = await shelve(ana, await gameWithId(50));
	await expect.poll(lookUps).toHaveLength(1);

	publish({ id: 50, name: "Lost Cities", minutes: 35 });
	await ana.call(catalogRoutes.getGame, { params: game });
	expect(await lookUps()).toHaveLength(1);
	expect((await shelfOf(ana))[0]?.game.playMinutes).toBe(30);

	await server.sql(
		"UPDATE bgg_lookups SET looked_up_at = now() - interval '31 days' WHERE external_id = 50",
	);
	await enqueue(server.context, sweepJob, {});
	await expect
		.poll(async () => (await shelfOf(ana))[0]?.game.playMinutes)
		.toBe(35);
});
