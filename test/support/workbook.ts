import writeExcelFile from "write-excel-file/node";

type Cell = string | number | boolean | Date | null;

/** An .xlsx file with the given rows under each sheet name. */
export function createWorkbook(
	rowsBySheetName: Record<string, Cell[][]>,
): Promise<Uint8Array> {
	const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
		sheet,
		data,
		dateFormat: "dd/mm/yyyy",
	}));
	return writeExcelFile(sheets).toBuffer();
}
