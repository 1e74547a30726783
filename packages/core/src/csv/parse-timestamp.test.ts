import { expect, test } from "vitest";
import { parseTimestamp } from "./parse-timestamp";

test.each([
	"2026-04-16T19:30:00.000Z",
	"2026-04-16t19:30:00z",
	"2026-04-16 19:30:00",
	"2026-04-16T21:30:00+02:00",
	"2026-04-16T21:30:00+0200",
])("converts %s to UTC", (text) => {
	expect(parseTimestamp(text)).toBe("2026-04-16T19:30:00.000Z");
});

test.each(["", "yesterday", "2026-02-30T19:30:00Z", "1800-01-01T00:00:00Z"])(
	"returns null for %j",
	(text) => {
		expect(parseTimestamp(text)).toBeNull();
	},
);
