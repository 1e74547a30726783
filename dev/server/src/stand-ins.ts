import type { ServerDependencies } from "@lidlift/api/context";
import type { SettingsSource } from "@lidlift/env/settings";
import { startBgg } from "./bgg/start-bgg";
import { cannedAnswerEngine } from "./canned-answer-engine";
import { startMailbox, type Mailbox } from "./mailbox/start-mailbox";
import { startApple, type LocalApple } from "./providers/start-apple";
import { startProvider } from "./providers/start-provider";
import { localVerifier } from "./store/local-verifier";

export const localParts: ServerDependencies = {
	answerEngine: cannedAnswerEngine,
	purchaseVerifier: localVerifier,
};

export interface StandIns {
	mailbox: Mailbox;
	bgg: Awaited<ReturnType<typeof startBgg>>;
	apple: LocalApple;
	/** What any server needs beside its database and address. */
	basicSettings: SettingsSource;
	/** The addresses of the services that a server can do without. */
	optionalSettings: SettingsSource;
	serverDependencies: ServerDependencies;
	close(): Promise<void>;
}

/** Starts a local version of everything outside Lidlift, for development and for tests. */
export async function startStandIns(): Promise<StandIns> {
	const [mailbox, bgg, provider, apple] = await Promise.all([
		startMailbox(),
		startBgg(),
		startProvider(),
		startApple(),
	]);
	return {
		mailbox,
		bgg,
		apple,
		basicSettings: {
			AUTH_SECRET: "a secret for development and tests only",
			SMTP_URL: mailbox.smtpUrl,
			MAIL_FROM: "Lidlift <hello@lidlift.test>",
			LISTEN_ADDRESS: "127.0.0.1",
		},
		optionalSettings: {
			...bgg.settings,
			...provider.settings,
			...apple.settings,
		},
		serverDependencies: localParts,
		async close() {
			await Promise.all([
				mailbox.close(),
				bgg.close(),
				provider.close(),
				apple.close(),
			]);
		},
	};
}
