import { exportFiles, getArchiveName } from "@lidlift/core/export/format";
import { gamesCsv } from "@lidlift/core/export/games-csv";
import { playsCsv } from "@lidlift/core/export/plays-csv";
import { exportRoutes } from "@lidlift/core/export/routes";
import { handle, handleExport, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { textStream } from "../../http/text-stream";
import { checkArchivePart, countArchiveParts } from "./archive-parts";
import { archiveStream } from "./archive-stream";
import { openExport } from "./open-export";

export const exportRouter: Endpoint[] = [
	handleExport(exportRoutes.exportGames, async ({ db, viewer }) => {
		const { games } = await openExport(db, viewer);
		return new RawReply(gamesCsv(games()), exportFiles.games);
	}),
	handleExport(exportRoutes.exportPlays, async ({ db, viewer }) => {
		const { playPages } = await openExport(db, viewer);
		return new RawReply(textStream(playsCsv(playPages())), exportFiles.plays);
	}),
	handle(exportRoutes.countArchiveParts, async ({ db, viewer }) => ({
		partCount: await countArchiveParts(db, viewer),
	})),
	handleExport(exportRoutes.exportEverything, async ({ db, viewer, query }) => {
		await checkArchivePart(db, viewer, query);
		return new RawReply(
			await archiveStream(db, viewer, query),
			getArchiveName(query),
		);
	}),
];
