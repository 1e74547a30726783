export interface Plan {
	id: string;
	name: string;
	/** As the store words it, with its currency. */
	price: string;
	period: "month" | "year";
}

/** The store's proof of payment. Only the server's verifier decides what it is worth. */
export interface Entitlement {
	receipt: string;
}

/** The app's side of a store. A failure rejects with a message fit for the screen. */
export interface Billing {
	getPlans(): Promise<Plan[]>;
	/** Resolves to null when the person cancels. */
	purchase(planId: string): Promise<Entitlement | null>;
	/** Asks the store for an earlier purchase. */
	restore(): Promise<Entitlement | null>;
	/** The purchase that this device already knows of. */
	getEntitlement(): Promise<Entitlement | null>;
}
