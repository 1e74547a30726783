import { profileRoutes } from "@lidlift/core/profile/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { saveProfile } from "../profile/repository";
import { listAppleTokens, revokeAppleToken } from "../sign-in/apple";
import { signOut } from "../sign-in/sign-out";
import { deleteAccount } from "./delete-account";
import { isAccountDeleted } from "./repository";

export const profileRouter: Endpoint[] = [
	handle(profileRoutes.saveProfile, ({ db, session, body }) =>
		saveProfile(db, session.userId, body),
	),
	handle(profileRoutes.deleteAccount, async (call) => {
		const { context, db, session } = call;
		const appleTokens = await listAppleTokens(context, session.userId);
		await deleteAccount(db, session.userId);
		for (const token of appleTokens) await revokeAppleToken(context, token);
		await signOut(call);
	}),
	handle(profileRoutes.getDeletionStatus, async ({ db, params }) => ({
		isDeleted: await isAccountDeleted(db, params.id),
	})),
];
