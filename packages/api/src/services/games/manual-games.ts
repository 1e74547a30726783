import { nameKey } from "@lidlift/core/names";
import {
	buildManualGame,
	changeGame,
} from "@lidlift/core/records/game-records";
import { openLedger } from "@lidlift/core/records/ledger";
import { idTaken, notYourGame } from "@lidlift/core/records/refusals";
import type { Game, GameFacts } from "@lidlift/core/shapes/game";
import type { Models } from "@lidlift/db/models/define-models";
import { randomUUID } from "node:crypto";
import type { Edit } from "../edits/apply-once";
import { requireVisibleGame } from "./visible-games";

export async function createManualGame(
	{ db, viewer }: Edit,
	{
		id = randomUUID(),
		...facts
	}: Partial<GameFacts> & { id?: string; name: string },
): Promise<Game> {
	const { transaction, models } = db;
	const game = buildManualGame({ ...facts, id });
	await db.lock(`game:${id}`);
	const existing = await models.Game.findByPk(id, { transaction });
	if (existing) {
		if (existing.createdBy !== viewer.id) throw idTaken();
		return requireVisibleGame(db, viewer, id);
	}
	await models.Game.create(
		{
			...facts,
			id,
			nameKey: nameKey(facts.name),
			isManual: true,
			createdBy: viewer.id,
		},
		{ transaction },
	);
	return game;
}

export async function lockOwnGame(
	{ db, viewer }: Edit,
	id: string,
): Promise<InstanceType<Models["Game"]>> {
	const row = await db.models.Game.findOne({
		where: { id, createdBy: viewer.id, isManual: true },
		transaction: db.transaction,
		lock: true,
	});
	if (row) return row;
	await requireVisibleGame(db, viewer, id);
	throw notYourGame();
}

export async function updateManualGame(
	edit: Edit,
	id: string,
	change: Partial<GameFacts>,
): Promise<Game> {
	const { db, viewer } = edit;
	const row = await lockOwnGame(edit, id);
	const ledger = openLedger(row.stamps, edit.stamp);
	const changed = changeGame(row.get(), change, ledger);
	await row.update(
		{ ...changed, nameKey: nameKey(changed.name), stamps: ledger.stamps },
		{ transaction: db.transaction },
	);
	return requireVisibleGame(db, viewer, id);
}
