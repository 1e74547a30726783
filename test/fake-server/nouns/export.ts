import { Readable } from "node:stream";
import { exportedGames } from "@lidlift/core/export/exported-games";
import { exportedPlay } from "@lidlift/core/export/exported-play";
import { gamesCsv } from "@lidlift/core/export/games-csv";
import { playsCsv } from "@lidlift/core/export/plays-csv";
import { exportRoutes } from "@lidlift/core/export/routes";
import { indexSets } from "@lidlift/core/sync/record-sets";
import { handle } from "../handle";
import { visiblePlays } from "../visibility";
import { listSets } from "./sync";

export const exportEndpoints = [
	handle(exportRoutes.countArchiveParts, () => ({ partCount: 1 })),
	handle(exportRoutes.exportGames, (call) =>
		gamesCsv(exportedGames(indexSets(listSets(call)))),
	),
	handle(exportRoutes.exportPlays, async (call) => {
		const library = indexSets(listSets(call));
		const plays = visiblePlays(call).map((play) => exportedPlay(play, library));
		let csv = "";
		for await (const piece of playsCsv(Readable.from([plays]))) csv += piece;
		return csv;
	}),
];
