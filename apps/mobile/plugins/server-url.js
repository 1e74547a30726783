const HTTPS_ORIGIN = /^https:\/\/[^\s/?#@]+\/?$/;

/** @returns {URL | undefined} EXPO_PUBLIC_SERVER_URL, if it is an https origin. */
function findServerUrl() {
	const url = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
	return HTTPS_ORIGIN.test(url) && URL.canParse(url) ? new URL(url) : undefined;
}

/** Throws unless EXPO_PUBLIC_SERVER_URL is an https origin: release builds block plain HTTP. */
function requireServerUrl() {
	if (!findServerUrl())
		throw new Error(
			"EXPO_PUBLIC_SERVER_URL must be an https origin, such as https://lidlift.example.com. " +
				"Set it in apps/mobile/.env, because Xcode does not inherit shell variables. See docs/store-builds.md.",
		);
}

module.exports = { findServerUrl, requireServerUrl };
