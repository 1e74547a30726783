import { operatorRoutes } from "@lidlift/core/account/operator/routes";
import {
	requireActivePurchase,
	requireRedeemable,
	summarizePurchases,
} from "@lidlift/core/membership/purchases";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import type { Membership } from "@lidlift/core/membership/schemas";
import { readReceipt } from "@lidlift/dev-server/store/local-receipt";
import { handle, type Caller } from "../handle";
import { perWorld } from "../world";
import { createHousehold, findHousehold } from "./households";

interface Purchase {
	buyerId: string;
	householdId: string;
	renewsAt: Date;
}

const getPurchases = perWorld(() => new Map<string, Purchase>());

function listHouseholdPurchases({ world, viewer }: Caller) {
	return [...getPurchases(world).values()].filter(
		({ householdId }) => householdId === viewer.householdId,
	);
}

function getMembership(caller: Caller): Membership {
	const household = findHousehold(caller);
	const active = household?.membershipActive ?? false;
	return {
		active,
		renewsAt: household?.membershipRenewsAt ?? null,
		householdId: caller.viewer.householdId,
		...summarizePurchases(
			[...getPurchases(caller.world).values()],
			caller.viewer,
		),
		granted: false,
		onSale: true,
	};
}

/** Emulates the real table's ON DELETE SET NULL. */
function findBinding({ world }: Caller, purchaseId: string) {
	const purchase = getPurchases(world).get(purchaseId);
	if (!purchase) return undefined;
	const { buyerId, householdId } = purchase;
	return {
		buyerId: world.profiles.has(buyerId) ? buyerId : null,
		householdId: world.households.has(householdId) ? householdId : null,
	};
}

export const membershipEndpoints = [
	handle(operatorRoutes.getOperator, () => ({
		name: "Dice Club",
		email: "help@example.com",
		postalAddress: null,
	})),
	handle(membershipRoutes.getMembership, getMembership),
	handle(membershipRoutes.redeemReceipt, async ({ body, ...caller }) => {
		const { purchaseId, renewsAt } = requireActivePurchase(
			readReceipt(body.receipt),
		);
		const binding = findBinding(caller, purchaseId);
		if (binding) requireRedeemable(binding, caller.viewer);

		const household =
			findHousehold(caller) ?? (await createHousehold(caller, true));
		getPurchases(caller.world).set(purchaseId, {
			buyerId: binding?.buyerId ?? caller.viewer.id,
			householdId: household.id,
			renewsAt,
		});
		const renewalTimes = listHouseholdPurchases(caller).map((purchase) =>
			purchase.renewsAt.getTime(),
		);
		household.membershipActive = true;
		household.membershipRenewsAt = new Date(
			Math.max(...renewalTimes),
		).toISOString();
		return getMembership(caller);
	}),
];
