import { Op } from "sequelize";
import { formatCount } from "@lidlift/core/formats";
import { ApiError, invalid, notFound } from "@lidlift/core/http/api-error";
import { MAX_BLOCK_COUNT } from "@lidlift/core/moderation/schemas";
import {
	toPublicProfile,
	type PublicProfile,
} from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { lockPair } from "../friends/requests";

export async function listBlockedPeople(
	{ models }: Database,
	blockerId: string,
): Promise<PublicProfile[]> {
	const blocks = await models.Block.findAll({
		where: { blockerId },
		include: ["blocked"],
		order: [["createdAt", "DESC"]],
	});
	return blocks.map((block) =>
		toPublicProfile(block.get("blocked") as PublicProfile),
	);
}

export async function blockPerson(
	database: Database,
	blockerId: string,
	blockedId: string,
): Promise<void> {
	if (blockerId === blockedId) throw invalid("You can't block yourself");
	await database.inTransaction(async (db) => {
		const { models, transaction } = db;
		const pair = [blockerId, blockedId];
		await lockPair(db, pair);
		if (!(await models.Profile.findByPk(blockedId, { transaction })))
			throw notFound("Person");

		await models.Block.bulkCreate([{ blockerId, blockedId }], {
			fields: ["blockerId", "blockedId"],
			ignoreDuplicates: true,
			transaction,
		});
		const blockCount = await models.Block.count({
			where: { blockerId },
			transaction,
		});
		if (blockCount > MAX_BLOCK_COUNT)
			throw new ApiError(
				409,
				"too_many_blocks",
				`You can block at most ${formatCount(MAX_BLOCK_COUNT)} people`,
			);

		// A declined request stays, or its sender could block and unblock in order to ask again.
		await models.Friendship.destroy({
			where: {
				requesterId: pair,
				addresseeId: pair,
				state: { [Op.ne]: "declined" },
			},
			transaction,
		});
		await models.Notification.destroy({
			where: { profileId: blockerId, actorId: blockedId },
			transaction,
		});
	});
}

export async function unblockPerson(
	{ models }: Database,
	blockerId: string,
	blockedId: string,
): Promise<void> {
	await models.Block.destroy({ where: { blockerId, blockedId } });
}
