import dayjs from "dayjs";
import { Op } from "sequelize";
import type { PurchaseRow } from "@lidlift/db/models/account-models";
import type { Context } from "../../context";
import type { Job } from "../../jobs/define-job";
import { lockHousehold } from "../household/stored-household";
import { settleRenewal } from "./covered-household";
import { isGrant } from "./grant-membership";
import { verifyWithTimeout } from "./purchase-verifier";

// Stores charge up to a day early, and go on trying a card that failed for up to 60 days.
const DAYS_EARLY = 1;
const DAYS_LATE = 60;

async function followRenewal(
	context: Context,
	{ id, receipt, householdId }: PurchaseRow,
): Promise<void> {
	if (!context.purchaseVerifier) return;
	const verified = await verifyWithTimeout(context.purchaseVerifier, receipt);
	if (!verified) return;
	await context.db.inTransaction(async (db) => {
		if (householdId) await lockHousehold(db, { id: householdId });
		await db.models.Purchase.update(
			{ renewsAt: verified.renewsAt },
			{ where: { id, householdId }, transaction: db.transaction },
		);
		if (householdId) await settleRenewal(db, householdId);
	});
}

/** Keeps a household covered when the store renews, whether or not its buyer opens the app. */
export const followRenewals: Job<object> = {
	name: "follow-renewals",
	schedule: "17 * * * *",
	async run(context) {
		const due = await context.db.models.Purchase.findAll({
			where: {
				// A buyer whose household is deleted is still charged, and must still be warned.
				[Op.or]: { householdId: { [Op.ne]: null }, buyerId: { [Op.ne]: null } },
				renewsAt: {
					[Op.gt]: dayjs().subtract(DAYS_LATE, "day").toDate(),
					[Op.lt]: dayjs().add(DAYS_EARLY, "day").toDate(),
				},
			},
		});
		for (const purchase of due) {
			if (isGrant(purchase)) continue;
			await followRenewal(context, purchase).catch((error: unknown) =>
				context.log.warn({ err: error }, "renewal not checked"),
			);
		}
	},
};
