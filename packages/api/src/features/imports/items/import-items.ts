import { randomUUID } from "node:crypto";
import { blankPersonal } from "@lidlift/core/games/game-records";
import { createContribution } from "@lidlift/core/household/contributions";
import { pruneContributions } from "@lidlift/core/household/tracked-items";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { uniteTags } from "@lidlift/core/shelf/tags";
import { deleteRedirectsFromShelf } from "../../games/redirect-repository";
import {
	lockShelfItems,
	saveItems,
	type StoredItem,
} from "../../shelf/repository";
import type { ChunkScope } from "../chunk-scope";
import { importShelfDetails } from "../details/import-details";
import { matchGames } from "../games/match-games";
import type { CleanItem } from "../prepare/clean-item";
import {
	ALREADY_ON_SHELF,
	LISTED_TWICE,
	ONLY_RATED,
	PREVIOUSLY_OWNED,
	REMOVED_FROM_SHELF,
} from "../skip-reasons";
import { fillItem, offersOf, PERSONAL_FIELDS, type Written } from "./fill-item";
import { importCopies } from "./import-copies";
import { readReceipts, saveReceipts, type ItemReceipt } from "./repository";
import {
	lockPersonal,
	savePersonal,
	type StoredPersonal,
} from "./stored-personal";
import {
	updateImportedPersonalData,
	type ReimportedRow,
} from "./update-personal-data";

function changeItem(
	item: StoredItem | undefined,
	{ status, tags, addedAt }: Written,
	gameId: string,
	viewer: Profile,
): StoredItem | undefined {
	const contributions = {
		...item?.contributions,
		...(status && { [viewer.id]: createContribution(status) }),
	};
	const unitedTags = uniteTags(item?.tags ?? [], tags ?? []);
	if (addedAt) {
		return pruneContributions({
			id: item?.id ?? randomUUID(),
			shelfId: getShelfId(viewer),
			householdId: viewer.householdId,
			ownerProfileId: viewer.householdId ? null : viewer.id,
			gameId,
			status: status ?? "owned",
			tags: unitedTags,
			addedAt,
			addedBy: viewer.id,
			contributions,
			removed: !status,
			stamps: item?.stamps ?? {},
		});
	}
	if (!item || (!status && !tags)) return undefined;
	return {
		...item,
		...(status && { status, contributions }),
		tags: unitedTags,
	};
}

interface GameReceipts {
	/** One receipt a game: all that any import has offered, and what this one has written. */
	receipts: Map<string, ItemReceipt>;
	/** By game id: what earlier imports from the same kind of source wrote. */
	earlierWrites: Map<string, Written>;
}

async function openReceipts(
	scope: ChunkScope,
	gameIds: string[],
): Promise<GameReceipts> {
	const receipts = new Map<string, ItemReceipt>();
	const earlierWrites = new Map<string, Written>();
	for (const { gameId, jobId, offered, written } of await readReceipts(
		scope,
		gameIds,
	)) {
		const earlier = receipts.get(gameId);
		receipts.set(gameId, {
			gameId,
			offered: offered.concat(earlier?.offered ?? []),
			written: { ...earlier?.written, ...(jobId === scope.jobId && written) },
		});
		if (scope.earlierJobs.has(jobId))
			earlierWrites.set(gameId, { ...earlierWrites.get(gameId), ...written });
	}
	return { receipts, earlierWrites };
}

function reasonToSkip(
	row: CleanItem,
	written: Written,
	item: StoredItem | undefined,
): string | undefined {
	if (written.status) return undefined;
	// Such a row only defines a manual game.
	if (offersOf(row).length === 0 && row.copies.length === 0) return undefined;
	if (!row.status) return row.copies.length > 0 ? PREVIOUSLY_OWNED : ONLY_RATED;
	return item?.removed ? REMOVED_FROM_SHELF : ALREADY_ON_SHELF;
}

/** Puts one chunk of rows on the shelf in use, and into the person's own ratings and notes. */
export async function importItems(
	scope: ChunkScope,
	rows: CleanItem[],
): Promise<void> {
	const { db, viewer, counts, summary, listedGameIds } = scope;
	const shelfId = getShelfId(viewer);
	await db.lock(`shelf:${shelfId}`);
	const idOf = await matchGames(
		scope,
		rows.map((row) => row.game),
	);
	const gameIds = rows.map((row) => idOf(row.game));
	const stored = await lockShelfItems(db, { shelfIds: [shelfId], gameIds });
	const items = new Map(stored.map((item) => [item.gameId, item]));
	const personals = await lockPersonal(db, viewer.id, gameIds);
	const { receipts, earlierWrites } = await openReceipts(scope, gameIds);

	const now = new Date().toISOString();
	const changedItems = new Map<string, StoredItem>();
	const changedPersonals = new Map<string, StoredPersonal>();
	const reimportedRows: ReimportedRow[] = [];
	for (const row of rows) {
		const gameId = idOf(row.game);
		const earlierWrite = earlierWrites.get(gameId);
		if (earlierWrite && !listedGameIds.has(gameId))
			reimportedRows.push({ gameId, row, earlierWrite });
		const item = changedItems.get(gameId) ?? items.get(gameId);
		const personal = changedPersonals.get(gameId) ?? personals.get(gameId);
		const earlier = receipts.get(gameId);
		const offered = new Set(earlier?.offered);
		const fill = fillItem(row, { item, personal, offered }, now);

		const changed = changeItem(item, fill, gameId, viewer);
		if (changed) changedItems.set(gameId, changed);
		if (PERSONAL_FIELDS.some((field) => fill[field]))
			changedPersonals.set(gameId, {
				...blankPersonal(gameId),
				stamps: {},
				...personal,
				...fill,
			});
		if (fill.status) counts[fill.status] += 1;
		if (fill.rating) counts.ratings += 1;

		const written = {
			...earlier?.written,
			...fill,
			tags: uniteTags(earlier?.written.tags ?? [], fill.tags ?? []),
		};
		receipts.set(gameId, {
			gameId,
			offered: [...new Set([...offered, ...offersOf(row)])],
			written,
		});
		const reason = listedGameIds.has(gameId)
			? LISTED_TWICE
			: reasonToSkip(row, written, item);
		if (reason) summary.skip(reason, row.game.name);
		if (reason === ALREADY_ON_SHELF && Object.keys(fill).length > 0)
			summary.remark(
				"Missing ratings, notes and tags were filled in on games that you already had.",
			);
		listedGameIds.add(gameId);
	}
	await saveItems(db, [...changedItems.values()]);
	if (viewer.householdId) await deleteRedirectsFromShelf(db, shelfId);
	await savePersonal(db, viewer.id, [...changedPersonals.values()]);
	await saveReceipts(scope, [...receipts.values()]);
	await updateImportedPersonalData(scope, reimportedRows);
	await importCopies(scope, rows, idOf);
	await importShelfDetails(
		scope,
		rows.map(({ game }) => ({
			gameId: idOf(game),
			source: game,
			wasOnShelf: items.get(idOf(game))?.removed === false,
			wasAddedBySource: earlierWrites.get(idOf(game))?.addedAt !== undefined,
		})),
	);
}
