import { JWKStore, OAuth2Issuer, type JWK } from "oauth2-mock-server";

// RSA key generation is slow, and a test worker starts many providers.
let signingKey: Promise<JWK> | undefined;

export async function createIssuer(): Promise<OAuth2Issuer> {
	const issuer = new OAuth2Issuer();
	signingKey ??= new JWKStore().generate("RS256");
	await issuer.keys.add(await signingKey);
	return issuer;
}
