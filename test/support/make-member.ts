import { randomUUID } from "node:crypto";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import { issueReceipt } from "@lidlift/dev-server/store/local-receipt";
import type { ApiClient } from "@lidlift/sync/api-client";

export function newReceipt(days = 30, purchaseId: string = randomUUID()) {
	const renewsAt = new Date(Date.now() + days * 24 * 3_600_000);
	return issueReceipt({ purchaseId, renewsAt });
}

/** Buys a membership on a server that has the local verifier. A buyer with no household gets one. */
export function makeMember(buyer: ApiClient, receipt = newReceipt()) {
	return buyer.call(membershipRoutes.redeemReceipt, { body: { receipt } });
}
