import { z } from "zod";
import { idParams, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { publicProfile } from "../profile/schemas";
import { reportInput } from "./schemas";

export const moderationRoutes = {
	listBlockedPeople: defineRoute({
		method: "get",
		path: "/blocks",
		summary: "The people that you have blocked, latest first",
		response: z.object({ people: z.array(publicProfile) }),
	}),
	blockPerson: defineRoute({
		method: "put",
		path: "/blocks/:id",
		summary: "Block a profile. Ends a friendship or request, and tells nobody",
		params: idParams,
		response: nothing,
	}),
	unblockPerson: defineRoute({
		method: "delete",
		path: "/blocks/:id",
		summary: "Unblock a profile. The friendship is not restored",
		params: idParams,
		response: nothing,
	}),
	createReport: defineRoute({
		method: "post",
		path: "/reports",
		summary: "Report a person or their content to the server's operator",
		body: reportInput,
		response: nothing,
	}),
};
