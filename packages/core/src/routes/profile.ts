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
};
