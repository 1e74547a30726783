/** An aggregate over one hash a row. A sum needs no sorting, and sums of parts add up to the whole. */
export function digestOf(rowHash: string): string {
	return `left(md5(coalesce(sum(${rowHash}), 0)::text), 12)`;
}

/** Differs with each write to the row, whoever makes it: `xmin` names the transaction that wrote it last. */
export function rowVersion(table: string, idColumn: string): string {
	return `uuid_hash_extended(${table}.${idColumn}, ${table}.xmin::text::bigint)`;
}
