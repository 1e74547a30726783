import { exec } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, test } from "vitest";

const PHONE_PLATFORMS = ["ios", "android"];
const PLATFORMS = [...PHONE_PLATFORMS, "web"];
const EXPORT_TIMEOUT_MS = 20 * 60_000;
const MAX_INITIAL_GZIP_BYTES = 650_000;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "lidlift-bundles-"));

beforeAll(async () => {
	// Hermes's compiler has no build for Linux on Arm, and a store build compiles the bytecode itself.
	await promisify(exec)(
		`npx expo export --no-bytecode --source-maps --output-dir "${outputDirectory}"`,
		{
			cwd: new URL("../../apps/mobile", import.meta.url),
			env: {
				...process.env,
				NODE_ENV: "production",
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
			},
		},
	);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutputFile(...segments: string[]) {
	return readFileSync(path.join(outputDirectory, ...segments), "utf8");
}

/** The repository's own modules in all chunks of a platform, as paths from the repository root. */
function getBundledSources(platform: string): string[] {
	const chunkDirectory = `_expo/static/js/${platform}`;
	return readdirSync(path.join(outputDirectory, chunkDirectory))
		.filter((file) => file.endsWith(".map"))
		.flatMap((file) => JSON.parse(readOutputFile(chunkDirectory, file)).sources)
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
		const { fileMetadata } = JSON.parse(readOutputFile("metadata.json"));
		const bundle = readOutputFile(fileMetadata[platform].bundle);
		expect(bundle.match(/"font-sans":\{.{80}/)?.[0]).toContain("Geist");
		expect(bundle.match(/"font-mono":\{.{80}/)?.[0]).toContain("JetBrainsMono");
	},
);

test("the scripts in index.html total at most 650 KB with gzip", () => {
	const scriptSizes = Array.from(
		readOutputFile("index.html").matchAll(/<script src="([^"]+)"/g),
		([, url]) => gzipSync(readOutputFile(url), { level: 9 }).length,
	);
	const totalSize = scriptSizes.reduce((sum, size) => sum + size);
	expect(totalSize).toBeLessThanOrEqual(MAX_INITIAL_GZIP_BYTES);
});
