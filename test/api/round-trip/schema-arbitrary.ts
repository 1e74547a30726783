import fc from "fast-check";
import { z } from "zod";

/** Strings that need CSV escaping, list escaping or formula escaping, or that parse as another type. */
export const textArbitrary = fc.constantFrom(
	"=1+1",
	"'quoted",
	"'=x",
	"-5",
	"a|b",
	"c\\d",
	'say "hi"',
	"x; y, z",
	"k: v",
	"Zoë",
	"花火",
	"011",
	"constructor",
);
const whitespaceArbitrary = fc.constantFrom("\n", " ", "\t", "\r\n");
const multilineTextArbitrary = fc
	.tuple(
		fc.array(fc.oneof(textArbitrary, whitespaceArbitrary), { maxLength: 4 }),
		textArbitrary,
	)
	.map(([prefixes, suffix]) => prefixes.join("") + suffix);

const ARBITRARIES_BY_FORMAT = {
	uuid: fc.uuid(),
	date: fc.constantFrom("2026-04-05", "2026-04-16", "1999-12-31"),
	"date-time": fc.constantFrom("2026-04-05T19:30:00.000Z"),
};

/** For fields whose refinement accepts no general text. */
const ARBITRARIES_BY_FIELD = {
	timeZone: fc.constantFrom("UTC", "Europe/Oslo", "America/St_Johns"),
};

// fast-check retries a filter without limit.
const MAX_REJECTION_COUNT = 10_000;

function createStringArbitrary({ format, pattern, maxLength }) {
	if (format in ARBITRARIES_BY_FORMAT) return ARBITRARIES_BY_FORMAT[format];
	if (pattern) return fc.stringMatching(new RegExp(pattern));
	// A refinement is not part of the JSON Schema. The only unbounded string is a cover's address.
	if (!maxLength) return fc.constant("https://cf.geekdo-images.com/cover.jpg");
	return maxLength > 1_000 ? multilineTextArbitrary : textArbitrary;
}

function createNumberArbitrary({
	type,
	minimum = -Infinity,
	maximum = Infinity,
}) {
	const scale = type === "integer" ? 1 : 10;
	return fc
		.integer({
			min: Math.ceil(Math.max(minimum, -9_999) * scale),
			max: Math.floor(Math.min(maximum, 9_999) * scale),
		})
		.map((value) => value / scale);
}

function createArbitrary(node) {
	if (node.enum) return fc.constantFrom(...node.enum);
	if ("const" in node) return fc.constant(node.const);
	if (Array.isArray(node.type))
		return createArbitrary({
			anyOf: node.type.map((type) => ({ ...node, type })),
		});
	if (node.anyOf)
		return fc.oneof(
			...node.anyOf.map((option) => ({
				arbitrary: createArbitrary(option),
				weight: option.type === "null" ? 1 : 3,
			})),
		);
	switch (node.type) {
		case "null":
			return fc.constant(null);
		case "boolean":
			return fc.boolean();
		case "string":
			return createStringArbitrary(node);
		case "integer":
		case "number":
			return createNumberArbitrary(node);
		case "array":
			return (
				fc
					.uniqueArray(createArbitrary(node.items), {
						minLength: node.minItems,
						maxLength: 3,
					})
					// A list of integers is a set of player counts, which forms save in ascending order.
					.map((items) =>
						node.items.type === "integer"
							? items.toSorted((a, b) => Number(a) - Number(b))
							: items,
					)
			);
		case "object":
			return fc.record(
				Object.fromEntries(
					Object.entries(node.properties).map(([field, child]) => [
						field,
						ARBITRARIES_BY_FIELD[field] ?? createArbitrary(child),
					]),
				),
				{ noNullPrototype: true },
			);
		default:
			throw new Error(
				`No arbitrary for the JSON Schema ${JSON.stringify(node)}`,
			);
	}
}

/** Generates a value for every field of `schema`, so a new field is covered without a change here. Referenced ids are random. */
export function createSchemaArbitrary(
	schema: z.ZodType,
	validateRecord?: (fields) => void,
) {
	let rejectionCount = 0;
	return createArbitrary(z.toJSONSchema(schema, { io: "input" })).filter(
		(fields) => {
			try {
				schema.parse(fields);
				validateRecord?.(fields);
				rejectionCount = 0;
				return true;
			} catch (error) {
				if (++rejectionCount > MAX_REJECTION_COUNT) throw error;
				return false;
			}
		},
	);
}
