import { z } from "zod";

const LENGTH = 13;

function checksOut(digits: string): boolean {
	const sum = [...digits].reduce(
		(total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
		0,
	);
	return sum % 10 === 0;
}

/** An EAN-13 or UPC-A, kept as 13 digits so that both spellings of a code are one. */
export const barcode = z
	.string("A barcode has 12 or 13 digits")
	.overwrite((text) => text.replace(/[\s-]/g, ""))
	.regex(/^\d{12,13}$/, { error: "A barcode has 12 or 13 digits", abort: true })
	.overwrite((digits) => digits.padStart(LENGTH, "0"))
	.refine(checksOut, "That is not a valid barcode. Check the digits.");
