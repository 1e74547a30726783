import { z } from "zod";

// Other apps change over the years: flags are booleans or 0 and 1, and any field may be null or missing.
export const flag = z
	.unknown()
	.optional()
	.transform(
		(value) =>
			value === true || value === 1 || value === "true" || value === "1",
	);
export const text = z
	.unknown()
	.optional()
	.transform((value) =>
		typeof value === "string" || typeof value === "number" ? String(value) : "",
	);
export const number = text.transform((value) => Number(value) || 0);

export function listOf<Item extends z.ZodType>(
	item: Item,
): z.ZodType<z.output<Item>[]> {
	return z
		.array(item)
		.nullish()
		.transform((items) => items ?? []);
}
