import { Op } from "sequelize";
import type { Profile } from "@lidlift/core/profile/schemas";
import {
	quotaAfter,
	requireQuestionLeft,
	startOfQuotaMonth,
} from "@lidlift/core/rules/quota";
import type { Quota } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { getTier } from "../membership/get-tier";
import { lockProfile } from "../profile/lock-profile";
import { ANSWER_TIMEOUT_MS } from "./word-answer";

// Long enough for any answer to be stored. Only a killed process leaves a reservation to run out.
const RESERVATION_MS = 3 * ANSWER_TIMEOUT_MS;

export async function readQuota(
	db: Database,
	viewer: Profile,
	hasEngine: boolean,
): Promise<Quota> {
	const now = new Date();
	const used = await db.models.QuestionCharge.count({
		where: {
			profileId: viewer.id,
			askedAt: { [Op.gte]: startOfQuotaMonth(now) },
			[Op.or]: [{ reservedUntil: null }, { reservedUntil: { [Op.gt]: now } }],
		},
		transaction: db.transaction,
	});
	return quotaAfter(used, { tier: await getTier(db, viewer), hasEngine }, now);
}

/**
 * Reserves one question under the person's lock, then runs `work` outside it.
 * The question is given back unless `work` calls `count` in a transaction that commits.
 */
export async function withReservedQuestion<T>(
	database: Database,
	profileId: string,
	work: (count: (db: Database) => Promise<void>) => Promise<T>,
): Promise<T> {
	const { QuestionCharge } = database.models;
	const { id } = await database.inTransaction(async (db) => {
		requireQuestionLeft(
			await readQuota(db, await lockProfile(db, profileId), true),
		);
		return QuestionCharge.create(
			{
				profileId,
				askedAt: new Date(),
				reservedUntil: new Date(Date.now() + RESERVATION_MS),
			},
			{ transaction: db.transaction },
		);
	});
	try {
		return await work(async ({ transaction }) => {
			await QuestionCharge.update(
				{ reservedUntil: null },
				{ where: { id }, transaction },
			);
		});
	} finally {
		await QuestionCharge.destroy({
			where: { id, reservedUntil: { [Op.ne]: null } },
		});
	}
}
