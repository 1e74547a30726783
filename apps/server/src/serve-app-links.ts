import { Router, type RequestHandler } from "express";
import type { Settings } from "@lidlift/env/settings";

/** Android reads the same list from its manifest: see apps/mobile/app.config.js. */
export const APP_LINK_PATHS = ["/household", "/nights/*", "/s/*", "/u/*"];

function getAppleAssociation({
	APPLE_TEAM_ID,
	IOS_BUNDLE_ID,
}: Settings): object | undefined {
	if (!IOS_BUNDLE_ID) return undefined;
	const appIDs = [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`];
	const components = APP_LINK_PATHS.map((path) => ({ "/": path }));
	return { applinks: { details: [{ appIDs, components }] } };
}

function getAssetLinks({
	ANDROID_PACKAGE,
	ANDROID_CERT_FINGERPRINTS,
}: Settings): object | undefined {
	if (!ANDROID_PACKAGE) return undefined;
	const target = {
		namespace: "android_app",
		package_name: ANDROID_PACKAGE,
		sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
	};
	return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}

/** Without `content`, responds with 404, since the web app's fallback would send HTML. */
function sendJson(content: object | undefined): RequestHandler {
	return (_request, response) => {
		if (content) response.json(content);
		else response.sendStatus(404);
	};
}

/** The files by which iOS and Android verify that this host's links may open the app. */
export function serveAppLinks(settings: Settings): Router {
	return Router()
		.get(
			"/.well-known/apple-app-site-association",
			sendJson(getAppleAssociation(settings)),
		)
		.get("/.well-known/assetlinks.json", sendJson(getAssetLinks(settings)));
}
