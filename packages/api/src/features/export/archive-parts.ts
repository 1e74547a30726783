import { hash } from "node:crypto";
import { range, sumBy } from "es-toolkit";
import type { ArchivePart } from "@lidlift/core/export/routes";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import { limits } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { readUploadedRulebooks } from "../rules/repository";
import { sumArchivePhotoBytes } from "./repository";

/** The remaining quarter of the limit is for the CSVs, the JSON and an uneven split. */
const FILE_BYTES_PER_PART = limits.archiveBytes * 0.75;

export async function countArchiveParts(
	db: Database,
	viewer: Profile,
): Promise<number> {
	const photoBytes = await sumArchivePhotoBytes(db, viewer);
	const rulebooks = await readUploadedRulebooks(db, viewer.id);

	// Rulebooks are too few and too large to assume an even split.
	function fitsInParts(partCount: number): boolean {
		return range(1, partCount + 1).every((part) => {
			const rulebookBytes = sumBy(
				rulebooks.filter(({ id }) => isInPart(id, { part, partCount })),
				// `byteCount` includes the text and the page images, which are not exported.
				({ byteCount }) => Math.min(byteCount, limits.rulebookBytes),
			);
			return photoBytes / partCount + rulebookBytes <= FILE_BYTES_PER_PART;
		});
	}

	let partCount = 1;
	while (!fitsInParts(partCount)) partCount += 1;
	return partCount;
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
			`Your photos and rulebooks need ${requiredCount} zips. Request each with partCount=${requiredCount} and part from 1 to ${requiredCount}.`,
		);
}

/** By hash, so that adding or deleting a file between two downloads moves no other file to another part. */
export function isInPart(
	id: string,
	{ part, partCount }: ArchivePart,
): boolean {
	return hash("sha256", id, "buffer").readUInt32BE() % partCount === part - 1;
}
