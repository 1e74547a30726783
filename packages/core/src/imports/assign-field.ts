import { REPEATABLE_FIELDS, type Field, type Mapping } from "./mapping-schemas";

/** Maps the column at `columnIndex` to `field`. A non-repeatable field is removed from its previous column. */
export function assignField(
	columns: Mapping["columns"],
	columnIndex: number,
	field: Field | null,
): Mapping["columns"] {
	const isExclusive = field !== null && !REPEATABLE_FIELDS.has(field);
	return columns.map((current, index) => {
		if (index === columnIndex) return field;
		return isExclusive && current === field ? null : current;
	});
}
