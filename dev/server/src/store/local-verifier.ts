import type { PurchaseVerifier } from "@lidlift/api/features/membership/purchase-verifier";
import { readReceipt } from "./local-receipt";

/** Accepts the receipts of the dev app's local store. */
export const localVerifier: PurchaseVerifier = {
	verify: async (receipt) => readReceipt(receipt),
};
