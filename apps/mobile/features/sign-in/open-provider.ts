import { openAuthSessionAsync } from "expo-web-browser";
import { APP_RETURN_URL } from "@lidlift/core/sign-in/provider-return";
import { adoptSession } from "@/lib/session";

/** Signs in through the system's browser. Resolves to the error that the person came back with, if any. */
export async function openProvider(startUrl: string): Promise<string | null> {
	const result = await openAuthSessionAsync(
		`${startUrl}&from=app`,
		APP_RETURN_URL,
	);
	if (result.type !== "success") return null;

	// better-auth's Expo plugin hands over the session cookie, whose value is the signed token.
	const answer = new URL(result.url).searchParams;
	const token = answer.get("cookie")?.match(/session_token=([^;]+)/)?.[1];
	if (!token) return answer.get("error") ?? "failed";
	await adoptSession(decodeURIComponent(token));
	return null;
}
