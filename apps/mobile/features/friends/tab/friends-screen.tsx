import { useState, type ReactNode } from "react";
import { handlePrefix } from "@lidlift/core/friends/friendships";
import { limits } from "@lidlift/core/limits";
import { useNarrow } from "@lidlift/ui/lib/use-narrow";
import { Screen } from "@lidlift/ui/screen";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SearchField } from "@lidlift/ui/search-field";
import { FriendLinkButton } from "@/features/links/friend-link-button";
import { NotificationsButton } from "@/features/notifications/notifications-button";
import { useFriendList } from "@/features/people/friend-queries";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { useOnline } from "@/lib/library/use-online";
import { QueryFallback } from "../query-fallback";
import { FriendOverview } from "./friend-overview";
import { PeopleSearchResults } from "./people-search-results";
import { TonightLink } from "./tonight-link";

export function FriendsScreen(): ReactNode {
	const isNarrow = useNarrow();
	const isOnline = useOnline();
	const { data: list, error, refetch } = useFriendList();
	const [query, setQuery] = useState("");
	const prefix = handlePrefix(query);

	return (
		<Screen
			nav="tab"
			title="Friends"
			actions={
				<>
					<SyncIndicator />
					<NotificationsButton />
					<FriendLinkButton
						label={isNarrow ? "" : "My link"}
						aria-label="Share my link"
						icon="share-variant-outline"
						className={isNarrow ? "gap-0 px-3" : "gap-1.5 px-3"}
					/>
				</>
			}
		>
			{isOnline && list ? (
				<>
					<SearchField
						label="Find a friend"
						placeholder="Find a friend by @handle"
						maxLength={limits.nameLength}
						value={query}
						onChangeText={setQuery}
					/>
					{prefix ? (
						<PeopleSearchResults prefix={prefix} list={list} />
					) : (
						<FriendOverview list={list} onRefresh={refetch} />
					)}
				</>
			) : (
				<ScrollArea>
					{!isOnline && <TonightLink />}
					<QueryFallback error={error} onRetry={refetch} />
				</ScrollArea>
			)}
		</Screen>
	);
}
