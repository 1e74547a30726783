import { exportedGames } from "@lidlift/core/export/exported-games";
import { canName, exportedPlay } from "@lidlift/core/export/exported-play";
import type { ExportedGame, ExportedPlay } from "@lidlift/core/export/format";
import type { Library } from "@lidlift/core/library";
import type { Profile } from "@lidlift/core/shapes/profile";
import { partName } from "@lidlift/core/shapes/sync";
import type { Database } from "@lidlift/db/database";
import { readPlayPages } from "../plays/list-plays";
import { readParts } from "../sync/read-parts";

export interface OpenExport {
	games(): ExportedGame[];
	playPages(): AsyncGenerator<ExportedPlay[]>;
}

async function readAllButPlays(
	db: Database,
	viewer: Profile,
): Promise<Omit<Library, "plays">> {
	const { account, shelf, personal, games, people } = await readParts(
		db,
		viewer,
		partName.options,
	);
	const byId = <Row extends { id: string }>(rows: Row[]) =>
		new Map(rows.map((row) => [row.id, row]));
	const byGame = <Row extends { gameId: string }>(rows: Row[]) =>
		new Map(rows.map((row) => [row.gameId, row]));
	return {
		account: account.data,
		games: byId(games.data),
		people: byId(people.data),
		shelf: byGame(shelf.data.items),
		keptAside: byGame(shelf.data.keptAside),
		personal: byGame(personal.data),
	};
}

/** Each page is a query of its own, so a slow download holds no database connection. */
export async function openExport(
	db: Database,
	viewer: Profile,
): Promise<OpenExport> {
	let library = await readAllButPlays(db, viewer);
	return {
		games: () => exportedGames(library),
		async *playPages() {
			for await (const plays of readPlayPages(db, viewer.id)) {
				if (!plays.every((play) => canName(play, library)))
					library = await readAllButPlays(db, viewer);
				yield plays.map((play) => exportedPlay(play, library));
			}
		},
	};
}
