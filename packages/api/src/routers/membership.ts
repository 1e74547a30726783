import { membershipRoutes } from "@lidlift/core/routes/membership";
import { handle, type Endpoint } from "../http/endpoint";
import { readMembership } from "../services/membership/read-membership";
import { redeemReceipt } from "../services/membership/redeem-receipt";

export const membershipRouter: Endpoint[] = [
	handle(membershipRoutes.getMembership, ({ context, viewer }) =>
		readMembership(context, viewer),
	),
	handle(membershipRoutes.redeemReceipt, ({ context, viewer, body }) =>
		redeemReceipt(context, viewer.id, body.receipt),
	),
];
