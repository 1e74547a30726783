import { ApiError } from "@lidlift/core/http/api-error";
import {
	requireActivePurchase,
	requireRedeemable,
} from "@lidlift/core/membership/purchases";
import type { Membership } from "@lidlift/core/membership/schemas";
import type { Context } from "../../context";
import { lockProfile } from "../profile/lock-profile";
import { lockOrCreateHousehold, settleRenewal } from "./covered-household";
import { verifyWithTimeout, type VerifiedPurchase } from "./purchase-verifier";
import { readMembership } from "./read-membership";

async function verifyReceipt(
	{ purchaseVerifier, log }: Context,
	receipt: string,
): Promise<VerifiedPurchase> {
	if (!purchaseVerifier)
		throw new ApiError(403, "not_on_sale", "Memberships are not on sale here");
	const purchase = await verifyWithTimeout(purchaseVerifier, receipt).catch(
		(error) => {
			log.warn({ err: error }, "receipt not verified");
			throw new ApiError(
				503,
				"store_unreachable",
				"We couldn't check your purchase with the store. Restore it in a moment.",
			);
		},
	);
	return requireActivePurchase(purchase);
}

export async function redeemReceipt(
	context: Context,
	id: string,
	receipt: string,
): Promise<Membership> {
	const { purchaseId, renewsAt } = await verifyReceipt(context, receipt);
	const coveredHousehold = await context.db.inTransaction(async (db) => {
		const { transaction, models } = db;
		const viewer = await lockProfile(db, id);
		const household = await lockOrCreateHousehold(db, viewer);

		await db.lock(`purchase:${purchaseId}`);
		const existing = await models.Purchase.findByPk(purchaseId, {
			transaction,
		});
		if (existing) requireRedeemable(existing, viewer);
		await models.Purchase.upsert(
			{
				id: purchaseId,
				receipt,
				renewsAt,
				buyerId: existing?.buyerId ?? id,
				householdId: household.id,
			},
			{ transaction },
		);
		await settleRenewal(db, household.id);
		return household;
	});
	return readMembership(context, { id, householdId: coveredHousehold.id });
}
