import { execSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const WEB_ROOT = fileURLToPath(
	new URL("../../../dev/app/dist", import.meta.url),
);

/** Turbo builds again only when a source has changed. */
export default function buildWebApp(): void {
	execSync(
		"npx turbo run build --filter=@lidlift/dev-app --output-logs=errors-only --no-update-notifier",
		{
			cwd: new URL("../../..", import.meta.url),
			stdio: "inherit",
			env: {
				...process.env,
				TURBO_TELEMETRY_DISABLED: "1",
				EXPO_PUBLIC_SERVER_URL: undefined,
			},
		},
	);
}
