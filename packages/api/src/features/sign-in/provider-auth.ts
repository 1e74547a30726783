import { expo } from "@better-auth/expo";
import { betterAuth } from "better-auth";
import {
	genericOAuth,
	type GenericOAuthConfig,
} from "better-auth/plugins/generic-oauth";
import {
	APP_RETURN_URL,
	UNVERIFIED_ADDRESS,
} from "@lidlift/core/sign-in/provider-return";
import { email, type ProviderId } from "@lidlift/core/sign-in/routes";
import { oncePerServer, type Context } from "../../context";
import { authOptionsOf } from "./auth";
import {
	getAppleConfig,
	getOidcConfig,
	type ProviderConfig,
} from "./provider-config";
import { createLinkToken } from "./provider-link";

function createProviderAuth(
	context: Context,
	{ issuer, ...config }: ProviderConfig,
) {
	const options = authOptionsOf(context);
	const { providerId } = config;
	// An operator may change provider, and the next one's subjects are other people.
	const getAccountId = (subject: unknown) => `${issuer} ${subject}`;
	const oauthConfig: GenericOAuthConfig = {
		...config,
		discoveryUrl: `${issuer}/.well-known/openid-configuration`,
		scopes: ["openid", "email"],
		requireIdTokenVerification: true,
		accountSubject: ({ profile }) => getAccountId(profile.sub),
	};

	return betterAuth({
		...options,
		trustedOrigins: [APP_RETURN_URL],
		onAPIError: { errorURL: "/sign-in", throw: true },
		account: {
			...options.account,
			// Leaves the decision to validateUserInfo. Otherwise an unverified address of an existing user never reaches it.
			accountLinking: { trustedProviders: [providerId] },
		},
		user: {
			...options.user,
			async validateUserInfo({ user, source }) {
				// "sign-in" means that the subject is linked already, so its address is not used.
				if (source.action === "sign-in" || user.emailVerified) return;
				// Also for a new account, or someone could take an address before its owner arrives.
				return {
					error: UNVERIFIED_ADDRESS,
					// finishProviderSignIn takes the token out of the redirect.
					errorDescription: await createLinkToken(context.settings, {
						providerId,
						accountId: getAccountId(source.oauth?.profile?.sub),
						email: email.parse(user.email),
					}),
				};
			},
		},
		plugins: [genericOAuth({ config: [oauthConfig] }), expo()],
	});
}

const authByProvider = {
	oidc: oncePerServer((context) =>
		createProviderAuth(context, getOidcConfig(context.settings)),
	),
	apple: oncePerServer((context) =>
		createProviderAuth(context, getAppleConfig(context.settings)),
	),
};

/**
 * A separate better-auth for each provider, over the same tables. An instance serves nothing until
 * its provider's discovery has answered, and a provider that hangs must not block other sign-ins.
 */
export function getProviderAuth(
	context: Context,
	providerId: ProviderId,
): ReturnType<typeof createProviderAuth> {
	return authByProvider[providerId](context);
}
