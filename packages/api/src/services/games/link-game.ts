import {
	mergePersonal,
	refuseOverlongNote,
} from "@lidlift/core/records/game-records";
import { mergeStamps } from "@lidlift/core/records/ledger";
import { notACatalogGame } from "@lidlift/core/records/refusals";
import {
	mergeLinkedItemStamps,
	mergeShelfRecords,
} from "@lidlift/core/records/shelf-records";
import type { Game } from "@lidlift/core/shapes/game";
import type { Database } from "@lidlift/db/database";
import type { Edit } from "../edits/apply-once";
import { lockItems, saveItems } from "../shelf/stored-items";
import { lockOwnGame } from "./manual-games";
import { requireVisibleGame } from "./visible-games";

type Link = { fromId: string; toId: string };

async function moveShelfItems(
	{ db, stamp }: Edit,
	{ fromId, toId }: Link,
): Promise<void> {
	const moving = await lockItems(db, "game_id = $fromId", { fromId });
	const present = await lockItems(
		db,
		"game_id = $toId AND shelf_id = ANY ($shelfIds::uuid[])",
		{ toId, shelfIds: moving.map((item) => item.shelfId) },
	);
	await db.models.ShelfItem.destroy({
		where: { gameId: fromId },
		transaction: db.transaction,
	});
	const moved = moving.map((item) => {
		const kept = present.find(({ shelfId }) => shelfId === item.shelfId);
		if (!kept) return { ...item, gameId: toId };
		const contributors = new Set([
			...kept.contributorIds,
			...item.contributorIds,
		]);
		return {
			...kept,
			...mergeShelfRecords(kept, item),
			contributorIds: [...contributors],
			stamps: mergeLinkedItemStamps(kept, item, stamp),
		};
	});
	await saveItems(db, moved);
}

async function movePersonalData(
	{ db, viewer }: Edit,
	{ fromId, toId }: Link,
): Promise<void> {
	const { PersonalGameData } = db.models;
	const { transaction } = db;
	const locked = { transaction, lock: true };
	const moving = await PersonalGameData.findAll({
		where: { gameId: fromId },
		...locked,
	});
	for (const row of moving) {
		const key = { profileId: row.profileId, gameId: toId };
		const kept = await PersonalGameData.findOne({ where: key, ...locked });
		const merged = kept ? mergePersonal(kept, row) : row.get();
		// Another person's notes are no reason to refuse, and are kept whole.
		if (row.profileId === viewer.id) refuseOverlongNote(merged);
		const stamps = mergeStamps(kept?.stamps, row.stamps);
		await PersonalGameData.upsert(
			{ ...merged, ...key, stamps },
			{ transaction },
		);
		await row.destroy({ transaction });
	}
}

async function movePlays(db: Database, link: Link): Promise<void> {
	await db.query(
		"UPDATE plays SET game_id = $toId, revision = revision + 1 WHERE game_id = $fromId",
		link,
	);
	await db.query(
		`UPDATE plays
		SET expansion_ids = array_replace(array_remove(expansion_ids, $toId), $fromId, $toId), revision = revision + 1
		WHERE expansion_ids <> '{}' AND $fromId = ANY (expansion_ids)`,
		link,
	);
}

/** Housemates and friends who use the manual game follow it, so that a shared shelf keeps everyone's ratings and plays. */
export async function linkGame(
	edit: Edit,
	id: string,
	catalogId: string,
): Promise<Game> {
	const { db, viewer } = edit;
	const manual = await lockOwnGame(edit, id);
	if (manual.linkedToId) return requireVisibleGame(db, viewer, id);
	const game = await requireVisibleGame(db, viewer, catalogId);
	if (game.isManual) throw notACatalogGame();

	const link = { fromId: id, toId: game.id };
	await moveShelfItems(edit, link);
	await movePersonalData(edit, link);
	await movePlays(db, link);
	await manual.update({ linkedToId: game.id }, { transaction: db.transaction });
	return game;
}
