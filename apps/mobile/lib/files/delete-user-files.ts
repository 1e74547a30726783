import { clearCoverCache } from "./cover-cache";
import { deletePickedFiles } from "./picked-files";
import { clearRulebookCache } from "./rulebook-cache";
import { deleteSavedFiles } from "./save-file";

/** Deletes every file that the app wrote for the user. Queued photos are data URIs, so no unsent edit needs one. */
export async function deleteUserFiles(): Promise<void> {
	deleteSavedFiles();
	deletePickedFiles();
	await clearCoverCache();
	await clearRulebookCache();
}
