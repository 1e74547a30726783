import { randomBytes, randomInt } from "node:crypto";
import { freePortFrom } from "@lidlift/dev-server/free-port";
import {
	createDatabase,
	developmentDatabaseUrl,
	dropDatabase,
	queryOnce,
	siblingUrl,
} from "@lidlift/dev-server/postgres";
import { signUp, type Identity } from "@lidlift/dev-server/sign-up";
import { startStandIns } from "@lidlift/dev-server/stand-ins";
import type { SettingsSource } from "@lidlift/env/settings";
import { createApiClient } from "@lidlift/sync/api-client";

export interface TestEnvironmentOptions {
	/** Adds every stand-in that `npm run dev` has. Without it the server has mail alone, like a bare production one. */
	standIns?: boolean;
	settings?: SettingsSource;
	/** The database that the new one is a copy of. Without it, the new one is empty. */
	templateName?: string;
}

// Below the ephemeral range, so no outgoing connection binds the port while a server starts or restarts.
export const findFreePort = () => freePortFrom(randomInt(12_000, 32_000));

/** Creates the dependencies of a server under test: a new database, stand-ins, a URL and settings. */
export async function createTestEnvironment(options: TestEnvironmentOptions) {
	const databaseUrl = siblingUrl(
		developmentDatabaseUrl(),
		`lidlift_test_${randomBytes(6).toString("hex")}`,
	);
	await createDatabase(databaseUrl, options.templateName);
	const standIns = await startStandIns();
	const { mailbox } = standIns;
	const port = options.settings?.PORT ?? String(await findFreePort());
	const url = `http://127.0.0.1:${port}`;
	const settings: SettingsSource = {
		...standIns.basicSettings,
		...(options.standIns && standIns.optionalSettings),
		DATABASE_URL: databaseUrl,
		PORT: port,
		PUBLIC_URL: url,
		TRUST_PROXY: "loopback",
		...options.settings,
	};

	/** Takes a display name, or any of email, handle and displayName. A known email signs in again. */
	function newPerson(who: string | Partial<Identity> = {}) {
		const handle = `p${randomBytes(5).toString("hex")}`;
		return signUp(
			{ url, mailbox },
			{
				email: `${handle}@example.com`,
				handle,
				displayName: `Player ${handle}`,
				...(typeof who === "string" ? { displayName: who } : who),
			},
			// A distinct client IP address for each account avoids the per-client rate limit.
			{ "X-Forwarded-For": `10.${randomBytes(3).join(".")}` },
		);
	}

	return {
		url,
		databaseUrl,
		settings,
		standIns,
		mailbox,
		newPerson,
		/** A client that is not signed in. */
		visitor: createApiClient({ serverUrl: url }),
		sql: (text: string, values?: unknown[]) =>
			queryOnce(databaseUrl, text, values),
		async close() {
			await standIns.close();
			await dropDatabase(databaseUrl);
		},
	};
}
