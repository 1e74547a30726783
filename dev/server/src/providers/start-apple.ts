import { generateKeyPairSync, randomUUID, type KeyObject } from "node:crypto";
import { escape as escapeHtml } from "es-toolkit";
import express, { type Request, type RequestHandler } from "express";
import { jwtVerify } from "jose";
import type { SettingsSource } from "@lidlift/env/settings";
import { listenLocally, type LocalSite } from "../listen-locally";
import { localPage } from "../local-page";
import { createIssuer } from "./create-issuer";
import { promptForIdentity, renderHiddenFields } from "./identity-form";

export interface LocalApple extends LocalSite {
	settings: SettingsSource;
	/** The address of each refresh token that is not revoked. */
	emailsByRefreshToken: Map<string, unknown>;
}

const NAME = "Local Apple";
const TEAM_ID = "LOCALTEAM1";
const KEY_ID = "LOCALKEY01";
const CLIENT_ID = "test.lidlift.web";
const MAX_SECRET_LIFETIME_SECONDS = 15_777_000;

/** Accepts only an ES256 `client_secret` with the claims that Apple documents. */
function requireClientSecret(publicKey: KeyObject): RequestHandler {
	return async ({ body, host }, response, next) => {
		const secret = await jwtVerify(body.client_secret, publicKey, {
			algorithms: ["ES256"],
			issuer: TEAM_ID,
			subject: CLIENT_ID,
			audience: `http://${host}`,
			requiredClaims: ["iat", "exp"],
		}).catch(() => undefined);
		const isValid =
			body.client_id === CLIENT_ID &&
			secret?.protectedHeader.kid === KEY_ID &&
			Number(secret.payload.exp) - Date.now() / 1000 <=
				MAX_SECRET_LIFETIME_SECONDS;
		if (isValid) next();
		else response.status(400).json({ error: "invalid_client" });
	};
}

const requireFormPost: RequestHandler = ({ query }, response, next) => {
	if (query.client_id === CLIENT_ID && query.response_mode === "form_post")
		next();
	else response.status(400).json({ error: "invalid_request" });
};

/** Sign in with Apple's REST API, for a client that requests the email scope. It has no userinfo endpoint. */
export async function startApple(): Promise<LocalApple> {
	const issuer = await createIssuer();
	const clientKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
	const queriesByCode = new Map<string, Request["query"]>();
	const emailsByRefreshToken = new Map<string, unknown>();

	const sendDiscovery: RequestHandler = (_request, response) => {
		response.json({
			issuer: issuer.url,
			authorization_endpoint: `${issuer.url}/auth/authorize`,
			token_endpoint: `${issuer.url}/auth/token`,
			jwks_uri: `${issuer.url}/auth/keys`,
			id_token_signing_alg_values_supported: ["RS256"],
		});
	};

	const postCode: RequestHandler = ({ query }, response) => {
		const code = randomUUID();
		queriesByCode.set(code, query);
		const user = JSON.stringify({ email: query.email });
		response.send(
			localPage(
				NAME,
				`<form method="post" action="${escapeHtml(String(query.redirect_uri))}">
${renderHiddenFields({ code, state: query.state, user })}
</form><script>document.forms[0].submit()</script>`,
			),
		);
	};

	const exchangeCode: RequestHandler = async ({ body }, response) => {
		const query = queriesByCode.get(body.code);
		queriesByCode.delete(body.code);
		if (!query || query.redirect_uri !== body.redirect_uri) {
			response.status(400).json({ error: "invalid_grant" });
			return;
		}
		const claims = {
			aud: CLIENT_ID,
			sub: `001.${query.email}`,
			nonce: query.nonce,
			email: query.email,
			// Apple may send this claim as a string, and "false" is truthy.
			email_verified: String(Boolean(query.verified)),
		};
		const refreshToken = randomUUID();
		emailsByRefreshToken.set(refreshToken, query.email);
		response.json({
			access_token: randomUUID(),
			token_type: "Bearer",
			expires_in: 3600,
			refresh_token: refreshToken,
			id_token: await issuer.buildToken({
				scopesOrTransform: (_header, payload) => Object.assign(payload, claims),
			}),
		});
	};

	const revokeToken: RequestHandler = ({ body }, response) => {
		emailsByRefreshToken.delete(body.token);
		response.end();
	};

	const authenticate = requireClientSecret(clientKey.publicKey);
	const site = await listenLocally(
		express()
			.use(express.urlencoded())
			.get("/.well-known/openid-configuration", sendDiscovery)
			.get("/auth/keys", (_request, response) => {
				response.json({ keys: issuer.keys.toJSON() });
			})
			.get(
				"/auth/authorize",
				requireFormPost,
				promptForIdentity(NAME),
				postCode,
			)
			.post("/auth/token", authenticate, exchangeCode)
			.post("/auth/revoke", authenticate, revokeToken),
	);
	issuer.url = site.url;
	return {
		...site,
		emailsByRefreshToken,
		settings: {
			APPLE_ISSUER: site.url,
			APPLE_TEAM_ID: TEAM_ID,
			APPLE_KEY_ID: KEY_ID,
			APPLE_CLIENT_ID: CLIENT_ID,
			APPLE_PRIVATE_KEY: clientKey.privateKey
				.export({ type: "pkcs8", format: "pem" })
				.toString(),
		},
	};
}
