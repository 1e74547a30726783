import { hash } from "node:crypto";
import type { ArchivePart } from "@lidlift/core/export/routes";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import { limits } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { sumArchivePhotoBytes } from "./repository";

/** The remaining quarter of the limit is for the CSVs, the JSON and an uneven split. */
const PHOTO_BYTES_PER_PART = limits.archiveBytes * 0.75;

export async function countArchiveParts(
	db: Database,
	viewer: Profile,
): Promise<number> {
	const byteCount = await sumArchivePhotoBytes(db, viewer);
	return Math.max(1, Math.ceil(byteCount / PHOTO_BYTES_PER_PART));
}

/** Throws for a part that does not exist, or that could be too large to import. */
export async function checkArchivePart(
	db: Database,
	viewer: Profile,
	{ part, partCount }: ArchivePart,
): Promise<void> {
	if (part > partCount)
		throw invalid(`part must be at most partCount (${partCount})`);
	const requiredCount = await countArchiveParts(db, viewer);
	if (partCount < requiredCount)
		throw new ApiError(
			400,
			"archive_needs_parts",
			`Your photos need ${requiredCount} zips. Request each with partCount=${requiredCount} and part from 1 to ${requiredCount}.`,
		);
}

/** By hash, so that adding or deleting a photo between two downloads moves no other photo to another part. */
export function isInPart(
	id: string,
	{ part, partCount }: ArchivePart,
): boolean {
	return hash("sha256", id, "buffer").readUInt32BE() % partCount === part - 1;
}
