import { expect, test } from "vitest";
import { readSettings } from "./settings";

const REQUIRED = {
	DATABASE_URL: "postgres://lidlift:password@db.example/lidlift",
	PORT: "3000",
	PUBLIC_URL: "https://lidlift.example/",
	AUTH_SECRET: "s".repeat(32),
	SMTP_URL: "smtps://user:password@mail.example:465",
	MAIL_FROM: "Lidlift <hello@lidlift.example>",
};

test("parses the required settings and applies defaults", () => {
	expect(readSettings(REQUIRED)).toMatchObject({
		PORT: 3000,
		PUBLIC_URL: "https://lidlift.example",
		BGG_REQUEST_GAP_MS: 5000,
	});
});

test.for(Object.keys(REQUIRED))("names %s when it is empty", (name) => {
	expect(() => readSettings({ ...REQUIRED, [name]: "" })).toThrow(
		`${name} is not set`,
	);
});

test.for([
	["DATABASE_URL", "mysql://lidlift:hunter2@db.example/lidlift"],
	["PORT", "70000"],
	["LISTEN_ADDRESS", "everywhere"],
	["PUBLIC_URL", "https://lidlift.example/app"],
	["AUTH_SECRET", "hunter2"],
	["SMTP_URL", "mail.example:25"],
	["MAIL_FROM", "postmaster"],
	["TRUST_PROXY", "true"],
	["OIDC_ISSUER", "accounts.example"],
	["APPLE_TEAM_ID", "team-7"],
	["APPLE_PRIVATE_KEY", "AuthKey_ABC.p8"],
	["APPLE_ISSUER", "apple.example"],
	["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
	["BGG_API_URL", "bgg.example"],
	["BGG_REQUEST_GAP_MS", "5s"],
] as const)("names an invalid %s without its value", ([name, value]) => {
	const readInvalidSettings = () =>
		readSettings({ ...REQUIRED, [name]: value });
	expect(readInvalidSettings).toThrow(`${name} must`);
	expect(readInvalidSettings).not.toThrow(value);
});

test("names the missing part of a provider's settings", () => {
	const source = {
		...REQUIRED,
		OIDC_ISSUER: "https://id.example",
		OIDC_CLIENT_ID: "lidlift",
	};
	expect(() => readSettings(source)).toThrow(
		"OIDC_CLIENT_SECRET is needed with OIDC_ISSUER",
	);
});

test.for([
	["APPLE_CLIENT_ID", "APPLE_KEY_ID"],
	["IOS_BUNDLE_ID", "APPLE_TEAM_ID"],
	["ANDROID_PACKAGE", "ANDROID_CERT_FINGERPRINTS"],
] as const)("%s requires %s", ([given, missing]) => {
	expect(() => readSettings({ ...REQUIRED, [given]: "example.app" })).toThrow(
		`${missing} is needed with ${given}`,
	);
});
