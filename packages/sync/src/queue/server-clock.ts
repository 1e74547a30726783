import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parse-stored";
import type { ProfileStorage } from "../storage/profile-storage";

/** The server's time, as well as a device can tell it. */
export interface ServerClock {
	observe(serverTime: number): void;
	now(): number;
	load(): Promise<void>;
	save(): Promise<void>;
}

interface Reading {
	serverTime: number;
	/** What the device's clock lacked at that time. */
	offset: number;
}

export function createServerClock(
	storage: ProfileStorage,
	deviceNow: () => number,
): ServerClock {
	let last: Reading = { serverTime: 0, offset: 0 };
	return {
		observe(serverTime) {
			last = { serverTime, offset: serverTime - deviceNow() };
		},
		// A clock that was set back must not date an edit before what the person saw when making it.
		now: () => Math.max(deviceNow() + last.offset, last.serverTime),
		async load() {
			const [text] = await storage.read([storageKeys.clock]);
			const stored = parseStored<Reading>(text);
			if (stored && stored.serverTime > last.serverTime) last = stored;
		},
		save: () =>
			storage
				.write(storageKeys.clock, JSON.stringify(last))
				.catch(() => undefined),
	};
}
