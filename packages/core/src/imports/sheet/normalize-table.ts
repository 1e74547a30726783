import type { CsvTable } from "../../csv/read-table";
import { joinSplitDates } from "./layouts/split-dates";
import { joinStackedTables } from "./layouts/stacked-tables";
import { orientTable } from "./layouts/transposed-tables";

/** Rearranges `table` so that it has one header, and a column for each field. Idempotent. */
export function normalizeTable(table: CsvTable): CsvTable {
	return joinSplitDates(joinStackedTables(orientTable(table)));
}
