import { formatCount, getDecimalSeparator } from "../formats";
import type { CopyDetails } from "./collection";

export interface Money {
	amount: number;
	currency: string | null;
}

/** Other currencies are written with their code. */
export const CURRENCY_SYMBOLS: Readonly<Record<string, string>> = {
	EUR: "€",
	GBP: "£",
	USD: "$",
	JPY: "¥",
	INR: "₹",
	KRW: "₩",
};

/** "€55", "€3.06", "120 PLN". */
export function formatMoney({ amount, currency }: Money): string {
	const [units, cents] = amount.toFixed(2).split(".");
	const fraction = cents === "00" ? "" : getDecimalSeparator() + cents;
	const digits = formatCount(Number(units)) + fraction;
	if (!currency) return digits;
	const symbol = CURRENCY_SYMBOLS[currency];
	return symbol ? symbol + digits : `${digits} ${currency}`;
}

/** One total for each currency, the largest first. Nothing is converted. */
export function sumPrices(
	copies: readonly Pick<CopyDetails, "price" | "currency">[],
): Money[] {
	const totals = new Map<string | null, number>();
	for (const { price, currency } of copies)
		if (price !== null)
			totals.set(currency, (totals.get(currency) ?? 0) + price);
	return [...totals]
		.map(([currency, amount]) => ({ amount, currency }))
		.sort((a, b) => b.amount - a.amount);
}

/** What was paid for one game's copies, sold ones included. A preorder has had no chance to be played. */
export function sumGameCost(copies: readonly CopyDetails[]): Money[] {
	return sumPrices(copies.filter(({ status }) => status !== "preordered"));
}

/** "€3.06", or "€3.06 + $1.20". Undefined without a price or a play. */
export function formatCostPerPlay(
	cost: readonly Money[],
	playCount: number,
): string | undefined {
	if (cost.length === 0 || playCount === 0) return undefined;
	return cost
		.map(({ amount, currency }) =>
			formatMoney({ amount: amount / playCount, currency }),
		)
		.join(" + ");
}
