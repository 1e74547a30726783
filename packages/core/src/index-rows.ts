export function byId<Row extends { id: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return new Map(rows.map((row) => [row.id, row]));
}

export function byGameId<Row extends { gameId: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return new Map(rows.map((row) => [row.gameId, row]));
}
