const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** On Android AsyncStorage holds 6 MB unless told otherwise, and 20,000 plays take about 20. */
module.exports = function withStorageSize(config, { megabytes }) {
	return withGradleProperties(config, (gradle) => {
		gradle.modResults = [
			...gradle.modResults.filter(({ key }) => key !== KEY),
			{ type: "property", key: KEY, value: String(megabytes) },
		];
		return gradle;
	});
};
