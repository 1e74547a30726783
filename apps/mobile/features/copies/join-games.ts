import type { Game } from "@lidlift/core/games/schemas";

/** Leaves out rows whose game has not reached the device yet. */
export function joinGames<Row extends { gameId: string }>(
	rows: readonly Row[],
	games: ReadonlyMap<string, Game>,
): (Row & { game: Game })[] {
	return rows.flatMap((row) => {
		const game = games.get(row.gameId);
		return game ? [{ ...row, game }] : [];
	});
}
