import { mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { APP_LINK_PATHS } from "@lidlift/server/serve-app-links";
import { runExpo, SERVER_URL } from "./run-expo";

const EXPO_TIMEOUT_MS = 5 * 60_000;

describe("the introspected config", () => {
	let infoPlist;
	let entitlements;
	let manifest;

	beforeAll(async () => {
		const output = await runExpo("config --type introspect --json", SERVER_URL);
		const { ios, android } = JSON.parse(output)._internal.modResults;
		({ infoPlist, entitlements } = ios);
		manifest = android.manifest.manifest;
	}, EXPO_TIMEOUT_MS);

	test("adopts the UIScene life cycle", () => {
		expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
			UISceneConfigurations: {
				UIWindowSceneSessionRoleApplication: [
					{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
				],
			},
		});
	});

	test.each(["Camera", "Microphone", "PhotoLibrary"])(
		"has the app's own NS%sUsageDescription",
		(resource) => {
			expect(infoPlist[`NS${resource}UsageDescription`]).toMatch(/^Lidlift/);
		},
	);

	test("removes Android's RECORD_AUDIO permission", () => {
		expect(manifest["uses-permission"]).toContainEqual({
			$: {
				"android:name": "android.permission.RECORD_AUDIO",
				"tools:node": "remove",
			},
		});
	});

	test("associates the iOS app with the server's host", () => {
		expect(entitlements["com.apple.developer.associated-domains"]).toEqual([
			"applinks:lidlift.example.com",
		]);
	});

	test("claims on Android the links that the server lists for iOS", () => {
		const { data } = manifest.application[0].activity[0]["intent-filter"].find(
			({ $: attributes }) => attributes?.["android:autoVerify"] === "true",
		);
		const patterns = data.map(({ $: attributes }) => {
			const origin = `${attributes["android:scheme"]}://${attributes["android:host"]}`;
			return (
				origin +
				(attributes["android:path"] ?? `${attributes["android:pathPrefix"]}*`)
			);
		});
		expect(patterns).toEqual(APP_LINK_PATHS.map((path) => SERVER_URL + path));
	});
});

describe("the server URL check", { timeout: EXPO_TIMEOUT_MS }, () => {
	const MESSAGE = "EXPO_PUBLIC_SERVER_URL must be an https origin";
	const { requireServerUrl } = createRequire(import.meta.url)(
		"../../apps/mobile/plugins/server-url.js",
	);

	test("fails the native config without a URL", async () => {
		await expect(
			runExpo("config --type introspect", undefined),
		).rejects.toThrow(MESSAGE);
	});

	test("fails the bundle command that Xcode and Gradle run without a URL", async () => {
		// Expo deletes the output path before it bundles.
		const outputDirectory = await mkdtemp(join(tmpdir(), "lidlift-bundle-"));
		onTestFinished(() => rm(outputDirectory, { recursive: true }));
		const command = `export:embed --platform ios --dev false --bundle-output ${join(outputDirectory, "main.jsbundle")}`;
		await expect(runExpo(command, undefined)).rejects.toThrow(MESSAGE);
	});

	test.each([
		"http://lidlift.example.com",
		"lidlift.example.com",
		"https://lidlift.example.com/api",
	])("rejects %s", (url) => {
		vi.stubEnv("EXPO_PUBLIC_SERVER_URL", url);
		expect(requireServerUrl).toThrow(MESSAGE);
	});
});
