import type { Tabs } from "../device";
import { oneAtATime } from "../one-at-a-time";
import { storageKeys } from "./keys";
import { parseStored } from "./parse-stored";
import type { ProfileStorage } from "./profile-storage";
import { writeOverCache } from "./write-over-cache";

/** Drafts and preferences, which never leave the device. */
export interface DeviceValues {
	read(name: string): Promise<unknown>;
	/** Reads and writes under a lock that all tabs share. A result of null deletes the value. */
	update(name: string, getNext: (stored: unknown) => unknown): Promise<void>;
}

export function openDeviceValues(
	storage: ProfileStorage,
	tabs: Tabs,
): DeviceValues {
	const runExclusive = oneAtATime();
	const getKey = (name: string): string =>
		storageKeys.values + encodeURIComponent(name);

	async function readValue(name: string): Promise<unknown> {
		const [text] = await storage.read([getKey(name)]);
		return parseStored(text);
	}

	async function writeValue(name: string, value: unknown): Promise<void> {
		if (value === null) await storage.remove([getKey(name)]);
		else await writeOverCache(storage, getKey(name), value);
		tabs.announce("valuesChanged");
	}

	return {
		read: (name) => runExclusive(() => readValue(name)),
		update: (name, getNext) =>
			runExclusive(() =>
				tabs.lockValues(async () =>
					writeValue(name, getNext(await readValue(name))),
				),
			),
	};
}
