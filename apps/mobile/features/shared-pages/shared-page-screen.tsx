import { useQuery } from "@tanstack/react-query";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import { getLinkPath } from "@lidlift/core/links/link-path";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { PublicScreen } from "@/features/links/public-screen";
import { getSharedContentQuery } from "@/features/links/shared-content-query";
import { SharedNightPage } from "@/features/nights/shared/shared-night-page";
import { RequestFallback } from "@/lib/request-fallback";
import { SharedGamesPage } from "./shared-games-page";

/** The target of a shared link, /s/[token]. */
export function SharedPageScreen(): ReactNode {
	const { token } = useLocalSearchParams<{ token: string }>();
	const {
		data: content,
		error,
		refetch,
	} = useQuery(getSharedContentQuery(token));

	if (isFinalApiError(error)) {
		return (
			<PublicScreen title="This link no longer works" scroll>
				<EmptyState
					icon="link-off"
					title="This link no longer works"
					message="Ask the person who sent it for a new one."
				>
					<Button label="Open Lidlift" href="/" follow={router.replace} />
				</EmptyState>
			</PublicScreen>
		);
	}
	if (!content) {
		return (
			<PublicScreen title="Shared link" scroll>
				<RequestFallback error={error} onRetry={refetch} />
			</PublicScreen>
		);
	}
	switch (content.kind) {
		case "shelf":
		case "wishlist":
			return <SharedGamesPage list={content} />;
		case "night":
			return <SharedNightPage token={token} night={content} />;
		case "friend":
			return (
				<Redirect
					href={getLinkPath({ kind: "friend", token }, content.owner.handle)}
				/>
			);
	}
}
