import { createContext, use } from "react";
import type { Billing } from "@lidlift/core/membership/billing";

export const BillingContext = createContext<Billing | undefined>(undefined);

/** The store that the app's entry handed in, if it handed in any. */
export function useBilling(): Billing | undefined {
	return use(BillingContext);
}
