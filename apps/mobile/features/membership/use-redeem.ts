import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { Entitlement } from "@lidlift/core/membership/billing";
import { showToast } from "@lidlift/ui/lib/toast";
import { REDEEM_MUTATION_KEY, usePendingReceipt } from "./use-pending-receipt";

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
	const { sendReceipt } = usePendingReceipt();
	return useMutation({
		mutationKey: REDEEM_MUTATION_KEY,
		async mutationFn({ purpose, askStore }) {
			const entitlement = await askStore();
			if (entitlement) await sendReceipt(entitlement.receipt);
			else showToast(EMPTY_HANDED[purpose]);
		},
	});
}
