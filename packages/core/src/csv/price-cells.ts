import { MAX_PRICE } from "../copies/collection";
import { CURRENCY_SYMBOLS, type Money } from "../copies/prices";
import { parseDecimal, parseWhole } from "./number-cells";

const CURRENCIES_BY_SYMBOL = new Map([
	...Object.entries(CURRENCY_SYMBOLS).map(
		([code, symbol]) => [symbol, code] as const,
	),
	...Object.entries({
		EURO: "EUR",
		EUROS: "EUR",
		US$: "USD",
		C$: "CAD",
		CA$: "CAD",
		A$: "AUD",
		AU$: "AUD",
		NZ$: "NZD",
		R$: "BRL",
		ZŁ: "PLN",
		KČ: "CZK",
	}),
]);
const MAX_CELL_LENGTH = 40;
// The amount may end in ",-", which means no cents.
const PRICE =
	/^([\p{L}\p{Sc}]*)\s*([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]+)?\s*([\p{L}\p{Sc}]*)\.?$/u;
/** Symbols that several currencies share, with no usual reading. */
const AMBIGUOUS_SYMBOL = /^(kr|fr)$/i;

/** The ISO 4217 code for "eur", "€" or "zł". */
export function parseCurrency(cell: string): string | null {
	const text = cell.trim().toUpperCase();
	return (
		CURRENCIES_BY_SYMBOL.get(text) ?? (/^[A-Z]{3}$/.test(text) ? text : null)
	);
}

/** "45.50", "45,50 €", "$1,200", "CHF 49.-". Three digits after a separator are thousands. */
export function parsePrice(cell: string): Money | null {
	const text = cell.normalize("NFKC").trim();
	const match = text.length <= MAX_CELL_LENGTH && PRICE.exec(text);
	if (!match) return null;
	const [, prefix = "", digits, suffix = ""] = match;
	const amount = parseWhole(digits) ?? parseDecimal(digits);
	if (amount === null || amount > MAX_PRICE) return null;
	// In "$45 CAD", the code decides.
	const unit = suffix || prefix;
	const currency = parseCurrency(unit);
	return currency || !unit || AMBIGUOUS_SYMBOL.test(unit)
		? { amount, currency }
		: null;
}
