import { difference, uniq } from "es-toolkit";
import { PackedRows } from "@lidlift/core/csv/packed-rows";
import { appendRow } from "@lidlift/core/csv/read-table";
import { invalid } from "@lidlift/core/http/api-error";
import type { ImportBatch } from "@lidlift/core/imports/batch";
import { excerpt } from "@lidlift/core/imports/excerpt";
import { linkWorksheets } from "@lidlift/core/imports/sheet/link-worksheets";
import {
	createWorksheet,
	guessWorksheet,
	joinWorksheets,
	type Worksheet,
} from "@lidlift/core/imports/sheet/worksheets";
import { plural } from "@lidlift/core/words";
import { readTableFile } from "./read-table-file";
import type { FileContents, SourceFile } from "./source-file";

/** A cell that holds only a time or a duration is a date in the spreadsheet's epoch, 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
const SPREADSHEET_PRECISION = 15;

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
	const worksheets = sheets.flatMap(({ sheet: name, data }) => {
		const rows = new PackedRows();
		data.forEach((cells, index) =>
			appendRow(rows, { number: index + 1, cells: cells.map(formatCell) }),
		);
		return rows.length === 0 ? [] : createWorksheet(name, rows);
	});
	const joined = linkWorksheets(worksheets) ?? joinWorksheets(worksheets);
	return joined ? [joined, ...worksheets] : worksheets;
}

function describeOmissions(
	{ name, sourceNames, unusedHeadings }: Worksheet,
	worksheets: Worksheet[],
): string[] {
	const otherNames = difference(
		uniq(worksheets.flatMap((worksheet) => worksheet.sourceNames)),
		sourceNames,
	);
	const remarks: string[] = [];
	if (otherNames.length > 0)
		remarks.push(
			`Only the sheet "${name}" is read. Import the file again for another: ${excerpt(otherNames.join(", "), 200)}.`,
		);
	if (unusedHeadings.length > 0)
		remarks.push(
			`${plural(unusedHeadings.length, "column")} of "${sourceNames[0]}" left out: ${excerpt(unusedHeadings.join(", "), 200)}.`,
		);
	return remarks;
}

/** Reads the worksheet that `file.choices` names, or else the likeliest one. */
export async function readWorkbook(file: SourceFile): Promise<FileContents> {
	const worksheets = await readWorksheets(file.path);
	const requestedName = file.choices.worksheet;
	const selected = requestedName
		? worksheets.find(({ name }) => name === requestedName)
		: guessWorksheet(worksheets);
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
	async function* readBatches(remarks: string[]): AsyncGenerator<ImportBatch> {
		yield { remarks };
		yield* contents.batches;
	}
	return {
		...contents,
		batches: readBatches(describeOmissions(selected, worksheets)),
		worksheets: worksheets.map(({ name, rowCount }) => ({ name, rowCount })),
	};
}
