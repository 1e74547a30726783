import { expect, test } from "vitest";
import { formatCount } from "./formats";

test.each([
	[0, "0"],
	[999, "999"],
	[1000, "1,000"],
	[1234567, "1,234,567"],
	[-1500, "-1,500"],
	[1234.5, "1,234.5"],
])("formatCount(%d) is %s", (count, expected) => {
	expect(formatCount(count)).toBe(expected);
});
