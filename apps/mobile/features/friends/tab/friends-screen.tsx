import { useState, type ReactNode } from "react";
import { handlePrefix } from "@lidlift/core/friends/friendships";
import { limits } from "@lidlift/core/limits";
import { Button } from "@lidlift/ui/button";
import { Screen } from "@lidlift/ui/screen";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SearchField } from "@lidlift/ui/search-field";
import { useFriendList } from "@/features/people/friend-queries";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { useOnline } from "@/lib/library/use-online";
import { useSession } from "@/lib/session";
import { QueryFallback } from "../query-fallback";
import { shareProfileLink } from "../share-profile-link";
import { FriendOverview } from "./friend-overview";
import { PeopleSearchResults } from "./people-search-results";
import { TonightLink } from "./tonight-link";

export function FriendsScreen(): ReactNode {
	const { handle } = useSession().profile;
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
					<Button
						label="My link"
						aria-label="Share my link"
						icon="share-variant-outline"
						onPress={() => shareProfileLink(handle)}
						className="gap-1.5 px-3"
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
