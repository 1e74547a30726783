import { z } from "zod";
import { shortText } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { membership } from "./schemas";

export const membershipRoutes = {
	getMembership: defineRoute({
		method: "get",
		path: "/membership",
		summary: "Whether your household has a membership",
		response: membership,
	}),
	redeemReceipt: defineRoute({
		method: "post",
		path: "/membership/purchases",
		summary: "Verify a store's receipt, and bind it to your household",
		body: z.object({ receipt: shortText("The receipt", 200_000) }),
		response: membership,
	}),
};
