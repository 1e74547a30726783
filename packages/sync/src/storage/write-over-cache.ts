import { ApiError } from "@lidlift/core/http/api-error";
import { storageKeys } from "./keys";
import type { ProfileStorage } from "./profile-storage";

/** Stores what exists nowhere else. If there is no room the cache makes way, plays before the shelf. */
export async function writeOverCache(
	storage: ProfileStorage,
	key: string,
	value: unknown,
): Promise<void> {
	const text = JSON.stringify(value);
	const writeInPlaceOf = async (prefix: string): Promise<void> => {
		await storage.remove(await storage.keys(prefix));
		await storage.write(key, text);
	};
	await storage
		.write(key, text)
		.catch(() => writeInPlaceOf(storageKeys.cachedPlays))
		.catch(() => writeInPlaceOf(storageKeys.everyCache))
		.catch(() => {
			throw new ApiError(
				507,
				"storage_full",
				"This device has no room left, so that wasn't saved. Free some space and try again.",
			);
		});
}
