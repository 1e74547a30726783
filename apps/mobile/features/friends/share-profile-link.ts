import { serverUrl } from "@/lib/server-url";
import { shareText } from "@/lib/share-text";

export function shareProfileLink(handle: string): Promise<void> {
	const origin = serverUrl || globalThis.location?.origin;
	return shareText(`Add me on Lidlift: ${origin}/u/${handle}`, "Link");
}
