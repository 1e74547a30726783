import { exportedGames } from "@lidlift/core/export/exported-games";
import { canName, exportedPlay } from "@lidlift/core/export/exported-play";
import type { ExportedGame, ExportedPlay } from "@lidlift/core/export/format";
import type { Profile } from "@lidlift/core/profile/schemas";
import { indexSets, NON_PLAY_SET_NAMES } from "@lidlift/core/sync/record-sets";
import type { Database } from "@lidlift/db/database";
import { readPlayBatches } from "../plays/list-repository";
import { readSets } from "../sync/pull-repository";

export interface OpenExport {
	games(): ExportedGame[];
	playPages(): AsyncGenerator<ExportedPlay[]>;
}

/** Each page is a query of its own, so a slow download holds no database connection. */
export async function openExport(
	db: Database,
	viewer: Profile,
): Promise<OpenExport> {
	const readLibrary = () =>
		readSets(db, viewer, NON_PLAY_SET_NAMES).then(indexSets);
	let library = await readLibrary();
	return {
		games: () => exportedGames(library),
		async *playPages() {
			for await (const plays of readPlayBatches(db, viewer.id)) {
				if (!plays.every((play) => canName(play, library)))
					library = await readLibrary();
				yield plays.map((play) => exportedPlay(play, library));
			}
		},
	};
}
