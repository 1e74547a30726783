import { idParams, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";

export const guestRoutes = {
	claimGuest: defineRoute({
		method: "post",
		path: "/guests/:id/claim",
		summary:
			"Replace one of your guests with yourself, in each of your plays that you are not in",
		edit: true,
		params: idParams,
		response: nothing,
	}),
};
