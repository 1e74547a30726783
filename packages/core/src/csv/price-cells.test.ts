import { expect, test } from "vitest";
import { parsePrice } from "./price-cells";

test.each([
	["45.50", 45.5, null],
	["45,50 €", 45.5, "EUR"],
	["$1,200", 1200, "USD"],
	["1.234,56 EUR", 1234.56, "EUR"],
	["CHF 49.-", 49, "CHF"],
	["$45 CAD", 45, "CAD"],
	["120 zł", 120, "PLN"],
	["399 kr", 399, null],
	["0", 0, null],
])("parses %s", (cell, amount, currency) => {
	expect(parsePrice(cell)).toEqual({ amount, currency });
});

test.each(["", "gift", "-5", "10-20", "about 40", "1e12", "9999999999"])(
	"rejects '%s'",
	(cell) => {
		expect(parsePrice(cell)).toBeNull();
	},
);
