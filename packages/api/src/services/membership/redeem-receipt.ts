import { Refusal } from "@lidlift/core/refusal";
import type { Membership } from "@lidlift/core/shapes/membership";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { PurchaseRow } from "@lidlift/db/models/purchase";
import type { Context } from "../../context";
import { createHousehold } from "../households/enter-household";
import { lockHouseholdOf } from "../households/stored-household";
import { lockProfile } from "../profile/lock-profile";
import type { VerifiedPurchase } from "./purchase-verifier";
import { readMembership } from "./read-membership";
import { settleRenewal } from "./settle-renewal";

async function verify(
	{ purchaseVerifier, log }: Context,
	receipt: string,
): Promise<VerifiedPurchase> {
	if (!purchaseVerifier)
		throw new Refusal(403, "not_on_sale", "Memberships are not on sale here");
	const purchase = await purchaseVerifier.verify(receipt).catch((error) => {
		log.warn({ err: error }, "receipt not verified");
		throw new Refusal(
			503,
			"store_unreachable",
			"We couldn't check your purchase with the store. Restore it in a moment.",
		);
	});
	if (!purchase)
		throw new Refusal(
			400,
			"bad_receipt",
			"The store doesn't know that purchase",
		);
	if (purchase.renewsAt.getTime() <= Date.now())
		throw new Refusal(410, "purchase_lapsed", "That membership has ended");
	return purchase;
}

function mayBind(known: PurchaseRow, viewer: Profile): boolean {
	if (known.householdId) return known.householdId === viewer.householdId;
	// A buyer who deleted their account still pays the store, and has only the receipt to show for it.
	return known.buyerId === viewer.id || known.buyerId === null;
}

export async function redeemReceipt(
	context: Context,
	id: string,
	receipt: string,
): Promise<Membership> {
	const { purchaseId, renewsAt } = await verify(context, receipt);
	const covered = await context.db.inTransaction(async (db) => {
		const { transaction, models } = db;
		const viewer = await lockProfile(db, id);
		const household = viewer.householdId
			? await lockHouseholdOf(db, viewer)
			: await createHousehold(db, id, true);

		await db.lock(`purchase:${purchaseId}`);
		const known = await models.Purchase.findByPk(purchaseId, { transaction });
		if (known && !mayBind(known, viewer))
			throw new Refusal(
				409,
				"receipt_taken",
				`That purchase belongs to another ${known.householdId ? "household" : "account"}`,
			);
		await models.Purchase.upsert(
			{
				id: purchaseId,
				receipt,
				renewsAt,
				buyerId: known?.buyerId ?? id,
				householdId: household.id,
			},
			{ transaction },
		);
		await settleRenewal(db, household.id);
		return household;
	});
	return readMembership(context, { id, householdId: covered.id });
}
