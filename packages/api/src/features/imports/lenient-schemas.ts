import { z } from "zod";

function toText(value: unknown): string {
	return typeof value === "string" || typeof value === "number"
		? String(value)
		: "";
}

// Other apps change over the years: flags are booleans or 0 and 1, and any field may be null or missing.
export const flag = z.transform(
	(value: unknown) =>
		value === true || value === 1 || value === "true" || value === "1",
);
export const text = z.transform((value: unknown) => toText(value).normalize());
export const number = z.transform(
	(value: unknown) => Number(toText(value)) || 0,
);

export function createListSchema<Item extends z.ZodType>(
	item: Item,
): z.ZodType<z.output<Item>[]> {
	return z
		.array(item)
		.nullish()
		.transform((items) => items ?? []);
}
