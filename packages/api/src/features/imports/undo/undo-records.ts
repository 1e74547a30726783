import { Op } from "sequelize";
import { collections } from "@lidlift/core/collection-registry";
import { getOwnerId } from "@lidlift/core/collections/records";
import {
	listReferencedIds,
	listReferencePaths,
} from "@lidlift/core/collections/references";
import { PLAY_REFERENCES } from "@lidlift/core/plays/fields";
import { readRecords } from "../../collections/repository";
import type { UndoScope } from "../chunk-scope";
import { deleteImportedAccountRecords } from "../records/import-account-records";

/** The ids of `target`'s records that the viewer's plays and records reference. */
async function listUsedIds(
	{ db, viewer }: UndoScope,
	target: string,
): Promise<string[]> {
	const { models, transaction } = db;
	const isOwn = { createdBy: viewer.id };
	const idLists: string[][] = [];

	const attributes = listReferencePaths(PLAY_REFERENCES, target);
	if (attributes.length > 0) {
		const plays = await models.Play.findAll({
			attributes,
			group: attributes,
			where: isOwn,
			transaction,
			raw: true,
		});
		idLists.push(listReferencedIds(plays, PLAY_REFERENCES, target));
	}
	if (target === "guests") {
		const participants = await models.PlayParticipant.findAll({
			attributes: ["guestId"],
			group: ["guestId"],
			include: { association: "play", attributes: [], where: isOwn },
			transaction,
			raw: true,
		});
		idLists.push(participants.flatMap(({ guestId }) => guestId ?? []));
	}
	for (const collection of collections) {
		if (listReferencePaths(collection.references, target).length === 0)
			continue;
		for (const ownerId of new Set([viewer.id, getOwnerId(collection, viewer)]))
			for (const { record } of await readRecords(db, collection, { ownerId }))
				idLists.push(listReferencedIds(record, collection.references, target));
	}
	return idLists.flat();
}

/** Deletes the records that the job created, except those that were edited or are still referenced. It leaves no chunk for a later call. */
export async function deleteCreatedRecords(scope: UndoScope): Promise<0> {
	const { db, viewer, jobId } = scope;
	for (const { name, key } of collections.toReversed()) {
		await db.models.collections[name].destroy({
			where: {
				importJobId: jobId,
				profileId: viewer.id,
				[key]: { [Op.notIn]: await listUsedIds(scope, name) },
			},
			transaction: db.transaction,
		});
	}
	await deleteImportedAccountRecords(scope);
	return 0;
}
