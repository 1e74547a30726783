import { z } from "zod";
import { formatCount } from "./formats";
import { limits } from "./limits";

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

export const id = z.guid("That id is not valid").toLowerCase();

export const idParams = z.object({ id });

export const instant = z.iso
	.datetime("That time is not valid")
	.refine((time) => time >= "1900", "That time is too long ago");

export const day = z.iso
	.date("That date does not exist")
	.refine(
		(date) => date >= "1900" && date < "2200",
		"Choose a date between 1900 and 2199",
	);

/** Text that is kept as typed. */
export function freeText(label: string, maxLength: number): z.ZodString {
	return z
		.string(`${label} must be text`)
		.max(
			maxLength,
			`${label} can have at most ${formatCount(maxLength)} characters`,
		)
		.refine(
			(text) => STORABLE.test(text),
			`${label} holds a character that can't be saved`,
		);
}

/** Trimmed text that can't be empty. */
export function shortText(
	label: string,
	maxLength: number = limits.nameLength,
): z.ZodString {
	return freeText(label, maxLength).trim().min(1, `${label} can't be empty`);
}

export function wholeNumber(label: string, min: number, max: number): z.ZodInt {
	const message = `${label} must be a whole number from ${min} to ${max}`;
	return z.int(message).min(min, message).max(max, message);
}

export const nothing = z.void();

export const pageQuery = z.object({
	cursor: freeText("The cursor", 300).optional(),
});

/** Present while more pages follow. */
export const nextCursor = z.string().optional();
