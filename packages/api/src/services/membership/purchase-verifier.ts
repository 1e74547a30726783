export interface PurchaseVerifier {
	/** Resolves to null for a receipt that the store does not know. */
	verify(
		receipt: string,
	): Promise<{ purchaseId: string; renewsAt: Date } | null>;
}
