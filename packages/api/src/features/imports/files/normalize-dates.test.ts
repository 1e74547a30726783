import { expect, it } from "vitest";
import { normalizeDates } from "./normalize-dates";

it.each([
	["14.03.2025 23:30:00", "2025-03-14 23:30:00"],
	["3/14/2025", "2025-03-14"],
	["25 March 2024", "2024-03-25"],
])('rewrites "%s" as "%s"', (playDate, expected) => {
	const backup = { plays: [{ playDate }] };
	normalizeDates(backup);
	expect(backup.plays).toEqual([{ playDate: expected }]);
});

it("throws for a date that has two readings", () => {
	expect(() => normalizeDates({ plays: [{ playedOn: "03/04/2025" }] })).toThrow(
		'"03/04/2025" can be read two ways',
	);
});
