import { collections } from "@lidlift/core/collection-registry";
import { getOwnerId } from "@lidlift/core/collections/records";
import type { CopyCells } from "@lidlift/core/export/copy-columns";
import { exportedGames } from "@lidlift/core/export/exported-games";
import { canName, exportedPlay } from "@lidlift/core/export/exported-play";
import { toExportedRecords } from "@lidlift/core/export/exported-record";
import type {
	ExportedGame,
	ExportedPlay,
	ExportedRecord,
} from "@lidlift/core/export/format";
import type { Profile } from "@lidlift/core/profile/schemas";
import { indexSets, NON_PLAY_SET_NAMES } from "@lidlift/core/sync/record-sets";
import type { Database } from "@lidlift/db/database";
import { readRecords } from "../collections/repository";
import { readPlayBatches } from "../plays/list-repository";
import { readSets } from "../sync/pull-repository";
import { readAccountRecords } from "./account-repository";

export interface OpenExport {
	games(): (ExportedGame & CopyCells)[];
	readRecords(): Promise<ExportedRecord[]>;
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
		async readRecords() {
			const recordLists: ExportedRecord[][] = [];
			// Personal data is part of `games`. Records that were kept aside from a household are not in `library`.
			for (const collection of collections.filter(
				({ name }) => name !== "personal",
			))
				for (const ownerId of new Set([
					getOwnerId(collection, viewer),
					viewer.id,
				])) {
					const rows = await readRecords(db, collection, { ownerId });
					const records = rows
						.filter(({ deleted }) => !deleted)
						.map(({ record }) => record);
					recordLists.push(toExportedRecords(collection, records, library));
				}
			return recordLists.flat().concat(await readAccountRecords(db, library));
		},
		async *playPages() {
			for await (const plays of readPlayBatches(db, viewer.id)) {
				if (!plays.every((play) => canName(play, library)))
					library = await readLibrary();
				yield plays.map((play) => exportedPlay(play, library));
			}
		},
	};
}
