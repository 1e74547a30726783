import type { Stamps } from "@lidlift/core/edits/field-timestamps";
import { blankPersonal } from "@lidlift/core/games/game-records";
import { setContribution } from "@lidlift/core/household/contributions";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import {
	selectCurrentGameId,
	selectGameAliases,
} from "../../games/redirect-repository";
import { lockItems, saveItems, type StoredItem } from "../../shelf/repository";
import { offersOf, PERSONAL_FIELDS, type Written } from "../items/fill-item";
import {
	lockPersonal,
	savePersonal,
	type StoredPersonal,
} from "../items/stored-personal";
import { CHUNK_SIZE } from "../turn";
import { transferAdditions, type UndoneReceipt } from "./transfer-additions";
import type { Undoing } from "./undoing";

/** The item without the import's part in it, or nothing when that was all of it. */
function withoutImport(
	item: StoredItem,
	{ status, addedAt, tags = [] }: Written,
	viewerId: string,
	isAddedByImport: boolean,
): StoredItem | undefined {
	const otherTags = item.tags.filter((tag) => !tags.includes(tag));
	if (!isAddedByImport) {
		const wasMovedToOwned = status && !addedAt;
		const isWithdrawn = item.contributions[viewerId]?.removed;
		const reverted =
			wasMovedToOwned && !isWithdrawn
				? setContribution(item, viewerId, "wishlist")
				: item;
		return { ...reverted, tags: otherTags };
	}

	const released = setContribution(item, viewerId, null);
	if (addedAt !== item.addedAt) return { ...released, tags: otherTags };
	// A housemate who brought the same game keeps it.
	if (Object.keys(released.contributions).length > 0) return released;
	// The import re-added a removed game, which keeps its earlier tags.
	if (otherTags.length > 0 && !item.removed)
		return { ...released, tags: otherTags, removed: true };
	return undefined;
}

function blankAgain(
	personal: StoredPersonal,
	written: Written,
): StoredPersonal {
	const blank = blankPersonal(personal.gameId);
	const fields = PERSONAL_FIELDS.filter(
		(field) => written[field] === personal[field],
	);
	return {
		...personal,
		...Object.fromEntries(fields.map((field) => [field, blank[field]])),
	};
}

async function takeReceipts({
	db,
	viewer,
	jobId,
}: Undoing): Promise<UndoneReceipt[]> {
	return db.query(
		`DELETE FROM imported_items
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM imported_items WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING ${selectCurrentGameId("game_id")} AS "gameId", written`,
		{ jobId, viewerId: viewer.id },
	);
}

/** A blank that Undo makes is no edit, so it must not stop the same value from being imported again. */
async function forgetOffers(
	{ db, viewer }: Undoing,
	writes: Map<string, Written>,
): Promise<void> {
	const undone = [...writes].map(([gameId, written]) => ({
		gameId,
		offers: offersOf(written),
	}));
	await db.query(
		`UPDATE imported_items item SET offered = ARRAY(SELECT unnest(offered) EXCEPT SELECT unnest(undone.offers))
		FROM json_to_recordset($undone) AS undone ("gameId" uuid, offers text[]),
			LATERAL ${selectGameAliases('undone."gameId"')} game
		WHERE item.game_id = game.id AND item.profile_id = $viewerId`,
		{ undone: JSON.stringify(undone), viewerId: viewer.id },
	);
}

/** Joining a household copies items, so the hidden personal shelf holds the import's too, but only if the import preceded the join. */
async function readJoinState({
	db,
	viewer,
	startedAt,
}: Undoing): Promise<{ hasJoinedSince: boolean; broughtGames: boolean }> {
	const { householdJoinedAt, broughtGames } = await db.models.Profile.findByPk(
		viewer.id,
		{ transaction: db.transaction, rejectOnEmpty: true },
	);
	return {
		hasJoinedSince: Number(householdJoinedAt) > startedAt,
		broughtGames,
	};
}

/** A game that has been tagged, moved, rated or noted since the import stays as it is. */
export async function takeBackItems(undoing: Undoing): Promise<number> {
	const { db, viewer, startedAt } = undoing;
	const { transaction, models } = db;
	const shelfId = getShelfId(viewer);
	await db.lock(`shelf:${shelfId}`);
	const receipts = await transferAdditions(
		undoing,
		await takeReceipts(undoing),
	);
	const gameIds = receipts.map(({ gameId }) => gameId);
	const { hasJoinedSince, broughtGames } = await readJoinState(undoing);
	const stored = await lockItems(
		db,
		"shelf_id = ANY ($shelfIds::uuid[]) AND game_id = ANY ($gameIds::uuid[])",
		{ shelfIds: hasJoinedSince ? [shelfId, viewer.id] : [shelfId], gameIds },
	);
	const personals = await lockPersonal(db, viewer.id, gameIds);

	const isEdited = ({ stamps }: { stamps: Stamps }) =>
		Object.values(stamps).some((stamp) => stamp > startedAt);
	const edited = [
		...stored.filter((item) => !item.removed),
		...personals.values(),
	].filter(isEdited);
	const keptGameIds = new Set(edited.map(({ gameId }) => gameId));

	const writes = new Map(
		receipts.map(({ gameId, written }) => [
			gameId,
			keptGameIds.has(gameId) ? {} : written,
		]),
	);
	// A brought item that merged with a housemate's older copy has that copy's `addedAt`, so the original is compared.
	const originals = new Map(
		stored
			.filter((item) => broughtGames && item.shelfId === viewer.id)
			.map((item) => [item.gameId, item]),
	);
	const items = stored.flatMap((item) => {
		const written = writes.get(item.gameId) ?? {};
		const original = originals.get(item.gameId) ?? item;
		const isAddedByImport =
			written.addedAt === item.addedAt || written.addedAt === original.addedAt;
		return withoutImport(item, written, viewer.id, isAddedByImport) ?? [];
	});
	const left = new Set(items.map(({ id }) => id));
	await models.ShelfItem.destroy({
		where: { id: stored.map(({ id }) => id).filter((id) => !left.has(id)) },
		transaction,
	});
	await saveItems(db, items);
	await savePersonal(
		db,
		viewer.id,
		[...personals.values()].map((personal) =>
			blankAgain(personal, writes.get(personal.gameId) ?? {}),
		),
	);
	await db.query(
		`DELETE FROM personal_game_data WHERE profile_id = $viewerId AND game_id = ANY ($gameIds::uuid[])
			AND rating IS NULL AND NOT favorite AND private_note = '' AND stamps = '{}'`,
		{ viewerId: viewer.id, gameIds },
	);
	await forgetOffers(undoing, writes);
	return receipts.length;
}
