import { getPublicUrl } from "@/lib/public-url";
import { shareText } from "@/lib/share-text";

export function shareProfileLink(handle: string): Promise<void> {
	const url = getPublicUrl(`/u/${handle}`);
	return shareText(`Add me on Lidlift: ${url}`, "Link");
}
