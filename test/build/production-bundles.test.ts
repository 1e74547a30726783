import { execFile } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, test } from "vitest";
import { runExpo, SERVER_URL } from "./run-expo";

const PHONE_PLATFORMS = ["ios", "android"];
const PLATFORMS = [...PHONE_PLATFORMS, "web"];
const EXPORT_TIMEOUT_MS = 20 * 60_000;
const MAX_INITIAL_GZIP_BYTES = 650_000;

const HERMES_BYTECODE_MAGIC = "c61fbc03c103191f";

/** Within React Native's hermes-compiler package, which has no build for Linux on Arm. */
const HERMESC_PATH = {
	"darwin-arm64": "osx-bin/hermesc",
	"darwin-x64": "osx-bin/hermesc",
	"linux-x64": "linux64-bin/hermesc",
	"win32-x64": "win64-bin/hermesc.exe",
}[`${process.platform}-${process.arch}`];

const outputDirectory = mkdtempSync(path.join(tmpdir(), "lidlift-bundles-"));

function exportBundles(name: string, flags: string, serverUrl?: string) {
	const directory = path.join(outputDirectory, name);
	return runExpo(
		`export ${flags} --source-maps --output-dir "${directory}"`,
		serverUrl,
	);
}

beforeAll(async () => {
	// As JavaScript, which tests read, and which a test compiles afterwards, as Xcode and Gradle do.
	await exportBundles(
		"phones",
		"--platform ios --platform android --no-bytecode",
		SERVER_URL,
	);
	// Without a server URL, like `npm run build`, whose Metro cache it shares.
	await exportBundles("web", "--platform web");
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function getOutputPath(platform: string, ...segments: string[]) {
	return path.join(
		outputDirectory,
		platform === "web" ? "web" : "phones",
		...segments,
	);
}

function readOutputFile(platform: string, ...segments: string[]) {
	return readFileSync(getOutputPath(platform, ...segments), "utf8");
}

function getBundlePath(platform: string) {
	const { fileMetadata } = JSON.parse(
		readOutputFile(platform, "metadata.json"),
	);
	return getOutputPath(platform, fileMetadata[platform].bundle);
}

/** The repository's own modules in all chunks of a platform, as paths from the repository root. */
function getBundledSources(platform: string): string[] {
	const chunkDirectory = `_expo/static/js/${platform}`;
	return readdirSync(getOutputPath(platform, chunkDirectory))
		.filter((file) => file.endsWith(".map"))
		.flatMap(
			(file) =>
				JSON.parse(readOutputFile(platform, chunkDirectory, file)).sources,
		)
		.filter((source) => !source.includes("/node_modules/"));
}

test.each(PLATFORMS)(
	"the %s bundle contains the production entry and the screens",
	(platform) => {
		expect(getBundledSources(platform)).toEqual(
			expect.arrayContaining([
				"/apps/mobile/index.tsx",
				"/apps/mobile/features/shelf/shelf-screen.tsx",
				"/apps/mobile/features/membership/membership-screen.tsx",
			]),
		);
	},
);

test.each(PLATFORMS)(
	"the %s bundle contains nothing from dev/, test/ or bench/",
	(platform) => {
		const toolingSources = getBundledSources(platform).filter((source) =>
			/\/(dev|test|bench)\/|\.test\./.test(source),
		);
		expect(toolingSources).toEqual([]);
	},
);

test.each(PHONE_PLATFORMS)(
	"the %s bundle contains no web module",
	(platform) => {
		const webSources = getBundledSources(platform).filter((source) =>
			source.includes(".web."),
		);
		expect(webSources).toEqual([]);
	},
);

test.each(PHONE_PLATFORMS)(
	"the %s styles use the app's fonts, not NativeWind's defaults",
	(platform) => {
		const bundle = readFileSync(getBundlePath(platform), "utf8");
		expect(bundle.match(/"font-sans":\{.{80}/)?.[0]).toContain("Geist");
		expect(bundle.match(/"font-mono":\{.{80}/)?.[0]).toContain("JetBrainsMono");
	},
);

test.runIf(HERMESC_PATH).each(PHONE_PLATFORMS)(
	"the %s bundle compiles to Hermes bytecode",
	{ timeout: EXPORT_TIMEOUT_MS },
	async (platform) => {
		const compiler = createRequire(import.meta.url).resolve(
			`hermes-compiler/hermesc/${HERMESC_PATH}`,
		);
		const bytecodePath = getOutputPath(platform, `${platform}.hbc`);
		const flags = ["-emit-binary", "-O", "-w", "-out", bytecodePath];
		await promisify(execFile)(compiler, [...flags, getBundlePath(platform)]);
		expect(readFileSync(bytecodePath).toString("hex", 0, 8)).toBe(
			HERMES_BYTECODE_MAGIC,
		);
	},
);

test("the scripts in index.html total at most 650 KB with gzip", () => {
	const scriptSizes = Array.from(
		readOutputFile("web", "index.html").matchAll(/<script src="([^"]+)"/g),
		([, url]) => gzipSync(readOutputFile("web", url), { level: 9 }).length,
	);
	const totalSize = scriptSizes.reduce((sum, size) => sum + size);
	expect(totalSize).toBeLessThanOrEqual(MAX_INITIAL_GZIP_BYTES);
});
