import { profileRoutes } from "@lidlift/core/profile/routes";
import type { Profile } from "@lidlift/core/profile/schemas";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { createApiClient, type ApiClient } from "@lidlift/sync/api-client";
import type { Mailbox } from "./mailbox/start-mailbox";

export interface Identity {
	email: string;
	handle: string;
	displayName: string;
}

export interface SignedInPerson extends Identity, ApiClient {
	id: string;
	profile: Profile;
	token: string;
}

/** Signs in as anyone does, with a mailed code, and makes the profile if the account has none. */
export async function signUp(
	{ url, mailbox }: { url: string; mailbox: Pick<Mailbox, "codeFor"> },
	{ email, ...names }: Identity,
	headers: Record<string, string> = {},
): Promise<SignedInPerson> {
	const visitor = createApiClient({ serverUrl: url });
	await visitor.call(authRoutes.requestCode, { body: { email } }, { headers });
	const { token, profile: known } = await visitor.call(
		authRoutes.createSession,
		{ body: { email, code: mailbox.codeFor(email) } },
		{ headers },
	);
	const api = createApiClient({ serverUrl: url, getToken: () => token });
	const profile =
		known ?? (await api.call(profileRoutes.saveProfile, { body: names }));
	const { id, handle, displayName } = profile;
	return { ...api, id, email, handle, displayName, profile, token };
}
