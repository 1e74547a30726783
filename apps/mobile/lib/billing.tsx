import { createContext, use } from "react";
import type { Billing } from "@lidlift/core/membership/billing";
import { withTimeout } from "@lidlift/core/with-timeout";

export const BillingContext = createContext<Billing | undefined>(undefined);

/** The store that the app's entry handed in, if it handed in any. */
export function useBilling(): Billing | undefined {
	return use(BillingContext);
}

const STORE_TIMEOUT_MS = 30_000;

/** For store calls that are safe to repeat. Not for `purchase`, whose late result is a charge. */
export function withStoreTimeout<Result>(
	storeCall: Promise<Result>,
): Promise<Result> {
	return withTimeout(storeCall, STORE_TIMEOUT_MS, "The store isn't answering");
}
