import { Op } from "sequelize";
import { ACCOUNT_RECORDS } from "@lidlift/core/export/format";
import { MAX_BLOCK_COUNT } from "@lidlift/core/moderation/schemas";
import { handle } from "@lidlift/core/profile/schemas";
import type { ChunkScope, JobScope } from "../chunk-scope";
import type { CleanRecord } from "../prepare/prepare-batch";
import { importBarcodes } from "./import-barcodes";
import { importNightReplies } from "./import-night-replies";

/** A file never ends a friendship or request, and never discloses someone who has blocked the viewer. */
async function listUnblockableIds({ db, viewer }: JobScope): Promise<string[]> {
	const { models, transaction } = db;
	const friendships = await models.Friendship.findAll({
		where: {
			state: { [Op.ne]: "declined" },
			[Op.or]: { requesterId: viewer.id, addresseeId: viewer.id },
		},
		transaction,
	});
	const blocks = await models.Block.findAll({
		where: { blockedId: viewer.id },
		transaction,
	});
	return [
		viewer.id,
		...friendships.flatMap((row) => [row.requesterId, row.addresseeId]),
		...blocks.map(({ blockerId }) => blockerId),
	];
}

async function importBlocks(
	scope: ChunkScope,
	sources: CleanRecord[],
): Promise<void> {
	const { db, viewer, jobId, summary } = scope;
	const { models, transaction } = db;
	const blockCount = await models.Block.count({
		where: { blockerId: viewer.id },
		transaction,
	});
	const people = await models.Profile.findAll({
		where: {
			handle: sources.flatMap(
				({ fields }) => handle.safeParse(fields.handle).data ?? [],
			),
			id: { [Op.notIn]: await listUnblockableIds(scope) },
		},
		transaction,
	});
	const blocks = people
		.slice(0, Math.max(0, MAX_BLOCK_COUNT - blockCount))
		.map(({ id }) => ({
			blockerId: viewer.id,
			blockedId: id,
			importJobId: jobId,
		}));
	await models.Block.bulkCreate(blocks, {
		fields: ["blockerId", "blockedId", "importJobId"],
		ignoreDuplicates: true,
		transaction,
	});
	if (blocks.length < sources.length)
		summary.skip(
			"Blocked people who can't be found, or who are your friends",
			null,
			sources.length - blocks.length,
		);
}

async function importMailOptOut({
	db,
	viewer,
	jobId,
}: JobScope): Promise<void> {
	await db.models.MailOptOut.bulkCreate(
		[{ profileId: viewer.id, importJobId: jobId }],
		{ ignoreDuplicates: true, transaction: db.transaction },
	);
}

/** By `collection` name. */
export const accountRecordImporters = {
	[ACCOUNT_RECORDS.block]: importBlocks,
	[ACCOUNT_RECORDS.mailOptOut]: importMailOptOut,
	[ACCOUNT_RECORDS.barcode]: importBarcodes,
	[ACCOUNT_RECORDS.nightReply]: importNightReplies,
};

/** Imported replies are deleted with their night, by cascade. */
export async function deleteImportedAccountRecords({
	db,
	jobId,
}: JobScope): Promise<void> {
	const options = {
		where: { importJobId: jobId },
		transaction: db.transaction,
	};
	await db.models.Block.destroy(options);
	await db.models.MailOptOut.destroy(options);
	await db.models.BarcodeVote.destroy(options);
}
