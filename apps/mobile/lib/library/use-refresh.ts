import { useCallback } from "react";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { showToast } from "@lidlift/ui/lib/toast";
import { queryClient } from "../query-client";
import { useReplica } from "./use-replica";

/** Returns a function that syncs the library and refetches the mounted queries, except those within their `staleTime`. */
export function useRefresh(): () => Promise<void> {
	const replica = useReplica();
	return useCallback(async () => {
		const [isSynced] = await Promise.all([
			replica.sync(),
			queryClient.refetchQueries({ type: "active", stale: true }),
		]);
		if (!isSynced)
			showToast(errorMessage(replica.getState().syncError), { tone: "danger" });
	}, [replica]);
}
