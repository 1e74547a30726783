const { availableParallelism } = require("node:os");

function project(platform) {
	const { transformIgnorePatterns, moduleNameMapper } = require(
		`jest-expo/${platform}/jest-preset`,
	);
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/test/**/*.test.tsx"],
		setupFilesAfterEnv: ["<rootDir>/test/support/device.ts"],
		moduleNameMapper: { ...moduleNameMapper, "^@/(.*)$": "<rootDir>/$1" },
		transformIgnorePatterns,
	};
}

module.exports = {
	projects: ["ios", "android"].map(project),
	// Few workers, because on a cold cache each transforms the same modules.
	maxWorkers: Math.min(availableParallelism(), 4),
	testTimeout: 180_000,
};
