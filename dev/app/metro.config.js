const config = require("@lidlift/mobile/metro.config");
const { forwardApi } = require("./forward-api");

// One origin for the app and its API, as in production, so that the session cookie works the same way.
module.exports = {
	...config,
	server: {
		...config.server,
		enhanceMiddleware: (...parts) =>
			forwardApi(
				process.env.LIDLIFT_API_URL,
				config.server.enhanceMiddleware(...parts),
			),
	},
};
