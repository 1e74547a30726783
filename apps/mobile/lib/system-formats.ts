import { getCalendars, getLocales } from "expo-localization";
import { setFormatSettings } from "@lidlift/core/formats";

/** Makes core's formatters follow the system's region settings. */
export function applySystemFormats(): void {
	const [{ languageTag, decimalSeparator, digitGroupingSeparator }] =
		getLocales();
	// Null if a browser reports a language tag that Intl rejects.
	if (!decimalSeparator) return;
	setFormatSettings({
		locale: languageTag,
		decimalSeparator,
		groupingSeparator: digitGroupingSeparator ?? "",
		uses24HourClock: () => getCalendars()[0].uses24hourClock,
	});
}
