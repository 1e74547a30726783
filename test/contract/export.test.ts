import { expect, test } from "vitest";
import { exportRoutes } from "@lidlift/core/export/routes";
import { csvRows } from "../support/exports";
import { catalogGame, logPlay, shelve } from "../support/records";
import { describeBothServers } from "./support/both-servers";

describeBothServers((server) => {
	test("the two CSVs hold the caller's games and plays, and nobody else's", async () => {
		const [ana, ben] = [
			await server.newPerson("Ana"),
			await server.newPerson(),
		];
		const azul = await catalogGame(ana, "Azul");
		await shelve(ana, azul);
		await logPlay(ana, azul, {
			participants: [{ profileId: ana.id, categoryScores: { Score: 55 } }],
		});

		const rowsOf = async (person, route) =>
			csvRows(await person.call(route, {}));
		expect(await rowsOf(ana, exportRoutes.exportGames)).toMatchObject([
			{ Name: "Azul", Status: "owned" },
		]);
		expect(await rowsOf(ana, exportRoutes.exportPlays)).toMatchObject([
			{ Date: "2026-04-16", Player: "Ana", Total: "55" },
		]);
		expect(await rowsOf(ben, exportRoutes.exportPlays)).toEqual([]);
	});
});
