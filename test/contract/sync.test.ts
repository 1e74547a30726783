import { expect, test } from "vitest";
import { SERVER_TIME_HEADER } from "@lidlift/core/http/headers";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { partName } from "@lidlift/core/sync/schemas";
import { describeBothServers, findGame } from "./support/both-servers";

const { getManifest, getParts, getMonths } = syncRoutes;

describeBothServers((server) => {
	async function withLibrary() {
		const ana = await server.newPerson();
		const [azul, catan] = [
			await findGame(ana, "Azul"),
			await findGame(ana, "CATAN"),
		];
		await ana.call(shelfRoutes.addToShelf, { body: { gameId: azul.id } });
		const log = (playedOn: string) =>
			ana.call(playRoutes.createPlay, { body: { gameId: catan.id, playedOn } });
		return {
			ana,
			plays: [
				await log("2026-03-20"),
				await log("2026-03-01"),
				await log("2025-12-31"),
			],
		};
	}

	test("parts and months carry the digests that the manifest lists", async () => {
		const { ana, plays } = await withLibrary();
		const manifest = await ana.call(getManifest, {});
		const parts = await ana.call(getParts, {
			query: { names: partName.options.join() },
		});
		const { months } = await ana.call(getMonths, {
			query: { months: "2026-03,2025-12" },
		});

		for (const name of partName.options)
			expect(parts[name]?.digest).toBe(manifest.parts[name]);
		expect(parts.games?.data.map((game) => game.name).sort()).toEqual([
			"Azul",
			"CATAN",
		]);
		expect(manifest.months).toEqual(
			months.map(({ plays, ...month }) => ({ ...month, count: plays.length })),
		);
		expect(months.flatMap((month) => month.plays)).toEqual(plays);
	});

	test("an unchanged manifest is a 304 that still tells the time", async () => {
		const { ana } = await withLibrary();
		const { etag } = (await ana.send(getManifest, {})).headers;
		const { status, data, headers } = await ana.send(
			getManifest,
			{},
			{ headers: { "If-None-Match": etag } },
		);
		expect([status, data]).toEqual([304, ""]);
		expect(headers[SERVER_TIME_HEADER.toLowerCase()]).toMatch(/^\d{13}$/);
	});

	test("a change to one seat changes the digest of its month, and no other", async () => {
		const { ana, plays } = await withLibrary();
		const before = await ana.call(getManifest, {});
		const params = plays[2]!;
		await ana.call(playRoutes.updatePlay, {
			params,
			body: { participants: [{ id: params.id, guestName: "Jon" }] },
		});
		const after = await ana.call(getManifest, {});

		expect([after.parts, after.months[0]]).toEqual([
			before.parts,
			before.months[0],
		]);
		expect(after.months[1]?.digest).not.toBe(before.months[1]?.digest);
	});
});
