const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");
const { requireServerUrl } = require("./server-url");

function checkServerUrl(config) {
	requireServerUrl();
	return config;
}

/** Fails prebuild without a server URL. The check is a mod, because the web build evaluates plugins too and needs no URL. */
module.exports = function withServerUrlCheck(config) {
	return withAndroidManifest(
		withInfoPlist(config, checkServerUrl),
		checkServerUrl,
	);
};
