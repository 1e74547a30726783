import { copies, type CopyDetails } from "@lidlift/core/copies/collection";
import { parseCurrency, parsePrice } from "@lidlift/core/csv/price-cells";
import { formatDecimal } from "@lidlift/core/formats";

/** The price and currency are text, so that they stay as typed. */
export type CopyValues = Omit<CopyDetails, "price" | "currency"> & {
	price: string;
	currency: string;
};
export type CopyErrors = Partial<Record<keyof CopyValues, string>>;

export function toCopyValues(
	details: CopyDetails,
	defaultCurrency: string,
): CopyValues {
	const { price, currency } = details;
	return price === null
		? { ...details, price: "", currency: defaultCurrency }
		: {
				...details,
				price: formatDecimal(price, Number.isInteger(price) ? 0 : 2),
				currency: currency ?? "",
			};
}

export function parseCopyValues(values: CopyValues): {
	details?: CopyDetails;
	errors?: CopyErrors;
} {
	const money = parsePrice(values.price);
	if (!money && values.price.trim())
		return {
			errors: { price: `Enter an amount, such as ${formatDecimal(45.5, 2)}` },
		};
	const typedCurrency =
		parseCurrency(values.currency) ?? (values.currency.trim() || null);
	const { data, error } = copies
		.createSchema()
		.omit({ gameId: true })
		.safeParse({
			...values,
			price: money?.amount ?? null,
			currency: money && (money.currency ?? typedCurrency),
		});
	if (!error) return { details: data };
	return {
		errors: Object.fromEntries(
			error.issues.map(({ path, message }) => [path[0], message]),
		),
	};
}
