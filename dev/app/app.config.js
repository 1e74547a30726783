const { expo } = require("@lidlift/mobile/app.json");

// Expo Go and the browser need none of the native build's settings.
module.exports = {
	name: expo.name,
	slug: expo.slug,
	version: expo.version,
	scheme: expo.scheme,
	platforms: expo.platforms,
	orientation: expo.orientation,
	userInterfaceStyle: expo.userInterfaceStyle,
	icon: "../../apps/mobile/assets/icon.png",
	web: { ...expo.web, favicon: "../../apps/mobile/assets/favicon.png" },
	plugins: [["expo-router", { sitemap: false }]],
};
