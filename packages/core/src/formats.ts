import dayjs from "dayjs";

export interface FormatSettings {
	/** A BCP 47 tag. */
	locale: string;
	decimalSeparator: string;
	groupingSeparator: string;
	/** Returns null to use the locale's convention. */
	uses24HourClock: () => boolean | null;
}

/** The server keeps these. The app replaces them with the system's before its first screen. */
export const DEFAULT_FORMAT_SETTINGS: FormatSettings = {
	locale: "en-GB",
	decimalSeparator: ".",
	groupingSeparator: ",",
	uses24HourClock: () => null,
};

const DATE_STYLES = {
	long: { day: "numeric", month: "long", year: "numeric" },
	medium: { day: "numeric", month: "short", year: "numeric" },
	weekday: { weekday: "short", day: "numeric", month: "long" },
	weekdayWithYear: {
		weekday: "short",
		day: "numeric",
		month: "long",
		year: "numeric",
	},
	weekdayOnly: { weekday: "short" },
	dayAndMonth: { day: "numeric", month: "long" },
	monthAndYear: { month: "long", year: "numeric" },
	month: { month: "short" },
	time: { hour: "numeric", minute: "2-digit" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

let settings: FormatSettings | (() => FormatSettings) = DEFAULT_FORMAT_SETTINGS;
// Constructing a formatter costs far more than using one.
const dateFormatters = new Map<DateStyle, Intl.DateTimeFormat>();

/** A function is called when a setting is first needed, which many first screens avoid. */
export function setFormatSettings(newSettings: typeof settings): void {
	settings = newSettings;
	dateFormatters.clear();
}

function getSettings(): FormatSettings {
	if (typeof settings === "function") settings = settings();
	return settings;
}

function createDateFormatter(style: DateStyle): Intl.DateTimeFormat {
	const uses24HourClock =
		style === "time" ? getSettings().uses24HourClock() : null;
	return new Intl.DateTimeFormat(getSettings().locale, {
		...DATE_STYLES[style],
		...(uses24HourClock !== null && {
			hourCycle: uses24HourClock ? "h23" : "h12",
		}),
		// Stats are grouped by Gregorian month, and all other figures have Latin digits.
		calendar: "gregory",
		numberingSystem: "latn",
		timeZone: "UTC",
	});
}

/** `value` is a `Day`, an ISO instant or epoch milliseconds. An instant is shown in the current time zone. */
export function formatDate(value: string | number, style: DateStyle): string {
	const formatter = dateFormatters.get(style) ?? createDateFormatter(style);
	dateFormatters.set(style, formatter);
	// The local time is formatted as UTC, because a cached formatter would not follow a change of time zone.
	return formatter.format(
		new Date(dayjs(value).format("YYYY-MM-DDTHH:mm:ss[Z]")),
	);
}

export function getDecimalSeparator(): string {
	return getSettings().decimalSeparator;
}

/** "1234.5", without grouping: for scores, ratings and editable values. */
export function formatDecimal(value: number, fractionDigits?: number): string {
	const text =
		fractionDigits === undefined
			? String(value)
			: value.toFixed(fractionDigits);
	return text.replace(".", getDecimalSeparator);
}

/** "12,345.6". Not Intl.NumberFormat, which ignores separators that the user set apart from the region. */
export function formatCount(count: number): string {
	return formatDecimal(count).replace(/\d+/, (integerDigits) =>
		integerDigits.replace(
			/\B(?=(\d{3})+$)/g,
			() => getSettings().groupingSeparator,
		),
	);
}
