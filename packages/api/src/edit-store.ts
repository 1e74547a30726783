import type { Database } from "@lidlift/db/database";
import {
	countRecords,
	deleteRecords,
	readRecords,
	saveRecords,
} from "./features/collections/repository";
import { recountVotes } from "./features/games/barcode-repository";
import {
	deleteRedirectsFromShelf,
	readRedirects,
	resolveGameIds,
} from "./features/games/redirect-repository";
import {
	listReferrerIds,
	redirectGameReferences,
} from "./features/games/reference-repository";
import {
	findGame,
	listManualGames,
	lockManualGames,
	requireVisibleGame,
	resolveVisibleGames,
	saveGame,
} from "./features/games/repository";
import {
	listGuestPlayIds,
	renameParticipants,
} from "./features/guests/repository";
import { insertNotifications } from "./features/notifications/repository";
import {
	addDeparture,
	insertPlays,
	listDepartedIds,
	lockPlays,
	revisePlay,
	updatePlays,
} from "./features/plays/repository";
import { listMemberIds } from "./features/profile/repository";
import {
	deleteItems,
	lockShelfItems,
	saveItems,
} from "./features/shelf/repository";
import { listFriendIds } from "./features/visibility/repository";

const operations = {
	lock: (db: Database, name: string) => db.lock(name),
	listFriendIds,
	listMemberIds,
	insertNotifications,
	findGame,
	listManualGames,
	lockManualGames,
	requireVisibleGame,
	resolveVisibleGames,
	saveGame,
	deleteRedirectsFromShelf,
	readRedirects,
	resolveGameIds,
	listReferrerIds,
	redirectGameReferences,
	recountVotes,
	deleteItems,
	lockShelfItems,
	saveItems,
	addDeparture,
	insertPlays,
	listDepartedIds,
	lockPlays,
	revisePlay,
	updatePlays,
	renameParticipants,
	listGuestPlayIds,
	countRecords,
	deleteRecords,
	readRecords,
	saveRecords,
};

type Bound<Operation> = Operation extends (
	db: Database,
	...args: infer Args
) => infer Result
	? (...args: Args) => Result
	: never;

/** The repository functions that the edit services call, bound to one transaction. The services import no database code. */
export type EditStore = {
	[Name in keyof typeof operations]: Bound<(typeof operations)[Name]>;
};

export function createEditStore(db: Database): EditStore {
	const entries =
		Object.entries<(db: Database, ...args: never[]) => unknown>(operations);
	return Object.fromEntries(
		entries.map(([name, operation]) => [name, operation.bind(null, db)]),
	) as EditStore;
}
