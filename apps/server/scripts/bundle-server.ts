import { rm } from "node:fs/promises";
import { isBuiltin } from "node:module";
import { join, relative, sep } from "node:path";
import { fileURLToPath } from "node:url";
import { build, type Plugin } from "esbuild";

const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));

/** The files that the API locates relative to `import.meta.url`, by output name. */
const RUNTIME_FILES = {
	"process-entry": "packages/api/src/threads/process-entry.js",
	"thread-entry": "packages/api/src/threads/run-task.ts",
};

/** Importing es-toolkit would load hundreds of modules at the start of every isolated process. */
const BUNDLED_PACKAGES = /^(@lidlift\/|es-toolkit$)/;

/** Imports libraries by relative path: a bare name would resolve to the hoisted version, not the workspace's own. */
function externalizeLibraries(outputDirectory: string): Plugin {
	return {
		name: "externalize-libraries",
		setup({ onResolve, resolve }) {
			onResolve(
				{ filter: /^[^.]/ },
				async ({ path, kind, resolveDir, pluginData }) => {
					if (
						pluginData?.isNested ||
						isBuiltin(path) ||
						BUNDLED_PACKAGES.test(path)
					)
						return undefined;
					const resolved = await resolve(path, {
						kind,
						resolveDir,
						pluginData: { isNested: true },
					});
					return {
						errors: resolved.errors,
						path: relative(outputDirectory, resolved.path).replaceAll(sep, "/"),
						external: true,
					};
				},
			);
		},
	};
}

async function bundleEntries(
	entryPoints: Record<string, string>,
	outputDirectory: string,
): Promise<void> {
	await rm(outputDirectory, { recursive: true, force: true });
	await build({
		absWorkingDir: ROOT_DIRECTORY,
		entryPoints,
		outdir: outputDirectory,
		bundle: true,
		splitting: true,
		platform: "node",
		format: "esm",
		target: "node20",
		plugins: [externalizeLibraries(outputDirectory)],
		// Resolves packages as Node does. The default adds the "module" condition.
		conditions: [],
	});
}

/**
 * Compiles the workspaces' TypeScript ahead of time, which saves the memory of a loader in every thread.
 * `entry` is relative to the repository root. Resolves to the path of the compiled entry.
 */
export async function bundleServer(
	entry: string,
	outputDirectory: string,
): Promise<string> {
	await bundleEntries({ main: entry, ...RUNTIME_FILES }, outputDirectory);
	return join(outputDirectory, "main.js");
}

/**
 * The `getProcessEntry` of a server that runs from source. It compiles at the first call.
 * With a TypeScript loader, an isolated process would take seconds to start, and exceed its memory limit sooner.
 */
export function createProcessBundler(
	outputDirectory: string,
): () => Promise<string> {
	let bundled: Promise<void> | undefined;
	return async () => {
		await (bundled ??= bundleEntries(RUNTIME_FILES, outputDirectory));
		return join(outputDirectory, "process-entry.js");
	};
}
