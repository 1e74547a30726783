import { isDeepStrictEqual } from "node:util";
import { compact, pick } from "es-toolkit";
import { Op } from "sequelize";
import { byId } from "@lidlift/core/index-rows";
import { toPlayer } from "@lidlift/core/plays/seats";
import {
	lockPlays,
	updatePlays,
	type StoredPlay,
} from "../../plays/repository";
import { CHUNK_SIZE, type UndoScope } from "../chunk-scope";
import { redirectPlayGames } from "../games/redirect-play-games";
import { FILLED_FIELD_GROUPS } from "../plays/fill-play";
import { resolveImportedGuests } from "../plays/resolve-imported-guests";

/** A row of `filled_plays`: a play as it was before a job filled its blanks. */
interface Fill {
	playId: string;
	jobId: string;
	before: StoredPlay;
}

async function takeFills({
	db: { models, transaction },
	jobId,
}: UndoScope): Promise<Fill[]> {
	const fills = await models.FilledPlay.findAll({
		where: { jobId },
		limit: CHUNK_SIZE,
		transaction,
	});
	const playId = fills.map((fill) => fill.playId);
	await models.FilledPlay.destroy({ where: { jobId, playId }, transaction });
	return fills.map((fill) => fill.get() as Fill);
}

/** Oldest first. */
async function readLaterFills(
	{ db, startedAt }: UndoScope,
	playIds: string[],
): Promise<Fill[]> {
	const fills = await db.models.FilledPlay.findAll({
		where: { playId: playIds },
		include: {
			association: "job",
			attributes: [],
			where: { createdAt: { [Op.gt]: new Date(startedAt) } },
		},
		order: [["job", "createdAt", "ASC"]],
		transaction: db.transaction,
	});
	return fills.map((fill) => fill.get() as Fill);
}

function getFriendIds({ participants, createdBy }: StoredPlay): string[] {
	return participants.flatMap(({ profileId }) =>
		profileId && profileId !== createdBy ? profileId : [],
	);
}

function isEditedSince(before: StoredPlay, current: StoredPlay): boolean {
	return (
		!isDeepStrictEqual(current.stamps, before.stamps) ||
		!isDeepStrictEqual(getFriendIds(current), getFriendIds(before))
	);
}

/** Reverts the change from `before` to `after` in `play`, except in the field groups that have changed again. */
function revertFill(
	play: StoredPlay,
	before: StoredPlay,
	after: StoredPlay,
): StoredPlay {
	const fields = FILLED_FIELD_GROUPS.filter((group) =>
		group.every((field) => isDeepStrictEqual(play[field], after[field])),
	).flat();
	const reverted = {
		...play,
		...Object.fromEntries(fields.map((field) => [field, before[field]])),
	};
	// The job did not fill a non-empty list, and its games may have been linked since.
	if (before.expansionIds.length > 0) reverted.expansionIds = play.expansionIds;
	// Renaming or merging a guest is no edit of the play, and must not be reverted.
	const participants = byId(play.participants);
	reverted.participants = reverted.participants.map((participant) => ({
		...participant,
		...toPlayer(participants.get(participant.id) ?? participant),
	}));
	return reverted;
}

/** By play id: the current ids of the game and expansions that each play had before the job's correction. */
async function readUncorrectedGames(
	scope: UndoScope,
	fills: Fill[],
): Promise<Map<string, Pick<StoredPlay, "id" | "gameId" | "expansionIds">>> {
	const { db, jobId } = scope;
	const corrections = await db.models.ImportCorrection.findAll({
		attributes: ["playId"],
		where: {
			jobId,
			playId: fills.map(({ playId }) => playId),
			state: "applied",
		},
		transaction: db.transaction,
	});
	const correctedIds = new Set(corrections.map(({ playId }) => playId));
	const plays = await redirectPlayGames(
		scope,
		fills
			.filter(({ playId }) => correctedIds.has(playId))
			.map(({ before }) => before),
	);
	return byId(
		compact(plays).map((play) => pick(play, ["id", "gameId", "expansionIds"])),
	);
}

export async function restoreFilledPlays(scope: UndoScope): Promise<number> {
	const { db } = scope;
	const fills = await takeFills(scope);
	const playIds = fills.map(({ before }) => before.id);
	const plays = await lockPlays(db, playIds);
	const allLaterFills = await readLaterFills(scope, playIds);
	const uncorrectedGames = await readUncorrectedGames(scope, fills);

	const restoredPlays: StoredPlay[] = [];
	const rebasedFills: Fill[] = [];
	for (const { before } of fills) {
		const current = plays.get(before.id);
		if (!current || isEditedSince(before, current)) continue;
		const laterFills = allLaterFills.filter(
			(fill) => fill.before.id === before.id,
		);
		const after = laterFills[0]?.before ?? current;
		restoredPlays.push({
			...revertFill(current, before, after),
			...(laterFills.length === 0 && uncorrectedGames.get(before.id)),
		});
		// Otherwise undoing a later job would restore this job's values.
		for (const fill of laterFills)
			rebasedFills.push({
				...fill,
				before: revertFill(fill.before, before, after),
			});
	}
	// A participant whom a correction removed may have been merged into another guest since.
	await updatePlays(db, await resolveImportedGuests(scope, restoredPlays));

	await db.models.FilledPlay.bulkCreate(rebasedFills, {
		updateOnDuplicate: ["before"],
		transaction: db.transaction,
	});
	return fills.length;
}
