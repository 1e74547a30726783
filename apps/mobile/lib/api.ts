import { ApiError } from "@lidlift/core/http/api-error";
import { createApiClient, type ApiClient } from "@lidlift/sync/api-client";
import { uploadFromDisk } from "./files/disk-upload";
import { serverUrl } from "./server-url";
import { expireSession, sessionState } from "./session/session-state";
import { tokenStore } from "./session/token-store";

const client = createApiClient({
	serverUrl,
	getToken: tokenStore?.read,
	uploadFromDisk,
});

const send: ApiClient["send"] = async (route, input, options) => {
	const askedAs = sessionState.get();
	try {
		return await client.send(route, input, options);
	} catch (error) {
		const expired =
			error instanceof ApiError &&
			error.status === 401 &&
			route.access !== "public";
		// A late refusal of an earlier session must not end the one that followed it.
		if (expired && sessionState.get() === askedAs) await expireSession();
		throw error;
	}
};

export const api: ApiClient = {
	send,
	call: (...request) => send(...request).then(({ data }) => data),
};
