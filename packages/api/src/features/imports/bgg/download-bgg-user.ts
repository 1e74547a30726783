import type { ImportBatch } from "@lidlift/core/imports/batch";
import { withTempFile } from "../../../temp-files";
import { storeUpload } from "../files/uploads";
import type { Attempt } from "../jobs/attempt";
import { readBggUser } from "./read-bgg-user";

/** Stores the batches of `username` as an upload, to be previewed and imported like a file. Resolves to its id. */
export async function downloadBggUser(
	attempt: Attempt,
	username: string,
): Promise<string> {
	// The preview asks who the importer is only if no play links a player to the account.
	const batches: ImportBatch[] = [{ isMeUnknown: true }];
	for await (const batch of readBggUser(attempt, username)) batches.push(batch);
	const bytes = Buffer.from(JSON.stringify(batches));
	const upload = await withTempFile([bytes], (path) =>
		storeUpload(
			attempt.context.db,
			{ path, originalname: username, size: bytes.length },
			{ profileId: attempt.profileId, source: "bgg" },
		),
	);
	return upload.id;
}
