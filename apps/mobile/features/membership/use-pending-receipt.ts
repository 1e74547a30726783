import { skipToken, useIsMutating, useQuery } from "@tanstack/react-query";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import type { Membership } from "@lidlift/core/membership/schemas";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { api } from "@/lib/api";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { usePull } from "@/lib/library/use-pull";
import { queryClient } from "@/lib/query-client";
import { toastFailure } from "@/lib/toast-failure";

interface PendingReceipt {
	/** A receipt from the store that the server has neither accepted nor refused. */
	receipt: string | null;
	loaded: boolean;
	/** Stores `receipt` on the device until the server decides on it. Rejects only with a final ApiError. */
	sendReceipt: (receipt: string) => Promise<void>;
}

export const REDEEM_MUTATION_KEY = ["redeem"];
const RETRY_QUERY_NAME = "receipt-retry";
const RETRY_INTERVAL_MS = 30_000;

function parseReceipt(stored: unknown): string | undefined {
	return typeof stored === "string" ? stored : undefined;
}

function announceMembership({ paidTwice }: Membership): void {
	if (paidTwice)
		return showToast(
			"Your household already had a membership. Cancel yours in the store, or it is paid for twice.",
			{ tone: "danger" },
		);
	haptic("success");
	showToast("You're a member now", { tone: "win" });
}

export function usePendingReceipt(): PendingReceipt {
	const pull = usePull();
	const { value, loaded, update } = useDeviceValue(
		"pending-receipt",
		parseReceipt,
	);

	async function sendReceipt(receipt: string) {
		update(() => receipt);
		try {
			// A first purchase starts a household, so queued edits must reach the personal shelf before it.
			await pull();
			const membership = await api.call(membershipRoutes.redeemReceipt, {
				body: { receipt },
			});
			await pull();
			update(() => null);
			announceMembership(membership);
			// Quotas and page limits follow the tier.
			void queryClient.invalidateQueries({
				type: "active",
				predicate: ({ queryKey }) => queryKey[0] !== RETRY_QUERY_NAME,
			});
		} catch (error) {
			if (!isFinalApiError(error)) return;
			update(() => null);
			throw error;
		}
	}

	return { receipt: value, loaded, sendReceipt };
}

/** Sends the pending receipt on mount, on reconnect, on focus and every `RETRY_INTERVAL_MS`. */
export function useReceiptRetry(): void {
	const { receipt, sendReceipt } = usePendingReceipt();
	const isRedeeming = useIsMutating({ mutationKey: REDEEM_MUTATION_KEY }) > 0;
	useQuery({
		queryKey: [RETRY_QUERY_NAME, receipt],
		queryFn:
			receipt && !isRedeeming
				? () => toastFailure(sendReceipt(receipt))
				: skipToken,
		refetchInterval: RETRY_INTERVAL_MS,
	});
}
