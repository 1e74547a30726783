import { useCallback } from "react";
import { queryClient } from "../query-client";
import { showErrorToast } from "../toast-failure";
import { useReplica } from "./use-replica";

/** Returns a function that syncs the library and refetches the mounted queries, except those within their `staleTime`. */
export function useRefresh(): () => Promise<void> {
	const replica = useReplica();
	return useCallback(async () => {
		const [isSynced] = await Promise.all([
			replica.sync(),
			queryClient.refetchQueries({ type: "active", stale: true }),
		]);
		if (!isSynced) showErrorToast(replica.getState().syncError);
	}, [replica]);
}
