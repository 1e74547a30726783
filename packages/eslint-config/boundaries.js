const tooling = {
	group: [
		"@lidlift/dev-*",
		"@lidlift/test",
		"@lidlift/bench",
		"**/dev/**",
		"**/test/**",
	],
	message:
		"Product source holds interfaces only; a dev entry hands stand-ins in.",
};

function mayImport(folder, packages) {
	const allowed = packages.map((name) => `${name}(/|$)`).join("|");
	const upstream = {
		regex: allowed ? `^@lidlift/(?!${allowed})` : "^@lidlift/",
		message: `Imports point one way. ${folder} may use: ${packages.join(", ") || "no other package"}.`,
	};
	return {
		files: [`${folder}/**/*.{ts,tsx}`],
		ignores: ["**/*.test.{ts,tsx}", "**/test/**"],
		rules: {
			"no-restricted-imports": ["error", { patterns: [tooling, upstream] }],
			"no-restricted-globals": [
				"error",
				{ name: "__DEV__", message: tooling.message },
			],
		},
	};
}

export const boundaries = [
	mayImport("packages/core", []),
	mayImport("packages/env", []),
	mayImport("packages/db", ["core"]),
	mayImport("packages/sync", ["core"]),
	mayImport("packages/forms", ["core"]),
	mayImport("packages/ui", ["core"]),
	mayImport("packages/api", ["core", "db", "env"]),
	mayImport("apps/server", ["core", "api", "db", "env"]),
	mayImport("apps/mobile", ["core", "sync", "forms", "ui"]),
];
