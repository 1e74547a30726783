import { afterEach, expect, test, vi } from "vitest";
import {
	DEFAULT_FORMAT_SETTINGS,
	formatCount,
	formatDate,
	setFormatSettings,
} from "./formats";
import { parseScore } from "./plays/parse-score";
import { formatScore } from "./plays/scores";

const GERMAN_SEPARATORS = { decimalSeparator: ",", groupingSeparator: "." };

function overrideSettings(overrides) {
	setFormatSettings({ ...DEFAULT_FORMAT_SETTINGS, ...overrides });
}

afterEach(() => {
	setFormatSettings(DEFAULT_FORMAT_SETTINGS);
	vi.unstubAllEnvs();
});

test.each([
	["en-GB", "4 March 2024"],
	["en-US", "March 4, 2024"],
	["de-DE", "4. März 2024"],
])("formats a day in %s", (locale, expected) => {
	overrideSettings({ locale });
	expect(formatDate("2024-03-04", "long")).toBe(expected);
});

test.each(["th-TH", "fa-IR"])("keeps the Gregorian year in %s", (locale) => {
	overrideSettings({ locale });
	expect(formatDate("2024-03-04", "long")).toContain("2024");
});

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
	"does not shift a day in %s",
	(timeZone) => {
		vi.stubEnv("TZ", timeZone);
		expect(formatDate("2024-03-04", "long")).toBe("4 March 2024");
	},
);

test("follows a change of time zone", () => {
	vi.stubEnv("TZ", "Europe/Lisbon");
	expect(formatDate("2024-03-04T19:04Z", "time")).toBe("19:04");
	vi.stubEnv("TZ", "America/Los_Angeles");
	expect(formatDate("2024-03-04T19:04Z", "time")).toBe("11:04");
});

test.each([
	[null, /^7:04\sPM$/],
	[true, /^19:04$/],
])("formats a US time when uses24HourClock is %s", (is24Hour, expected) => {
	overrideSettings({ locale: "en-US", uses24HourClock: () => is24Hour });
	expect(formatDate("2024-03-04T19:04", "time")).toMatch(expected);
});

test("formats a count with the configured separators", () => {
	overrideSettings(GERMAN_SEPARATORS);
	expect(formatCount(12_345.6)).toBe("12.345,6");
});

test("parses a score that was formatted with a decimal comma", () => {
	overrideSettings(GERMAN_SEPARATORS);
	expect(parseScore(formatScore(-1234.125))).toEqual({
		kind: "score",
		value: -1234.125,
	});
});
