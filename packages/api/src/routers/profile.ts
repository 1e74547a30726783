import { profileRoutes } from "@lidlift/core/routes/profile";
import { handle, type Endpoint } from "../http/endpoint";
import { saveProfile } from "../services/profile/save-profile";

export const profileRouter: Endpoint[] = [
	handle(profileRoutes.saveProfile, ({ db, session, body }) =>
		saveProfile(db, session.userId, body),
	),
];
