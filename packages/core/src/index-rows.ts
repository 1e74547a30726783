/** Not `new Map(pairs)`, because an interpreter is slow to build and iterate an array of pairs. */
function indexRows<Field extends string, Row extends Record<Field, string>>(
	rows: readonly Row[],
	keyField: Field,
): Map<string, Row> {
	const index = new Map<string, Row>();
	rows.forEach((row) => index.set(row[keyField], row));
	return index;
}

export function byId<Row extends { id: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return indexRows(rows, "id");
}

export function byGameId<Row extends { gameId: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return indexRows(rows, "gameId");
}

export function appendItem<Key, Item>(
	groups: Map<Key, Item[]>,
	key: Key,
	item: Item,
): void {
	const group = groups.get(key);
	if (group) group.push(item);
	else groups.set(key, [item]);
}
