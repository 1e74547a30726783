import { deleteSavedFiles } from "../files/save-file";
import { useReplica } from "./use-replica";

/** Returns a function that deletes the user's cache, queue, drafts, preferences and exported files. Call it before the session ends. */
export function useWipeDevice(): () => Promise<void> {
	const replica = useReplica();
	return async () => {
		await replica.wipe();
		deleteSavedFiles();
	};
}
