import { profileRoutes } from "@lidlift/core/routes/profile";
import { handle, type Endpoint } from "../http/endpoint";
import { deleteAccount } from "../services/account/delete-account";
import { isAccountDeleted } from "../services/account/deleted-accounts";
import { signOut } from "../services/auth/sign-out";
import { saveProfile } from "../services/profile/save-profile";

export const profileRouter: Endpoint[] = [
	handle(profileRoutes.saveProfile, ({ db, session, body }) =>
		saveProfile(db, session.userId, body),
	),
	handle(profileRoutes.deleteAccount, async (call) => {
		await deleteAccount(call.db, call.session.userId);
		await signOut(call);
	}),
	handle(profileRoutes.getDeletionStatus, async ({ db, params }) => ({
		isDeleted: await isAccountDeleted(db, params.id),
	})),
];
