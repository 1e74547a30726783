import { PROFILE_HEADER, SERVER_TIME_HEADER } from "@lidlift/core/http/headers";
import { NoConnection, type ApiClient } from "./api-client";
import type { ServerClock } from "./queue/server-clock";

export type Send = ApiClient["send"];

/** Requests in one person's name, whose answers set the clock. */
export function sendAs(
	profileId: string,
	api: ApiClient,
	clock: ServerClock,
	signal: AbortSignal,
): Send {
	return async (route, input, options) => {
		const response = await api.send(route, input, {
			...options,
			signal,
			headers: { ...options?.headers, [PROFILE_HEADER]: profileId },
		});
		const serverTime = Number(
			response.headers[SERVER_TIME_HEADER.toLowerCase()],
		);
		// A Wi-Fi sign-in page answers 200 to anything. That must not pass for an acknowledgement.
		if (!serverTime) throw new NoConnection("The answer is not Lidlift's");
		clock.observe(serverTime);
		return response;
	};
}
