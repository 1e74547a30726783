interface LocalPurchase {
	purchaseId: string;
	renewsAt: Date;
}

/** Stands for a store's signature. It tells a made-up or altered receipt from an issued one, and protects nothing. */
function seal(text: string): string {
	let sum = 7;
	for (const character of text)
		sum = (sum * 131 + character.charCodeAt(0)) % 1_000_000_007;
	return `${text}:${sum}`;
}

export function issueReceipt({ purchaseId, renewsAt }: LocalPurchase): string {
	return seal(`${purchaseId}:${renewsAt.getTime()}`);
}

export function readReceipt(receipt: string): LocalPurchase | null {
	const [purchaseId = "", time] = receipt.split(":");
	const purchase = { purchaseId, renewsAt: new Date(Number(time)) };
	return issueReceipt(purchase) === receipt ? purchase : null;
}
