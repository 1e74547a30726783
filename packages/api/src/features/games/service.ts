import { randomUUID } from "node:crypto";
import {
	idTaken,
	notACatalogGame,
	notYourGame,
} from "@lidlift/core/edits/errors";
import { trackTimestamps } from "@lidlift/core/edits/field-timestamps";
import {
	isDifferentTitle,
	pickMissingFacts,
} from "@lidlift/core/games/apply-shelf-details";
import {
	planGameEdit,
	type GameEditPlan,
} from "@lidlift/core/games/edit-scope";
import { buildManualGame, changeGame } from "@lidlift/core/games/game-records";
import type { RatingChoice } from "@lidlift/core/games/merge-personal-data";
import type { Game, GameFacts } from "@lidlift/core/games/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { GameRow } from "@lidlift/db/models/game";
import type { StoreEdit } from "../edits/apply-once";
import { fillShelfDetails } from "./fill-shelf-details";
import { replaceGames } from "./replace-games";

export type GameEdit = Pick<StoreEdit, "store" | "viewer" | "stamp">;

interface EditableGame extends GameEditPlan {
	row: GameRow;
}

export async function createManualGame(
	{ store, viewer }: StoreEdit,
	{
		id = randomUUID(),
		...facts
	}: Partial<GameFacts> & { id?: string; name: string },
): Promise<Game> {
	const game = buildManualGame({ ...facts, id });
	await store.lock(`game:${id}`);
	const existing = await store.findGame(id);
	if (existing) {
		const isReplaced = id in (await store.readRedirects(viewer.id, [id]));
		if (existing.createdBy !== viewer.id && !isReplaced) throw idTaken();
		return store.requireVisibleGame(viewer, id);
	}
	await store.saveGame({ ...game, createdBy: viewer.id, stamps: {} });
	return game;
}

/** Resolves to undefined if the viewer's household has linked the game since, which leaves nothing to change. */
async function lockEditableGame(
	{ store, viewer }: GameEdit,
	requestedId: string,
): Promise<EditableGame | undefined> {
	// Keeps the household's members and redirects as they are until the transaction ends.
	await store.lock(`shelf:${getShelfId(viewer)}`);
	const redirects = await store.readRedirects(viewer.id, [requestedId]);
	const id = redirects[requestedId] ?? requestedId;
	const [row] = await store.lockManualGames([id]);
	if (!row && id !== requestedId) return undefined;
	await store.requireVisibleGame(viewer, id);
	if (!row) throw notYourGame();

	const usage = {
		makerId: row.createdBy,
		referrerIds: await store.listReferrerIds(id),
	};
	const memberIds = await store.listMemberIds(viewer);
	return { row, ...planGameEdit(usage, viewer, memberIds) };
}

export async function updateManualGame(
	edit: GameEdit,
	id: string,
	change: Partial<GameFacts>,
): Promise<Game> {
	const { store, viewer, stamp } = edit;

	const editable = await lockEditableGame(edit, id);
	if (!editable) return store.requireVisibleGame(viewer, id);

	const { row, scope, requiresCopy, copyMakerId } = editable;
	const timestamps = trackTimestamps(row.stamps, stamp);
	const changed = {
		...changeGame(row, change, timestamps),
		stamps: timestamps.stamps,
	};
	if (requiresCopy) {
		const copy = { ...changed, id: randomUUID(), createdBy: copyMakerId };
		await store.saveGame(copy);
		await replaceGames(store, {
			redirects: { [row.id]: copy.id },
			scope,
			stamp,
		});
	} else {
		await store.saveGame(changed);
	}
	return store.requireVisibleGame(viewer, id);
}

interface LinkOptions {
	gameId: string;
	keepRating?: RatingChoice;
	/** For a link that the user did not ask for, which must not rename the game. */
	keepName?: boolean;
}

export async function linkGame(
	edit: GameEdit,
	id: string,
	{ gameId, keepRating, keepName }: LinkOptions,
): Promise<Game> {
	const { store, viewer, stamp } = edit;
	const editable = await lockEditableGame(edit, id);
	if (!editable) return store.requireVisibleGame(viewer, id);
	const catalogGame = await store.requireVisibleGame(viewer, gameId);
	if (catalogGame.isManual) throw notACatalogGame();

	await replaceGames(store, {
		redirects: { [editable.row.id]: catalogGame.id },
		scope: editable.scope,
		stamp,
		requester: { profileId: viewer.id, keepRating },
	});
	const { name } = editable.row;
	const details = {
		...pickMissingFacts(editable.row, catalogGame),
		...(keepName && isDifferentTitle(name, catalogGame.name) && { name }),
	};
	await fillShelfDetails(edit, new Map([[catalogGame.id, details]]));
	return catalogGame;
}
