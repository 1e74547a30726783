import { openAuthSessionAsync } from "expo-web-browser";
import { APP_RETURN_URL } from "@lidlift/core/sign-in/provider-return";
import { adoptSession } from "@/lib/session";
import type { ProviderReturn } from "./provider-return";

/** Signs in through the system's browser. The result is empty after a success or a cancellation. */
export async function openProvider(startUrl: string): Promise<ProviderReturn> {
	const result = await openAuthSessionAsync(
		`${startUrl}&from=app`,
		APP_RETURN_URL,
	);
	if (result.type !== "success") return {};

	// better-auth's Expo plugin hands over the session cookie, whose value is the signed token.
	const query = new URL(result.url).searchParams;
	const token = query.get("cookie")?.match(/session_token=([^;]+)/)?.[1];
	if (!token)
		return {
			error: query.get("error") ?? "failed",
			codeSentTo: query.get("codeSentTo") ?? undefined,
			linkToken: query.get("linkToken") ?? undefined,
		};
	await adoptSession(decodeURIComponent(token));
	return {};
}
