import { getCalendars, getLocales } from "expo-localization";
import {
	DEFAULT_FORMAT_SETTINGS,
	setFormatSettings,
	type FormatSettings,
} from "@lidlift/core/formats";

function readSystemFormats(): FormatSettings {
	const [{ languageTag, decimalSeparator, digitGroupingSeparator }] =
		getLocales();
	// Null if a browser reports a language tag that Intl rejects.
	if (!decimalSeparator) return DEFAULT_FORMAT_SETTINGS;
	return {
		locale: languageTag,
		decimalSeparator,
		groupingSeparator: digitGroupingSeparator ?? "",
		uses24HourClock: () => getCalendars()[0].uses24hourClock,
	};
}

/** Makes core's formatters follow the system's region settings. */
export function applySystemFormats(): void {
	setFormatSettings(readSystemFormats);
}
