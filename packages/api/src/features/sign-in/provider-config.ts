import type { GenericOAuthConfig } from "better-auth/plugins/generic-oauth";
import { notFound } from "@lidlift/core/http/api-error";
import type { Settings } from "@lidlift/env/settings";
import { addAppleCredentials } from "./apple";

export type ProviderConfig = GenericOAuthConfig & { issuer: string };

export function getOidcConfig(settings: Settings): ProviderConfig {
	const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = settings;
	if (!OIDC_ISSUER || !OIDC_CLIENT_ID) throw notFound("Sign-in provider");
	return {
		issuer: OIDC_ISSUER.replace(/\/$/, ""),
		providerId: "oidc",
		clientId: OIDC_CLIENT_ID,
		clientSecret: OIDC_CLIENT_SECRET,
	};
}

/** Not better-auth's own Apple provider, which takes one client secret at start-up and fails once it expires. */
export function getAppleConfig(settings: Settings): ProviderConfig {
	if (!settings.APPLE_CLIENT_ID) throw notFound("Sign-in provider");
	return {
		issuer: settings.APPLE_ISSUER,
		providerId: "apple",
		clientId: settings.APPLE_CLIENT_ID,
		// Apple requires form_post with the email scope, and documents no PKCE. The nonce binds the code instead.
		responseMode: "form_post",
		pkce: false,
		tokenEndpointAuth: {
			method: "custom",
			customizeRequest: ({ body }) => addAppleCredentials(settings, body),
		},
	};
}

export function getOidcName({
	OIDC_ISSUER,
	OIDC_NAME,
}: Settings): string | null {
	return OIDC_ISSUER ? (OIDC_NAME ?? new URL(OIDC_ISSUER).hostname) : null;
}
