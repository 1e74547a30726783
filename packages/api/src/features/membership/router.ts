import { membershipRoutes } from "@lidlift/core/membership/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { readMembership } from "./read-membership";
import { redeemReceipt } from "./redeem-receipt";

export const membershipRouter: Endpoint[] = [
	handle(membershipRoutes.getMembership, ({ context, viewer }) =>
		readMembership(context, viewer),
	),
	handle(membershipRoutes.redeemReceipt, ({ context, viewer, body }) =>
		redeemReceipt(context, viewer.id, body.receipt),
	),
];
