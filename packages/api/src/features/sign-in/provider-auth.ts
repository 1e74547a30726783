import { expo } from "@better-auth/expo";
import { betterAuth } from "better-auth";
import { genericOAuth } from "better-auth/plugins/generic-oauth";
import { notFound } from "@lidlift/core/http/api-error";
import {
	APP_RETURN_URL,
	UNVERIFIED_ADDRESS,
} from "@lidlift/core/sign-in/provider-return";
import { oncePerServer } from "../../context";
import { authOptionsOf } from "./auth";

export const PROVIDER_ID = "oidc";

/**
 * A second better-auth over the same tables. An instance serves nothing until its provider's
 * discovery has answered, and a silent provider must not hold up everyone's requests.
 */
export const providerAuthOf = oncePerServer((context) => {
	const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = context.settings;
	if (!OIDC_ISSUER || !OIDC_CLIENT_ID) throw notFound("Sign-in provider");
	const issuer = OIDC_ISSUER.replace(/\/$/, "");
	const options = authOptionsOf(context);

	return betterAuth({
		...options,
		trustedOrigins: [APP_RETURN_URL],
		onAPIError: { errorURL: "/sign-in", throw: true },
		user: {
			...options.user,
			// Also for a new account, or someone could take an address before its owner arrives.
			validateUserInfo: ({ user }) =>
				user.emailVerified ? undefined : { error: UNVERIFIED_ADDRESS },
		},
		plugins: [
			genericOAuth({
				config: [
					{
						providerId: PROVIDER_ID,
						discoveryUrl: `${issuer}/.well-known/openid-configuration`,
						clientId: OIDC_CLIENT_ID,
						clientSecret: OIDC_CLIENT_SECRET,
						scopes: ["openid", "email"],
						requireIdTokenVerification: true,
						// An operator may change provider, and the next one's subjects are other people.
						accountSubject: ({ profile }) => `${issuer} ${profile.sub}`,
					},
				],
			}),
			expo(),
		],
	});
});
