import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { getSharedContentQuery } from "@/features/links/shared-content-query";

const FRIEND_LINK_PATH = /^\/u\/(\w{2,30})(?:\?|$)/;
const INVITE_TOKEN = /[?&]invite=(\w+)/;

/** The owner of the friend link that led to sign-in: their display name, or their handle if the link has no valid token. */
export function useInviterName(): string | undefined {
	const destination = String(useLocalSearchParams().next);
	const handle = FRIEND_LINK_PATH.exec(destination)?.[1]?.toLowerCase();
	const token = INVITE_TOKEN.exec(destination)?.[1];
	const { data: content } = useQuery({
		...getSharedContentQuery(token ?? ""),
		enabled: handle !== undefined && token !== undefined,
	});
	if (!handle) return undefined;
	return content?.kind === "friend" && content.owner.handle === handle
		? content.owner.displayName
		: `@${handle}`;
}
