import { byGameId, byId } from "../index-rows";
import type { Library } from "../library";
import type { Parts } from "./schemas";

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
