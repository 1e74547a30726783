import { Op } from "sequelize";
import { summarizePurchases } from "@lidlift/core/membership/purchases";
import type { Membership } from "@lidlift/core/membership/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Context } from "../../context";
import { isGrant } from "./grant-membership";

export async function readMembership(
	{ db, purchaseVerifier }: Context,
	viewer: Pick<Profile, "id" | "householdId">,
): Promise<Membership> {
	const { id, householdId } = viewer;
	const household = householdId
		? await db.models.Household.findByPk(householdId, { raw: true })
		: null;
	const renewsAt = household?.membershipRenewsAt;
	const purchases = await db.models.Purchase.findAll({
		where: {
			[Op.or]: household ? { buyerId: id, householdId } : { buyerId: id },
			renewsAt: { [Op.gt]: new Date() },
		},
		order: [["renewsAt", "DESC"]],
		raw: true,
	});
	const longestPurchase = purchases.find(
		(purchase) => purchase.householdId === household?.id,
	);
	return {
		active: Number(renewsAt) > Date.now(),
		renewsAt: renewsAt?.toISOString() ?? null,
		householdId,
		...summarizePurchases(
			purchases.filter((purchase) => !isGrant(purchase)),
			viewer,
		),
		granted: longestPurchase !== undefined && isGrant(longestPurchase),
		onSale: purchaseVerifier !== undefined,
	};
}
