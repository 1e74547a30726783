import { oneAtATime } from "../one-at-a-time";
import { storageKeys } from "./keys";
import { parseStored } from "./parse-stored";
import type { ProfileStorage } from "./profile-storage";
import { writeOverCache } from "./write-over-cache";

/** Drafts and preferences, which never leave the device. */
export interface DeviceValues {
	read(name: string): Promise<unknown>;
	/** Null forgets the value. */
	write(name: string, value: unknown): Promise<void>;
}

export function openDeviceValues(
	storage: ProfileStorage,
	onWrite: () => void,
): DeviceValues {
	const runExclusive = oneAtATime();
	const getKey = (name: string): string =>
		storageKeys.values + encodeURIComponent(name);
	return {
		read: (name) =>
			runExclusive(async () =>
				parseStored((await storage.read([getKey(name)]))[0]),
			),
		write: (name, value) =>
			runExclusive(() =>
				value === null
					? storage.remove([getKey(name)])
					: writeOverCache(storage, getKey(name), value),
			).then(onWrite),
	};
}
