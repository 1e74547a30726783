export interface CsvRow {
	/** As a spreadsheet numbers it, from 1. */
	number: number;
	/** Untrimmed. A short row has fewer than the header. */
	cells: string[];
}

type Page = [number: number, cells: string[]][];

const ROWS_PER_PAGE = 200;
const MAX_UNPACKED_BYTES = 16 * 1024 * 1024;
const OVERHEAD_BYTES_PER_ROW = 80;
const OVERHEAD_BYTES_PER_CELL = 32;

function estimateBytes({ cells }: CsvRow): number {
	return cells.reduce(
		(sum, cell) => sum + cell.length + OVERHEAD_BYTES_PER_CELL,
		OVERHEAD_BYTES_PER_ROW,
	);
}

/**
 * An append-only list. Rows past MAX_UNPACKED_BYTES are stored as UTF-8 JSON, which is slower to iterate:
 * as objects, short rows take about six times the file's size.
 */
export class PackedRows implements Iterable<CsvRow> {
	private readonly unpackedRows: CsvRow[] = [];
	private unpackedBytes = 0;
	private readonly packedPages: Uint8Array[] = [];
	private lastPage: Page = [];

	get length(): number {
		return (
			this.unpackedRows.length +
			this.packedPages.length * ROWS_PER_PAGE +
			this.lastPage.length
		);
	}

	push(row: CsvRow): void {
		if (this.unpackedBytes < MAX_UNPACKED_BYTES) {
			this.unpackedBytes += estimateBytes(row);
			this.unpackedRows.push(row);
			return;
		}
		this.lastPage.push([row.number, row.cells]);
		if (this.lastPage.length < ROWS_PER_PAGE) return;
		this.packedPages.push(
			new TextEncoder().encode(JSON.stringify(this.lastPage)),
		);
		this.lastPage = [];
	}

	private *readPages(): Generator<Page> {
		for (const bytes of this.packedPages)
			yield JSON.parse(new TextDecoder().decode(bytes));
		yield this.lastPage;
	}

	*[Symbol.iterator](): Generator<CsvRow> {
		yield* this.unpackedRows;
		for (const page of this.readPages())
			for (const [number, cells] of page) yield { number, cells };
	}
}
