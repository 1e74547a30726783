import express, { type Request } from "express";
import {
	OAuth2Service,
	type MutableRedirectUri,
	type MutableToken,
} from "oauth2-mock-server";
import type { SettingsSource } from "@lidlift/env/settings";
import { listenLocally, type LocalSite } from "../listen-locally";
import { createIssuer } from "./create-issuer";
import { promptForIdentity } from "./identity-form";

interface ProviderOptions {
	name: string;
	issuerPath: string;
	/** The ID token's claims for the query of an authorization request. */
	getClaims(query: Request["query"]): object;
}

const LOCAL_ID: ProviderOptions = {
	name: "Local ID",
	issuerPath: "",
	getClaims: ({ email, verified }) => ({
		sub: email,
		email,
		email_verified: Boolean(verified),
	}),
};

export async function startProvider({
	name,
	issuerPath,
	getClaims,
}: ProviderOptions = LOCAL_ID): Promise<
	LocalSite & { settings: SettingsSource }
> {
	const issuer = await createIssuer();
	const claimsByCode = new Map<unknown, object>();
	const service = new OAuth2Service(issuer)
		.on(
			"beforeAuthorizeRedirect",
			({ url }: MutableRedirectUri, { query }: Request) =>
				claimsByCode.set(url.searchParams.get("code"), getClaims(query)),
		)
		.on("beforeTokenSigning", ({ payload }: MutableToken, { body }: Request) =>
			Object.assign(payload, claimsByCode.get(body.code)),
		);

	const site = await listenLocally(
		express()
			.get(`${issuerPath}/authorize`, promptForIdentity(name))
			.use(`${issuerPath}/`, service.requestHandler),
	);
	issuer.url = site.url + issuerPath;
	return {
		...site,
		settings: {
			OIDC_ISSUER: issuer.url,
			OIDC_CLIENT_ID: "lidlift",
			OIDC_CLIENT_SECRET: "local",
			OIDC_NAME: name,
		},
	};
}
