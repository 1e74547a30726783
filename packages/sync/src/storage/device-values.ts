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

export function openDeviceValues(storage: ProfileStorage): DeviceValues {
	const inTurn = oneAtATime();
	const keyOf = (name: string): string =>
		storageKeys.values + encodeURIComponent(name);
	return {
		read: (name) =>
			inTurn(async () => parseStored((await storage.read([keyOf(name)]))[0])),
		write: (name, value) =>
			inTurn(() =>
				value === null
					? storage.remove([keyOf(name)])
					: writeOverCache(storage, keyOf(name), value),
			),
	};
}
