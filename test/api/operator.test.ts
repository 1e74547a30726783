import { describe, expect, test } from "vitest";
import { legalPages } from "@lidlift/core/account/operator/legal-pages";
import { operatorRoutes } from "@lidlift/core/account/operator/routes";
import { useTestServer } from "../support/use-test-server";

const FINGERPRINTS = ["AB", "CD"].map((byte) => Array(32).fill(byte).join(":"));
const APPLE_FILE = "/.well-known/apple-app-site-association";
const ANDROID_FILE = "/.well-known/assetlinks.json";
const OPTIONAL_DISCLOSURES = [
	"If you sign in with",
	"Our server sends BoardGameGeek",
	"an AI service",
	"receipt",
];

async function fetchText(server, path: string) {
	return (await fetch(server.url + path)).text();
}

describe("with the operator's settings", () => {
	const server = useTestServer({
		standIns: true,
		settings: {
			OPERATOR_NAME: "Dice & <b>Sons</b>",
			OPERATOR_ADDRESS: "1 Meeple Lane, Essen",
			OPERATOR_EMAIL: "help@dice.example",
			IOS_BUNDLE_ID: "example.dice.ios",
			ANDROID_PACKAGE: "example.dice.android",
			ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(", ").toLowerCase(),
		},
	});

	test.each(Object.values(legalPages))(
		"$path names the operator, as text",
		async ({ path }) => {
			const html = await fetchText(server, path);
			expect(html).toContain(
				"Dice &amp; &lt;b&gt;Sons&lt;/b&gt;, 1 Meeple Lane, Essen",
			);
			expect(html).toContain('href="mailto:help@dice.example"');
		},
	);

	test.each(OPTIONAL_DISCLOSURES)("the privacy policy has %j", async (text) => {
		expect(await fetchText(server, legalPages.privacy.path)).toContain(text);
	});

	test("the privacy policy names every host that the web app may connect to", async () => {
		const response = await fetch(server.url + legalPages.privacy.path);
		const hosts = response.headers
			.get("Content-Security-Policy")
			.match(/(?<=https:\/\/)[\w.-]+/g);
		const html = await response.text();
		expect(hosts.filter((host) => !html.includes(host))).toEqual([]);
	});

	test.each([APPLE_FILE, ANDROID_FILE])(
		"serves %s as JSON, without a redirect",
		async (path) => {
			const response = await fetch(server.url + path, { redirect: "error" });
			expect(response.headers.get("Content-Type")).toMatch(
				/^application\/json/,
			);
		},
	);

	test("associates the iOS app with household, night, shared and friend links", async () => {
		expect(JSON.parse(await fetchText(server, APPLE_FILE))).toEqual({
			applinks: {
				details: [
					{
						appIDs: ["LOCALTEAM1.example.dice.ios"],
						components: [
							{ "/": "/household" },
							{ "/": "/nights/*" },
							{ "/": "/s/*" },
							{ "/": "/u/*" },
						],
					},
				],
			},
		});
	});

	test("associates the Android app under each of its certificates", async () => {
		expect(JSON.parse(await fetchText(server, ANDROID_FILE))).toEqual([
			{
				relation: ["delegate_permission/common.handle_all_urls"],
				target: {
					namespace: "android_app",
					package_name: "example.dice.android",
					sha256_cert_fingerprints: FINGERPRINTS,
				},
			},
		]);
	});
});

describe("with only the required settings", () => {
	const server = useTestServer();

	test("derives the contact from PUBLIC_URL and MAIL_FROM", async () => {
		expect(await server.visitor.call(operatorRoutes.getOperator, {})).toEqual({
			name: "the operator of 127.0.0.1",
			email: "hello@lidlift.test",
			postalAddress: null,
		});
	});

	test.each(OPTIONAL_DISCLOSURES)(
		"the privacy policy omits %j",
		async (text) => {
			expect(await fetchText(server, legalPages.privacy.path)).not.toContain(
				text,
			);
		},
	);

	test.each([APPLE_FILE, ANDROID_FILE])("returns 404 for %s", async (path) => {
		expect((await fetch(server.url + path)).status).toBe(404);
	});
});
