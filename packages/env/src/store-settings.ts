import { createPrivateKey } from "node:crypto";
import { z } from "zod";

const SHA256_FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const appleId = z
	.string()
	.regex(/^[A-Z0-9]{10}$/, "must be 10 capital letters or digits");

const appId = z
	.string()
	.regex(/^[\w-]+(\.[\w-]+)+$/, "must be an id such as com.example.lidlift");

function isEs256Key(pem: string): boolean {
	try {
		const { asymmetricKeyDetails } = createPrivateKey(pem);
		return asymmetricKeyDetails?.namedCurve === "prime256v1";
	} catch {
		return false;
	}
}

/** Sign in with Apple, and the identities of the store apps. */
export const storeSettings = {
	APPLE_TEAM_ID: appleId.optional(),
	APPLE_CLIENT_ID: appId.optional(),
	APPLE_KEY_ID: appleId.optional(),
	APPLE_PRIVATE_KEY: z
		.string()
		// Many hosts allow only one line in a variable.
		.transform((pem) => pem.replaceAll("\\n", "\n"))
		.refine(isEs256Key, "must be the content of the .p8 key file")
		.optional(),
	APPLE_ISSUER: z
		.url({ protocol: /^https?$/, error: "must be an http or https address" })
		.transform((url) => new URL(url).origin)
		.default("https://appleid.apple.com"),
	IOS_BUNDLE_ID: appId.optional(),
	ANDROID_PACKAGE: appId.optional(),
	ANDROID_CERT_FINGERPRINTS: z
		.string()
		.trim()
		.toUpperCase()
		.transform((list) => list.split(/\s*,\s*/))
		.refine(
			(list) => list.every((entry) => SHA256_FINGERPRINT.test(entry)),
			"must be SHA-256 fingerprints such as 14:6D:…:E5, separated by commas",
		)
		.optional(),
};
