import type { Field } from "@lidlift/core/imports/mapping-schemas";
import { meaningsOf } from "@lidlift/core/imports/sheet/headings";
import { nameKey } from "@lidlift/core/names";

/** What a catalog file may hold beside the columns of a person's spreadsheet. */
const CATALOG_HEADINGS = [
	["id", /^(game|thing)?id$/],
	["popularity", /^(popularity|usersrated|num(user)?(ratings|votes)|votes)$/],
	["alternateNames", /^(alternate|alternative|other)names?$/],
	["baseIds", /^base(game)?(bgg)?ids?$/],
	["cover", /^(cover|thumbnail|image)(url)?$/],
	["barcode", /^(barcodes?|ean(13)?|upca?|gtin(13)?)$/],
] as const;

export type CatalogField = Field | (typeof CATALOG_HEADINGS)[number][0];

/** Where in a row each field stands. */
export type CatalogColumns = Map<CatalogField, number>;

export function findColumns(headings: string[]): CatalogColumns {
	const options = headings.flatMap((heading, index) => {
		const own = CATALOG_HEADINGS.find(([, pattern]) =>
			pattern.test(nameKey(heading)),
		);
		const meanings: { field: CatalogField; doubt: number }[] = own
			? [{ field: own[0], doubt: 0 }]
			: meaningsOf(heading);
		return meanings.map((meaning) => ({ ...meaning, index }));
	});
	const columns: CatalogColumns = new Map();
	for (const { field, index } of options.sort((a, b) => a.doubt - b.doubt)) {
		if (!columns.has(field)) columns.set(field, index);
	}
	return columns;
}

export function cellReader(
	columns: CatalogColumns,
	cells: string[],
): (field: CatalogField) => string {
	return (field) =>
		cells[columns.get(field) ?? -1]?.replace(/\s+/g, " ").trim() ?? "";
}
