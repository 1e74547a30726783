import express, { type Request, type RequestHandler } from "express";
import {
	JWKStore,
	OAuth2Issuer,
	OAuth2Service,
	type JWK,
	type MutableRedirectUri,
	type MutableToken,
} from "oauth2-mock-server";
import type { SettingsSource } from "@lidlift/env/settings";
import { listenLocally, type LocalSite } from "./listen-locally";
import { escapeHtml, localPage } from "./local-page";

const NAME = "Local ID";

// RSA key generation is slow, and a test worker starts many providers.
let signingKey: Promise<JWK> | undefined;

/** The mock server approves at once, so this page stands before it and asks who is signing in. */
const askWho: RequestHandler = ({ query }, response, next) => {
	if (query.email) return next();
	const carried = Object.entries(query).map(
		([name, value]) =>
			`<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(String(value))}">`,
	);
	response.send(
		localPage(
			NAME,
			`<p>An OpenID Connect provider for development. It vouches for any address.</p>
<form>${carried.join("")}
<label>Email <input type="email" name="email" required autofocus></label>
<label><input type="checkbox" name="verified" checked> The address is verified</label>
<button>Continue</button>
</form>`,
		),
	);
};

export async function startProvider(): Promise<
	LocalSite & { settings: SettingsSource }
> {
	const issuer = new OAuth2Issuer();
	signingKey ??= new JWKStore().generate("RS256");
	await issuer.keys.add(await signingKey);
	const claimsByCode = new Map<unknown, object>();
	const service = new OAuth2Service(issuer)
		.on(
			"beforeAuthorizeRedirect",
			({ url }: MutableRedirectUri, { query }: Request) =>
				claimsByCode.set(url.searchParams.get("code"), {
					sub: query.email,
					email: query.email,
					email_verified: Boolean(query.verified),
				}),
		)
		.on("beforeTokenSigning", ({ payload }: MutableToken, { body }: Request) =>
			Object.assign(payload, claimsByCode.get(body.code)),
		);

	const site = await listenLocally(
		express().get("/authorize", askWho).use(service.requestHandler),
	);
	issuer.url = site.url;
	return {
		...site,
		settings: {
			OIDC_ISSUER: site.url,
			OIDC_CLIENT_ID: "lidlift",
			OIDC_CLIENT_SECRET: "local",
			OIDC_NAME: NAME,
		},
	};
}
