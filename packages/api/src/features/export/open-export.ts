import { collections } from "@lidlift/core/collection-registry";
import { getOwnerId } from "@lidlift/core/collections/records";
import type { CopyCells } from "@lidlift/core/export/copy-columns";
import { exportedGames } from "@lidlift/core/export/exported-games";
import { canName, exportedPlay } from "@lidlift/core/export/exported-play";
import { toExportedRecord } from "@lidlift/core/export/exported-record";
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
import { readPreferenceRecords } from "./preference-records";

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
			const records: ExportedRecord[] = [];
			// Personal data is part of `games`. Records that were kept aside from a household are not in `library`.
			for (const collection of collections.filter(
				({ name }) => name !== "personal",
			))
				for (const ownerId of new Set([
					getOwnerId(collection, viewer),
					viewer.id,
				]))
					for (const { record, deleted } of await readRecords(db, collection, {
						ownerId,
					}))
						if (!deleted)
							records.push(toExportedRecord(collection, record, library));
			return records.concat(await readPreferenceRecords(db, viewer.id));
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
