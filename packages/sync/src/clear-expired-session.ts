import { profileRoutes } from "@lidlift/core/profile/routes";
import type { Device } from "./device";
import { storageKeys } from "./storage/keys";
import { openProfileStorage } from "./storage/profile-storage";

/**
 * Deletes the cached library of a profile whose session the server no longer accepts.
 * The queue and drafts exist nowhere else, so they are deleted only if the server confirms that the account is.
 */
export async function clearExpiredSession(
	profileId: string,
	device: Pick<Device, "api" | "storage" | "tabs">,
): Promise<{ isAccountDeleted: boolean }> {
	const storage = openProfileStorage(device.storage, profileId);
	// The lock waits for a pull in flight, which would write the cache again.
	await device.tabs.takeTurn(async () =>
		storage.remove(await storage.keys(storageKeys.everyCache)),
	);
	const { isDeleted } = await device.api.call(profileRoutes.getDeletionStatus, {
		params: { id: profileId },
	});
	if (isDeleted) await device.tabs.takeTurn(storage.wipe);
	return { isAccountDeleted: isDeleted };
}
