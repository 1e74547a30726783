import { PRIORITY_LABELS } from "../../copies/wishes";
import { parseWhole } from "../../csv/number-cells";
import { parseCurrency, parsePrice } from "../../csv/price-cells";
import type { CsvRow } from "../../csv/read-table";
import { parseCopyStatus, parseFlag } from "../../csv/word-cells";
import { nameKey } from "../../names";
import { toSourceCopies, type SourceCopy } from "../copy-flags";
import type { RowReader } from "./row-reader";

/** "Date added" is when a row was entered, which need not be when the box was bought. */
const ENTRY_DATE_HEADING = /added/i;

export function parsePriority(cell: string): number | null {
	const priority =
		parseWhole(cell) ??
		PRIORITY_LABELS.findIndex((label) => nameKey(label) === nameKey(cell)) + 1;
	return priority >= 1 && priority <= PRIORITY_LABELS.length ? priority : null;
}

/** From the status's own yes-or-no column, or from the words in a status cell. */
export function hasCopyStatus(
	reader: RowReader,
	row: CsvRow,
	status: "forTrade" | "preordered" | "previouslyOwned",
): boolean {
	const statusCells = [
		reader.text(row, "status"),
		reader.text(row, "owned"),
		reader.text(row, status),
	];
	return (
		parseFlag(reader.text(row, status)) === true ||
		statusCells.some((cell) => parseCopyStatus(cell) === status)
	);
}

/** As in "Price (€)" or "Cost in EUR". */
function findHeadingCurrency(heading = ""): string | null {
	return parseCurrency(
		/\b[A-Z]{3}\b(?=\W*$)|[A-Z]{0,2}\p{Sc}/u.exec(heading)?.[0] ?? "",
	);
}

export function readCopies(
	reader: RowReader,
	row: CsvRow,
	{ isOwned, addedOn }: { isOwned: boolean; addedOn: string | null },
): SourceCopy[] {
	const money = reader.value(row, "price", parsePrice);
	return toSourceCopies(
		{
			owned: isOwned,
			forTrade: hasCopyStatus(reader, row, "forTrade"),
			preordered: hasCopyStatus(reader, row, "preordered"),
			previouslyOwned: hasCopyStatus(reader, row, "previouslyOwned"),
		},
		{
			edition: reader.text(row, "edition"),
			language: reader.text(row, "language"),
			price: money?.amount,
			currency:
				money &&
				(reader.value(row, "currency", parseCurrency) ??
					money.currency ??
					findHeadingCurrency(reader.headings("price")[0])),
			acquiredOn: ENTRY_DATE_HEADING.test(reader.headings("added").join())
				? null
				: addedOn,
			acquiredFrom: reader.text(row, "acquiredFrom"),
			storageLocation: reader.text(row, "storageLocation"),
			condition: reader.text(row, "condition"),
		},
	);
}

/** A wish has no copy to hold these cells, so they are preserved as lines of text. */
export function describeCopyCells(reader: RowReader, row: CsvRow): string[] {
	const price = reader.text(row, "price");
	const cells = {
		Price: price && `${price} ${reader.text(row, "currency")}`.trim(),
		Edition: reader.text(row, "edition"),
		Language: reader.text(row, "language"),
		Source: reader.text(row, "acquiredFrom"),
		"Storage place": reader.text(row, "storageLocation"),
		Condition: reader.text(row, "condition"),
	};
	return Object.entries(cells).flatMap(([label, text]) =>
		text ? `${label}: ${text}` : [],
	);
}
