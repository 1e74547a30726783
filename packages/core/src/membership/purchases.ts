import { ApiError } from "../http/api-error";
import type { Profile } from "../profile/schemas";
import type { Membership, Subscription } from "./schemas";

/** Either id is null once that account or household is deleted. */
export interface PurchaseBinding {
	buyerId: string | null;
	householdId: string | null;
}

/** `purchase` is the verifier's result, which is null for an unknown receipt. */
export function requireActivePurchase<Purchase extends { renewsAt: Date }>(
	purchase: Purchase | null,
): Purchase {
	if (!purchase)
		throw new ApiError(
			400,
			"bad_receipt",
			"The store doesn't know that purchase",
		);
	if (purchase.renewsAt.getTime() <= Date.now())
		throw new ApiError(410, "purchase_lapsed", "That membership has ended");
	return purchase;
}

function canRedeem(binding: PurchaseBinding, viewer: Profile): boolean {
	if (binding.householdId) return binding.householdId === viewer.householdId;
	// After the buyer's account is deleted, the receipt is the only proof of ownership.
	return binding.buyerId === viewer.id || binding.buyerId === null;
}

/** Throws 409 unless `viewer` may redeem a purchase that already has `binding`. */
export function requireRedeemable(
	binding: PurchaseBinding,
	viewer: Profile,
): void {
	if (canRedeem(binding, viewer)) return;
	throw new ApiError(
		409,
		"receipt_taken",
		`That purchase belongs to another ${binding.householdId ? "household" : "account"}`,
	);
}

type Viewer = Pick<Profile, "id" | "householdId">;

function getCoverage(
	{ householdId }: PurchaseBinding,
	viewer: Viewer,
): Subscription["covers"] {
	if (householdId === null) return "nobody";
	return householdId === viewer.householdId ? "household" : "formerHousehold";
}

/** `purchases` must include every unexpired store purchase of `viewer` and of their household. */
export function summarizePurchases(
	purchases: readonly (PurchaseBinding & { renewsAt: Date })[],
	viewer: Viewer,
): Pick<Membership, "boughtByYou" | "subscriptions" | "paidTwice"> {
	const covering = purchases.filter(
		(purchase) => getCoverage(purchase, viewer) === "household",
	);
	const isOwn = ({ buyerId }: PurchaseBinding) => buyerId === viewer.id;
	return {
		boughtByYou: covering.some(isOwn),
		subscriptions: purchases.filter(isOwn).map((purchase) => ({
			renewsAt: purchase.renewsAt.toISOString(),
			covers: getCoverage(purchase, viewer),
		})),
		paidTwice: covering.length > 1,
	};
}
