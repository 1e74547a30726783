import type { ClientConfig } from "pg";
import type { PgBoss } from "pg-boss";
import type { Logger } from "pino";
import type { Database } from "@lidlift/db/database";
import type { Settings } from "@lidlift/env/settings";
import type { PurchaseVerifier } from "./features/membership/purchase-verifier";
import type { AnswerEngine } from "./features/rules/answer-engine";

/** What an entry point may hand in. A feature whose part is missing says so. */
export interface ServerDependencies {
	answerEngine?: AnswerEngine;
	purchaseVerifier?: PurchaseVerifier;
	/** For a server that runs from source: resolves to the path of a compiled process-entry.js. A build has its own. */
	getProcessEntry?: () => Promise<string>;
}

/** One running server. */
export interface Context extends ServerDependencies {
	settings: Settings;
	db: Database;
	/** For a library that opens its own pool. */
	dbClientOptions: ClientConfig;
	boss: PgBoss;
	log: Logger;
	onClose(release: () => unknown): void;
}

/** Makes a thing on first use, once for each server. */
export function oncePerServer<T>(
	make: (context: Context) => T,
): (context: Context) => T {
	const made = new WeakMap<Context, T>();
	return (context) => {
		if (!made.has(context)) made.set(context, make(context));
		return made.get(context) as T;
	};
}
