import { COPY_STATUSES, type CopyDetails } from "../copies/collection";
import { parseDecimal } from "../csv/number-cells";
import type { SourceCopy } from "../imports/copy-flags";
import { joinList, splitList, type Cell } from "./cells";
import type { RowReader } from "./row-reader";

/** What games.csv has beyond an ExportedGame. The archive's JSON has these among its records. */
export interface CopyCells {
	copies?: CopyDetails[];
	wishlistPriority?: number | null;
}

/** A cell lists one value for each copy. This keeps the position of a copy that has none. */
const NO_VALUE = "–";

function createColumn(field: keyof CopyDetails) {
	return ({ copies = [] }: CopyCells): Cell => {
		const values = copies.map((copy) => String(copy[field] ?? ""));
		return values.some(Boolean)
			? joinList(values.map((value) => value || NO_VALUE))
			: null;
	};
}

export const copyColumns = {
	"Wishlist priority": ({ wishlistPriority }: CopyCells): Cell =>
		wishlistPriority,
	"Copy status": createColumn("status"),
	Edition: createColumn("edition"),
	Language: createColumn("language"),
	Price: createColumn("price"),
	Currency: createColumn("currency"),
	"Acquired on": createColumn("acquiredOn"),
	"Acquired from": createColumn("acquiredFrom"),
	"Storage place": createColumn("storageLocation"),
	Condition: createColumn("condition"),
};

type CopyHeading = keyof typeof copyColumns;

export function readCopyCells(
	row: Pick<RowReader<CopyHeading>, "readValue" | "readInteger" | "readDay">,
): { copies: SourceCopy[]; wishlistPriority: number | null } {
	function readValues<Value>(
		heading: CopyHeading,
		expectedFormat: string,
		parseValue: (text: string) => Value | null,
	): (Value | null | undefined)[] {
		return (
			row.readValue(heading, expectedFormat, (cell) => {
				const values = splitList(cell).map((text) =>
					text === NO_VALUE ? undefined : parseValue(text),
				);
				return values.includes(null) ? null : values;
			}) ?? []
		);
	}
	const readTexts = (heading: CopyHeading) =>
		readValues(heading, "text", String);

	const statuses = readValues(
		"Copy status",
		COPY_STATUSES.join(", "),
		(text) =>
			COPY_STATUSES.find(
				(status) => status.toLowerCase() === text.toLowerCase(),
			) ?? null,
	);
	const dates = readTexts("Acquired on");
	const columns = Object.entries({
		edition: readTexts("Edition"),
		language: readTexts("Language"),
		price: readValues("Price", "a number", parseDecimal),
		currency: readTexts("Currency"),
		// A spreadsheet may have reformatted a single date.
		acquiredOn: dates.length === 1 ? [row.readDay("Acquired on")] : dates,
		acquiredFrom: readTexts("Acquired from"),
		storageLocation: readTexts("Storage place"),
		condition: readTexts("Condition"),
	});
	const copyCount = Math.max(
		statuses.length,
		...columns.map(([, values]) => values.length),
	);
	return {
		copies: Array.from({ length: copyCount }, (_, index) => ({
			...Object.fromEntries(
				columns.map(([field, values]) => [field, values[index]]),
			),
			status: statuses[index] ?? "owned",
		})),
		wishlistPriority: row.readInteger("Wishlist priority"),
	};
}
