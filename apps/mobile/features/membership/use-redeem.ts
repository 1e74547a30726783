import type { Entitlement } from "@lidlift/core/billing";
import { membershipRoutes } from "@lidlift/core/routes/membership";
import { NoConnection } from "@lidlift/sync/api-client";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import {
	useMutation,
	useQueryClient,
	type UseMutationResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";

interface StoreVisit {
	purpose: "buy" | "restore";
	askStore: () => Promise<Entitlement | null>;
}

const EMPTY_HANDED = {
	buy: "Purchase cancelled. You were not charged.",
	restore: "The store has no purchase to restore",
};

/** Gets a receipt from the store, and has the server verify it. */
export function useRedeem(): UseMutationResult<void, Error, StoreVisit> {
	const pull = usePull();
	const queryClient = useQueryClient();
	return useMutation({
		async mutationFn({ purpose, askStore }) {
			const entitlement = await askStore();
			if (!entitlement) return showToast(EMPTY_HANDED[purpose]);

			// A first purchase starts a household, so waiting edits must reach the personal shelf before it.
			await pull();
			await api
				.call(membershipRoutes.redeemReceipt, { body: entitlement })
				.catch((cause: unknown) => {
					if (!(cause instanceof NoConnection)) throw cause;
					throw new Error(
						"You're offline. The store has your purchase: restore it once you're connected.",
						{ cause },
					);
				});
			await pull();
			haptic("success");
			showToast("You're a member now", { tone: "win" });
		},
		// Quotas and page limits follow the tier.
		onSettled: () => void queryClient.invalidateQueries({ type: "active" }),
	});
}
