import { exec } from "node:child_process";
import { promisify } from "node:util";

export const SERVER_URL = "https://lidlift.example.com";

/** Runs the Expo CLI in apps/mobile, ignoring its .env file. Resolves to stdout. */
export async function runExpo(command: string, serverUrl: string | undefined) {
	const { stdout } = await promisify(exec)(`npx expo ${command}`, {
		cwd: new URL("../../apps/mobile", import.meta.url),
		env: {
			...process.env,
			NODE_ENV: "production",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_NO_DOTENV: "1",
			EXPO_PUBLIC_SERVER_URL: serverUrl,
		},
	});
	return stdout;
}
