/** A loop, because an interpreter is slow to build and iterate an array of pairs. */
export function indexRows<Row>(
	rows: readonly Row[],
	getKey: (row: Row) => string,
): Map<string, Row> {
	const index = new Map<string, Row>();
	rows.forEach((row) => index.set(getKey(row), row));
	return index;
}

export function byId<Row extends { id: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return indexRows(rows, (row) => row.id);
}

export function byGameId<Row extends { gameId: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return indexRows(rows, (row) => row.gameId);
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
