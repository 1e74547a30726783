import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout as sleep } from "node:timers/promises";

const APP_FOLDER = new URL("../../app/", import.meta.url);

/** Starts Expo's development server for dev/app, which passes /api on to `apiUrl`. Resolves once it answers. */
export async function startExpo(
	port: number,
	apiUrl: string,
): Promise<{ close(): Promise<void> }> {
	// Not through npx, whose shell would keep our signals from it.
	const expo = spawn(
		process.execPath,
		[
			createRequire(APP_FOLDER).resolve("expo/bin/cli"),
			"start",
			"--port",
			String(port),
		],
		{
			cwd: APP_FOLDER,
			stdio: ["ignore", "inherit", "inherit"],
			env: {
				...process.env,
				EXPO_OFFLINE: "1",
				EXPO_UNSTABLE_HEADLESS: "1",
				EXPO_NO_TELEMETRY: "1",
				// One bundle, as in a store build, so that every screen opens offline in Expo Go.
				EXPO_NO_METRO_LAZY: "1",
				LIDLIFT_API_URL: apiUrl,
			},
		},
	);
	const exited = once(expo, "exit");
	process.once("exit", () => expo.kill());
	expo.once("exit", (code) => {
		// Without the app there is nothing to develop, so everything else stops too.
		process.exitCode = code ?? 0;
		process.kill(process.pid, "SIGTERM");
	});

	const answers = (): Promise<boolean> =>
		fetch(`http://127.0.0.1:${port}/status`).then(
			({ ok }) => ok,
			() => false,
		);
	while (!(await answers())) await sleep(200);

	return {
		async close() {
			expo.kill();
			await exited;
		},
	};
}
