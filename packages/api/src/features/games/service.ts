import { randomUUID } from "node:crypto";
import {
	idTaken,
	notACatalogGame,
	notYourGame,
} from "@lidlift/core/edits/errors";
import { openLedger } from "@lidlift/core/edits/field-timestamps";
import {
	planGameEdit,
	type GameEditPlan,
} from "@lidlift/core/games/edit-scope";
import { buildManualGame, changeGame } from "@lidlift/core/games/game-records";
import type { RatingChoice } from "@lidlift/core/games/merge-personal-data";
import type { Game, GameFacts } from "@lidlift/core/games/schemas";
import { nameKey } from "@lidlift/core/names";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Models } from "@lidlift/db/models/define-models";
import type { Edit } from "../edits/apply-once";
import { listMemberIds } from "../profile/list-member-ids";
import { readRedirects } from "./redirect-repository";
import { listReferrerIds } from "./reference-repository";
import { replaceGames } from "./replace-games";
import { requireVisibleGame } from "./repository";

export type GameEdit = Pick<Edit, "db" | "viewer" | "stamp">;

interface EditableGame extends GameEditPlan {
	row: InstanceType<Models["Game"]>;
}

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
		const isReplaced = id in (await readRedirects(db, viewer.id, [id]));
		if (existing.createdBy !== viewer.id && !isReplaced) throw idTaken();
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

/** Resolves to undefined if the viewer's household has linked the game since, which leaves nothing to change. */
async function lockEditableGame(
	{ db, viewer }: GameEdit,
	requestedId: string,
): Promise<EditableGame | undefined> {
	// Keeps the household's members and redirects as they are until the transaction ends.
	await db.lock(`shelf:${getShelfId(viewer)}`);
	const redirects = await readRedirects(db, viewer.id, [requestedId]);
	const id = redirects[requestedId] ?? requestedId;
	const row = await db.models.Game.findOne({
		where: { id, isManual: true },
		transaction: db.transaction,
		lock: true,
	});
	if (!row && id !== requestedId) return undefined;
	await requireVisibleGame(db, viewer, id);
	if (!row) throw notYourGame();

	const usage = {
		makerId: row.createdBy,
		referrerIds: await listReferrerIds(db, id),
	};
	const memberIds = await listMemberIds(db, viewer);
	return { row, ...planGameEdit(usage, viewer, memberIds) };
}

export async function updateManualGame(
	edit: GameEdit,
	id: string,
	change: Partial<GameFacts>,
): Promise<Game> {
	const { db, viewer, stamp } = edit;
	const { transaction, models } = db;
	const editable = await lockEditableGame(edit, id);
	if (!editable) return requireVisibleGame(db, viewer, id);

	const { row, scope, requiresCopy, copyMakerId } = editable;
	const ledger = openLedger(row.stamps, stamp);
	const changed = changeGame(row.get(), change, ledger);
	const columns = {
		...changed,
		nameKey: nameKey(changed.name),
		stamps: ledger.stamps,
	};
	if (requiresCopy) {
		const copy = await models.Game.create(
			{ ...columns, id: randomUUID(), createdBy: copyMakerId },
			{ transaction },
		);
		await replaceGames(db, { redirects: { [row.id]: copy.id }, scope, stamp });
	} else {
		await row.update(columns, { transaction });
	}
	return requireVisibleGame(db, viewer, id);
}

export async function linkGame(
	edit: GameEdit,
	id: string,
	{ gameId, keepRating }: { gameId: string; keepRating?: RatingChoice },
): Promise<Game> {
	const { db, viewer, stamp } = edit;
	const editable = await lockEditableGame(edit, id);
	if (!editable) return requireVisibleGame(db, viewer, id);
	const catalogGame = await requireVisibleGame(db, viewer, gameId);
	if (catalogGame.isManual) throw notACatalogGame();

	await replaceGames(db, {
		redirects: { [editable.row.id]: catalogGame.id },
		scope: editable.scope,
		stamp,
		requester: { profileId: viewer.id, keepRating },
	});
	return catalogGame;
}
