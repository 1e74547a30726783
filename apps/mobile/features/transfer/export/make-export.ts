import { exportedGames } from "@lidlift/core/export/exported-games";
import { exportedPlay } from "@lidlift/core/export/exported-play";
import { exportFiles, type ExportedPlay } from "@lidlift/core/export/format";
import { gamesCsv } from "@lidlift/core/export/games-csv";
import { playsCsv } from "@lidlift/core/export/plays-csv";
import type { Library } from "@lidlift/core/library";
import { exportRoutes } from "@lidlift/core/routes/export";
import { pathOf } from "@lidlift/sync/api-client";
import { handOverCsv, handOverZip } from "./hand-over";

const PAGE_SIZE = 500;

async function* playPages(library: Library): AsyncGenerator<ExportedPlay[]> {
	for (let start = 0; start < library.plays.length; start += PAGE_SIZE) {
		// Lets the screen draw between pages.
		await new Promise((resolve) => setTimeout(resolve));
		yield library.plays
			.slice(start, start + PAGE_SIZE)
			.map((play) => exportedPlay(play, library));
	}
}

/** The CSVs come from the device's own copy, so they need no connection and hold the edits that still wait. */
export const makeExport = {
	games: (library: Library): Promise<void> =>
		handOverCsv(exportFiles.games, [gamesCsv(exportedGames(library))]),
	async plays(library: Library): Promise<void> {
		const pieces: string[] = [];
		for await (const piece of playsCsv(playPages(library))) pieces.push(piece);
		await handOverCsv(exportFiles.plays, pieces);
	},
	archive: (): Promise<void> =>
		handOverZip(exportFiles.archive, pathOf(exportRoutes.exportEverything)),
};

export type ExportKind = keyof typeof makeExport;
