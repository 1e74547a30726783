import type { CsvRow } from "@lidlift/core/csv/read-table";
import { nameKey } from "@lidlift/core/names";
import type { Database } from "@lidlift/db/database";
import type { CatalogEntry } from "../catalog-entry";
import { holdsOtherIds } from "../catalog-repository";
import { saveCatalogGames } from "../save-catalog-games";
import { cellReader, type CatalogColumns } from "./catalog-columns";
import { readCatalogRow } from "./read-catalog-row";

export interface GameReport {
	added: number;
	updated: number;
	unchanged: number;
	leftOut: number;
	withoutId: number;
	ignoredIds: boolean;
	problems: { row: number; text: string }[];
}

export async function loadGameRows(
	db: Database,
	rows: CsvRow[],
	columns: CatalogColumns,
): Promise<GameReport> {
	const problems: GameReport["problems"] = [];
	const rowOf = new Map<CatalogEntry, number>();
	function leaveOut(entry: CatalogEntry, reason: string): void {
		problems.push({
			row: rowOf.get(entry) ?? 0,
			text: `left out, as ${reason}`,
		});
		rowOf.delete(entry);
	}

	for (const { number, cells } of rows) {
		const read = readCatalogRow(cellReader(columns, cells));
		problems.push(...read.problems.map((text) => ({ row: number, text })));
		if (read.entry) rowOf.set(read.entry, number);
	}
	const ignoredIds =
		columns.has("id") &&
		rowOf.size > 0 &&
		(await holdsOtherIds(db, [...rowOf.keys()]));

	const firstRows = new Map<number | string, number>();
	for (const [entry, row] of rowOf) {
		if (ignoredIds)
			Object.assign(entry, { externalId: null, baseExternalIds: [] });
		const identity = entry.externalId ?? `${nameKey(entry.name)} ${entry.year}`;
		if (firstRows.has(identity))
			leaveOut(entry, `it repeats row ${firstRows.get(identity)}`);
		else firstRows.set(identity, row);
	}

	const { added, updated, ambiguous } = await saveCatalogGames(
		db,
		[...rowOf.keys()],
		"replace",
	);
	for (const entry of ambiguous) {
		leaveOut(
			entry,
			`several games are named "${entry.name}". Give its id or year.`,
		);
	}
	return {
		added,
		updated,
		unchanged: rowOf.size - added - updated,
		leftOut: rows.length - rowOf.size,
		withoutId: [...rowOf.keys()].filter((entry) => !entry.externalId).length,
		ignoredIds,
		problems: problems.sort((a, b) => a.row - b.row),
	};
}
