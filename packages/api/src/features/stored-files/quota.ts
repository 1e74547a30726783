import { sumBy } from "es-toolkit";
import { formatBytes } from "@lidlift/core/format-bytes";
import { ApiError } from "@lidlift/core/http/api-error";
import { tiers } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import {
	storedFileKind,
	type StorageUsage,
	type StoredFileKind,
} from "@lidlift/core/storage/routes";
import type { Database } from "@lidlift/db/database";
import { sumCoverPhotoBytes } from "../games/cover-repository";
import { getTier } from "../membership/get-tier";

export const STORAGE_FULL = "storage_full";

const BYTE_COUNTERS: Record<
	StoredFileKind,
	(db: Database, profileId: string) => Promise<number | null>
> = {
	covers: sumCoverPhotoBytes,
	photos: ({ models, transaction }, profileId) =>
		models.PlayPhoto.sum("byteCount", { where: { profileId }, transaction }),
	rulebooks: ({ models, transaction }, uploadedBy) =>
		models.Rulebook.sum("byteCount", { where: { uploadedBy }, transaction }),
};

export async function readStorageUsage(
	db: Database,
	profile: Profile,
): Promise<StorageUsage> {
	const kinds: StorageUsage["kinds"] = [];
	for (const kind of storedFileKind.options)
		kinds.push({
			kind,
			usedBytes: (await BYTE_COUNTERS[kind](db, profile.id)) ?? 0,
		});
	return {
		usedBytes: sumBy(kinds, ({ usedBytes }) => usedBytes),
		maxBytes: tiers[await getTier(db, profile)].storageBytes,
		kinds,
	};
}

/** Call it after writing a file's `byteCount`, in a transaction that has locked `profile`. Its error rolls the write back. */
export async function enforceStorageQuota(
	db: Database,
	profile: Profile,
): Promise<void> {
	const { usedBytes, maxBytes } = await readStorageUsage(db, profile);
	if (usedBytes <= maxBytes) return;
	throw new ApiError(
		413,
		STORAGE_FULL,
		`This doesn't fit in your ${formatBytes(maxBytes)} of storage. Delete a rulebook or remove some photos to make room.`,
	);
}
