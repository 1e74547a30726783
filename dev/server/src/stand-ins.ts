import type { OutsideParts } from "@lidlift/api/context";
import type { SettingsSource } from "@lidlift/env/settings";
import { startMailbox, type Mailbox } from "./mailbox/start-mailbox";
import { localVerifier } from "./store/local-verifier";

export const localParts: OutsideParts = { purchaseVerifier: localVerifier };

export interface StandIns {
	mailbox: Mailbox;
	/** What any server needs beside its database and address. */
	basicSettings: SettingsSource;
	/** The addresses of the services that a server can do without. */
	optionalSettings: SettingsSource;
	outsideParts: OutsideParts;
	close(): Promise<void>;
}

/** Starts a local version of everything outside Lidlift, for development and for tests. */
export async function startStandIns(): Promise<StandIns> {
	const mailbox = await startMailbox();
	return {
		mailbox,
		basicSettings: {
			AUTH_SECRET: "a secret for development and tests only",
			SMTP_URL: mailbox.smtpUrl,
			MAIL_FROM: "Lidlift <hello@lidlift.test>",
			LISTEN_ADDRESS: "127.0.0.1",
		},
		optionalSettings: {},
		outsideParts: localParts,
		close: () => mailbox.close(),
	};
}
