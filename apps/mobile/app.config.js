const { findServerUrl } = require("./plugins/server-url");

// iOS reads the same list from the server: see APP_LINK_PATHS in apps/server/src/serve-app-links.ts.
const ANDROID_LINK_PATHS = [
	{ path: "/household" },
	{ pathPrefix: "/nights/" },
	{ pathPrefix: "/s/" },
	{ pathPrefix: "/u/" },
];

/**
 * Extends app.json with the links to the server's host that open the app.
 * @param {import("expo/config").ConfigContext} context
 */
module.exports = function addAppLinks({ config }) {
	const host = findServerUrl()?.hostname;
	if (!host) return config;
	const intentFilter = {
		action: "VIEW",
		autoVerify: true,
		category: ["BROWSABLE", "DEFAULT"],
		data: ANDROID_LINK_PATHS.map((path) => ({
			scheme: "https",
			host,
			...path,
		})),
	};
	return {
		...config,
		ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
		android: { ...config.android, intentFilters: [intentFilter] },
	};
};
