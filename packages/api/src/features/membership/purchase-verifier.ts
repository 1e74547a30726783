import { withTimeout } from "@lidlift/core/with-timeout";

export interface VerifiedPurchase {
	/** The store's id for the subscription, which stays the same through renewals. */
	purchaseId: string;
	/** When the time paid for ends. */
	renewsAt: Date;
}

/** The server's side of a store. */
export interface PurchaseVerifier {
	/** Resolves to null for a receipt that the store does not know, and rejects when the store can't be asked. */
	verify(receipt: string): Promise<VerifiedPurchase | null>;
}

// Below the app's request timeout. It also keeps one receipt from blocking the renewal job.
const VERIFY_TIMEOUT_MS = 20_000;

export function verifyWithTimeout(
	verifier: PurchaseVerifier,
	receipt: string,
): Promise<VerifiedPurchase | null> {
	return withTimeout(verifier.verify(receipt), VERIFY_TIMEOUT_MS);
}
