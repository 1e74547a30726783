import { serverUrl } from "./server-url";

/** The absolute URL of `path` in the web app, for links that leave the device. */
export function getPublicUrl(path: string): string {
	// `serverUrl` is empty when the page and the API share an origin.
	return `${serverUrl || globalThis.location?.origin}${path}`;
}
