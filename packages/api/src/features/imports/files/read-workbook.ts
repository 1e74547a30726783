import { maxBy } from "es-toolkit";
import { PackedRows } from "@lidlift/core/csv/packed-rows";
import {
	appendRow,
	createTable,
	type CsvTable,
} from "@lidlift/core/csv/read-table";
import { invalid } from "@lidlift/core/http/api-error";
import type { ImportBatch } from "@lidlift/core/imports/batch";
import { excerpt } from "@lidlift/core/imports/excerpt";
import {
	getColumns,
	guessHeaderRow,
} from "@lidlift/core/imports/sheet/columns";
import {
	guessColumns,
	guessKind,
} from "@lidlift/core/imports/sheet/guess-columns";
import { rateHeader } from "@lidlift/core/imports/sheet/headings";
import { readTableFile } from "./read-table-file";
import type { FileContents, SourceFile } from "./source-file";

interface Worksheet {
	name: string;
	rowCount: number;
	table: CsvTable;
}

/** A cell that holds only a time or a duration is a date in the spreadsheet's epoch, 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const SPREADSHEET_PRECISION = 15;
const RESULT_FIELDS = [
	"winner",
	"score",
	"rank",
	"playerScore",
	"playerRank",
] as const;

function formatDateCell(date: Date): string {
	if (Number.isNaN(date.getTime())) return "";
	// A stored time is a fraction of a day, so 1:30 can arrive as 1:29:59.999.
	const text = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
	const [day, time] = [text.slice(0, 10), text.slice(11, 16)];
	if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
	return time === "00:00" ? day : `${day} ${time}`;
}

function formatCell(value: unknown): string {
	if (value instanceof Date) return formatDateCell(value);
	if (typeof value !== "number" || Number.isInteger(value))
		return String(value ?? "");
	// As text, "41.125" would be read as 41,125.
	return String(Number(value.toPrecision(SPREADSHEET_PRECISION))).replace(
		/\.\d{3}$/,
		"$&0",
	);
}

async function readWorksheets(path: string): Promise<Worksheet[]> {
	const { default: readXlsxFile } = await import("read-excel-file/node");
	const sheets = await readXlsxFile(path).catch(() => {
		throw invalid("This workbook is damaged. Save it again as .xlsx or CSV.");
	});
	return sheets.flatMap(({ sheet: name, data }) => {
		const rows = new PackedRows();
		data.forEach((cells, index) =>
			appendRow(rows, { number: index + 1, cells: cells.map(formatCell) }),
		);
		return rows.length === 0
			? []
			: { name, rowCount: rows.length, table: createTable(rows, rateHeader) };
	});
}

/** 3 for a collection or a dated log with results, less for another log, 0 for anything else. */
function rateWorksheet({ table }: Worksheet): number {
	const columns = getColumns(table, guessHeaderRow(table));
	const kind = guessKind(columns);
	const fields = guessColumns(columns, kind);
	if (kind === "games") return fields.includes("name") ? 3 : 0;
	if (!RESULT_FIELDS.some((field) => fields.includes(field))) return 1;
	return fields.includes("date") ? 3 : 2;
}

/** Reads the worksheet that `file.choices` names, or else the first of the best rated. */
export async function readWorkbook(file: SourceFile): Promise<FileContents> {
	const worksheets = await readWorksheets(file.path);
	const requestedName = file.choices.worksheet;
	const selected = requestedName
		? worksheets.find(({ name }) => name === requestedName)
		: maxBy(worksheets, rateWorksheet);
	if (!selected)
		throw invalid(
			requestedName
				? `This workbook has no sheet called "${requestedName}" with anything in it.`
				: "This file is empty.",
		);

	const contents = readTableFile(selected.table, {
		...file,
		choices: { ...file.choices, worksheet: selected.name },
	});
	const otherNames = worksheets
		.filter((worksheet) => worksheet !== selected)
		.map(({ name }) => name);
	const remark = `Only the sheet "${selected.name}" is read. Import the file again for another: ${excerpt(otherNames.join(", "), 200)}.`;
	async function* readBatches(): AsyncGenerator<ImportBatch> {
		yield { remarks: [remark] };
		yield* contents.batches;
	}
	return {
		...contents,
		batches: otherNames.length > 0 ? readBatches() : contents.batches,
		worksheets: worksheets.map(({ name, rowCount }) => ({ name, rowCount })),
	};
}
