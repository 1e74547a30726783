import { z } from "zod";
import { idParams, nothing } from "../shapes/fields";
import { profile, profileInput } from "../shapes/profile";
import { defineRoute } from "./define-route";

export const profileRoutes = {
	saveProfile: defineRoute({
		method: "put",
		path: "/profile",
		summary: "Create or change your profile",
		access: "session",
		body: profileInput,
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
