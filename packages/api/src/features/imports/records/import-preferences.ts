import { Op } from "sequelize";
import { PREFERENCE_RECORDS } from "@lidlift/core/export/format";
import { MAX_BLOCK_COUNT } from "@lidlift/core/moderation/schemas";
import { handle } from "@lidlift/core/profile/schemas";
import type { ChunkScope, JobScope } from "../chunk-scope";
import type { CleanRecord } from "../prepare/prepare-batch";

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

/** Imports the blocks and the mail opt-out among `sources`, and resolves to their count. */
export async function importPreferences(
	scope: ChunkScope,
	sources: CleanRecord[],
): Promise<number> {
	const { db, viewer, jobId } = scope;
	const blocks = sources.filter(
		({ collection }) => collection === PREFERENCE_RECORDS.block,
	);
	const optOuts = sources.filter(
		({ collection }) => collection === PREFERENCE_RECORDS.mailOptOut,
	);
	if (blocks.length > 0) await importBlocks(scope, blocks);
	if (optOuts.length > 0)
		await db.models.MailOptOut.bulkCreate(
			[{ profileId: viewer.id, importJobId: jobId }],
			{
				ignoreDuplicates: true,
				transaction: db.transaction,
			},
		);
	return blocks.length + optOuts.length;
}

export async function deleteImportedPreferences({
	db,
	jobId,
}: JobScope): Promise<void> {
	const options = {
		where: { importJobId: jobId },
		transaction: db.transaction,
	};
	await db.models.Block.destroy(options);
	await db.models.MailOptOut.destroy(options);
}
