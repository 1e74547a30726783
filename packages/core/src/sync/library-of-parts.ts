import type { Library } from "../library";
import type { Parts } from "./schemas";

function byId<Row extends { id: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return new Map(rows.map((row) => [row.id, row]));
}

export function byGameId<Row extends { gameId: string }>(
	rows: readonly Row[],
): Map<string, Row> {
	return new Map(rows.map((row) => [row.gameId, row]));
}

export function libraryOfParts({
	account,
	shelf,
	personal,
	games,
	people,
}: Parts): Omit<Library, "plays"> {
	return {
		account: account.data,
		games: byId(games.data),
		people: byId(people.data),
		shelf: byGameId(shelf.data.items),
		keptAside: byGameId(shelf.data.keptAside),
		personal: byGameId(personal.data),
	};
}
