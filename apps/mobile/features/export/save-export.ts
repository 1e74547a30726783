import { exportedGames } from "@lidlift/core/export/exported-games";
import { exportedPlay } from "@lidlift/core/export/exported-play";
import {
	exportFiles,
	getArchiveName,
	type ExportedPlay,
} from "@lidlift/core/export/format";
import { gamesCsv } from "@lidlift/core/export/games-csv";
import { playsCsv } from "@lidlift/core/export/plays-csv";
import { exportRoutes, type ArchivePart } from "@lidlift/core/export/routes";
import type { Library } from "@lidlift/core/library";
import { pathOf } from "@lidlift/sync/api-client";
import { saveRemoteFile, saveTextFile } from "@/lib/files/save-file";

export type ExportKind = "games" | "plays" | "archive";

const PAGE_SIZE = 500;

async function* readPlayPages(
	library: Library,
): AsyncGenerator<ExportedPlay[]> {
	for (let offset = 0; offset < library.plays.length; offset += PAGE_SIZE) {
		// Yields to the event loop, so that the screen renders between pages.
		await new Promise((resolve) => setTimeout(resolve));
		yield library.plays
			.slice(offset, offset + PAGE_SIZE)
			.map((play) => exportedPlay(play, library));
	}
}

function saveGamesCsv(library: Library): Promise<void> {
	const csv = gamesCsv(exportedGames(library));
	return saveTextFile({ name: exportFiles.games, type: "csv" }, [csv]);
}

async function savePlaysCsv(library: Library): Promise<void> {
	const chunks: string[] = [];
	for await (const chunk of playsCsv(readPlayPages(library)))
		chunks.push(chunk);
	await saveTextFile({ name: exportFiles.plays, type: "csv" }, chunks);
}

function saveArchive(archivePart: ArchivePart): Promise<void> {
	const { part, partCount } = archivePart;
	const query = partCount > 1 ? `?part=${part}&partCount=${partCount}` : "";
	return saveRemoteFile(
		{ name: getArchiveName(archivePart), type: "zip" },
		pathOf(exportRoutes.exportEverything) + query,
	);
}

/** The CSVs are built from the local `library`, so they work offline and include queued edits. */
export function saveExport(
	kind: ExportKind,
	library: Library,
	archivePart: ArchivePart,
): Promise<void> {
	if (kind === "games") return saveGamesCsv(library);
	if (kind === "plays") return savePlaysCsv(library);
	return saveArchive(archivePart);
}
