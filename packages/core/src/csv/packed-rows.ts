export interface CsvRow {
	/** As a spreadsheet numbers it, from 1. */
	number: number;
	/** Untrimmed. A short row has fewer than the header. */
	cells: string[];
}

type Page = [number: number, cells: string[]][];

const ROWS_PER_PAGE = 200;

/** An append-only list that stores rows as UTF-8 JSON. As objects, short rows take about six times the file's size. */
export class PackedRows implements Iterable<CsvRow> {
	private readonly packedPages: Uint8Array[] = [];
	private lastPage: Page = [];

	get length(): number {
		return this.packedPages.length * ROWS_PER_PAGE + this.lastPage.length;
	}

	push({ number, cells }: CsvRow): void {
		this.lastPage.push([number, cells]);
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
		for (const page of this.readPages())
			for (const [number, cells] of page) yield { number, cells };
	}
}
