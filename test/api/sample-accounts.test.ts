import { expect, test } from "vitest";
import { today } from "@lidlift/core/days";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { seedSampleAccounts } from "@lidlift/dev-server/sample-accounts/seed-sample-accounts";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

test("the sample people have full shelves, games in common and a year of plays, once", async () => {
	const firstDay = today();
	await seedSampleAccounts(server);
	const sam = await server.newPerson({ email: "sam@example.com" });
	const maya = await server.newPerson({ email: "maya@example.com" });
	const { items } = await sam.call(shelfRoutes.getShelf, {});
	const { plays } = await sam.call(playRoutes.listPlays, { query: {} });
	const overlap = await sam.call(friendRoutes.getFriendShelf, {
		params: maya,
		query: { overlap: "1" },
	});

	expect(items.length).toBeGreaterThan(60);
	expect(overlap.items.length).toBeGreaterThan(10);
	expect(plays.length).toBeGreaterThan(100);
	expect(plays[0]!.playedOn! >= firstDay).toBe(true);
	expect(new Set(plays.map((play) => play.rule)).size).toBe(4);
	expect(plays.some((play) => play.roundOf)).toBe(true);
	expect(
		plays.some((play) => play.campaignId && play.participants[0].role),
	).toBe(true);
	expect(plays.some((play) => play.taggedBy?.id === maya.id)).toBe(true);

	await seedSampleAccounts(server);
	expect((await sam.call(playRoutes.listPlays, { query: {} })).plays).toEqual(
		plays,
	);
});
