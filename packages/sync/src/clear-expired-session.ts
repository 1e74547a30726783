import { profileRoutes } from "@lidlift/core/profile/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import type { Restore } from "@lidlift/core/sync/schemas";
import type { Device } from "./device";
import { readFormat1Index } from "./snapshot/read-format-1-cache";
import { findRollbackTime } from "./snapshot/snapshot";
import { readIndex } from "./snapshot/snapshot-cache";
import { storageKeys } from "./storage/keys";
import {
	openProfileStorage,
	type ProfileStorage,
} from "./storage/profile-storage";

async function isCacheNewerThanServer(
	storage: ProfileStorage,
	restores: readonly Restore[],
): Promise<boolean> {
	const index = await readIndex(storage);
	const { pulledAt = 0 } = index ?? (await readFormat1Index(storage)) ?? {};
	const backupAt = findRollbackTime(restores, index?.restoredAt ?? 0);
	return backupAt !== undefined && pulledAt >= backupAt;
}

/**
 * Deletes the cached library of a profile whose session the server no longer accepts, unless a restore ended the
 * session: the cache may then be the only copy of some records. The queue and drafts exist nowhere else either,
 * so they are deleted only if the server confirms that the account is.
 */
export async function clearExpiredSession(
	profileId: string,
	{ api, tabs, ...device }: Pick<Device, "api" | "storage" | "tabs">,
): Promise<{ isAccountDeleted: boolean }> {
	const storage = openProfileStorage(device.storage, profileId);
	const [{ restores }, { isDeleted }] = await Promise.all([
		api.call(syncRoutes.listRestores, {}),
		api.call(profileRoutes.getDeletionStatus, { params: { id: profileId } }),
	]);
	// The lock waits for a pull in flight, which would write the cache again.
	await tabs.takeTurn(async () => {
		if (isDeleted) await storage.wipe();
		else if (!(await isCacheNewerThanServer(storage, restores)))
			await storage.remove(await storage.keys(storageKeys.everyCache));
	});
	return { isAccountDeleted: isDeleted };
}
