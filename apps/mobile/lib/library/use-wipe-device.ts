import { deleteUserFiles } from "../files/delete-user-files";
import { useSession } from "../session";
import { deleteTextDrafts } from "../text-drafts";
import { useReplica } from "./use-replica";

/** Returns a function that deletes the user's cache, queue, drafts, preferences and files. Call it before the session ends. */
export function useWipeDevice(): () => Promise<void> {
	const replica = useReplica();
	const { profile } = useSession();
	return async () => {
		await replica.wipe();
		await deleteTextDrafts(profile.id);
		await deleteUserFiles();
	};
}
