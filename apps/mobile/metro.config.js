const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { requireServerUrl } = require("./plugins/server-url");

// The working directory, so that another entry's workspace can use this file as it is.
const config = getDefaultConfig(process.cwd());

config.resolver.assetExts.push("wasm");

config.transformer.getTransformOptions = async (
	_entries,
	{ dev, platform },
) => {
	// Xcode and Gradle bundle in an environment of their own, so the check during prebuild is not enough.
	if (!dev && platform !== "web") requireServerUrl();
	// Evaluates each module on first use, so that the first screen does not wait for the others.
	return {
		transform: { experimentalImportSupport: true, inlineRequires: true },
	};
};

// Both are written into modules as they are compiled, and Metro's cache key knows of neither.
config.cacheVersion = JSON.stringify([
	process.env.EXPO_PUBLIC_SERVER_URL,
	require("./app.json"),
]);

module.exports = withNativeWind(config, {
	input: path.join(__dirname, "global.css"),
	configPath: "tailwind.config.ts",
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
