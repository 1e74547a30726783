import type { ShareLink } from "./schemas";

/** A friend link also works without its token, which only discloses the owner's display name. */
export function getLinkPath(
	{ kind, token }: Pick<ShareLink, "kind" | "token">,
	ownerHandle: string,
): string {
	return kind === "friend"
		? `/u/${ownerHandle}?invite=${token}`
		: `/s/${token}`;
}
