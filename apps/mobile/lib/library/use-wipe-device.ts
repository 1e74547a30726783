import { clearCoverCache } from "../files/cover-cache";
import { clearRulebookCache } from "../files/rulebook-cache";
import { deleteSavedFiles } from "../files/save-file";
import { useSession } from "../session";
import { deleteTextDrafts } from "../text-drafts";
import { useReplica } from "./use-replica";

/** Returns a function that deletes the user's cache, queue, drafts, preferences and exported files. Call it before the session ends. */
export function useWipeDevice(): () => Promise<void> {
	const replica = useReplica();
	const { profile } = useSession();
	return async () => {
		await replica.wipe();
		await deleteTextDrafts(profile.id);
		deleteSavedFiles();
		await clearCoverCache();
		await clearRulebookCache();
	};
}
