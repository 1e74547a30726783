import { z } from "zod";
import { idParams, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { profile, profileInput } from "./schemas";

export const profileRoutes = {
	saveProfile: defineRoute({
		method: "put",
		path: "/profile",
		summary:
			"Create your profile with both fields, or change those that are given",
		access: "session",
		body: profileInput.partial(),
		response: profile,
	}),
	deleteAccount: defineRoute({
		method: "delete",
		path: "/profile",
		summary: "Delete your account and all that is yours",
		access: "session",
		response: nothing,
	}),
	getDeletionStatus: defineRoute({
		method: "get",
		path: "/profiles/:id/deletion",
		summary: "Whether the account with this profile id has been deleted",
		access: "public",
		params: idParams,
		response: z.object({ isDeleted: z.boolean() }),
	}),
};
