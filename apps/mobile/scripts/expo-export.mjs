import { execSync } from "node:child_process";

/**
 * Exports the Expo project in the working directory.
 * @param {string} flags
 * @returns {void}
 */
export function expoExport(flags) {
	execSync(`expo export ${flags}`, {
		stdio: "inherit",
		env: {
			...process.env,
			NODE_ENV: "production",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
		},
	});
}
