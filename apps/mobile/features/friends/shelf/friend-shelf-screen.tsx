import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { ApiError } from "@lidlift/core/http/api-error";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { IconButton } from "@lidlift/ui/icon-button";
import { useHardwareBack } from "@lidlift/ui/lib/use-hardware-back";
import { Screen } from "@lidlift/ui/screen";
import { SearchField } from "@lidlift/ui/search-field";
import {
	useFriendList,
	useFriendShelf,
} from "@/features/people/friend-queries";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useOnline } from "@/lib/library/use-online";
import { openTab } from "@/lib/open-tab";
import { QueryFallback } from "../query-fallback";
import { useSplitLayout } from "../split-layout";
import { FriendMenu } from "./friend-menu";
import { FriendShelf } from "./friend-shelf";
import { FriendShelfSkeleton } from "./friend-shelf-skeleton";
import { ShareOverlapButton } from "./share-overlap-button";
import { useFriendShelfView } from "./use-friend-shelf-view";

/** 403 for a profile that is not a friend, and 400 for a malformed id in the URL. */
function isNotFriendsError(error: Error | null): boolean {
	return error instanceof ApiError && [400, 403].includes(error.status);
}

function NotFriendsScreen(): ReactNode {
	return (
		<Screen title="Friend" backTo="/friends" scroll>
			<EmptyState
				icon="lock-outline"
				title="This shelf is for friends"
				message="You're not friends with this person. Once you are, you'll see the games you both own."
			>
				<Button label="Go to Friends" href="/friends" follow={openTab} />
			</EmptyState>
		</Screen>
	);
}

export function FriendShelfScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const isOnline = useOnline();
	const isSplit = useSplitLayout();
	const friendList = useFriendList();
	const theirShelf = useFriendShelf(id);
	const myShelf = useLoadState("shelf");
	const cachedProfile = useLibrary(({ people }) => people.get(id));
	const { view, updateView } = useFriendShelfView();
	const [isSearchOpen, setSearchOpen] = useState(view.query !== "");

	function toggleSearch() {
		setSearchOpen(!isSearchOpen);
		updateView({ query: "" });
	}
	useHardwareBack(isSearchOpen ? toggleSearch : undefined);

	if (isNotFriendsError(theirShelf.error)) return <NotFriendsScreen />;

	const friend =
		friendList.data?.friends.find((item) => item.id === id) ?? cachedProfile;
	const screenProps = {
		title: friend?.displayName ?? "Friend",
		subtitle: friend && `@${friend.handle}`,
		backTo: "/friends",
		width: isSplit ? "regular" : "narrow",
	} as const;

	if (!isOnline || !friend || !theirShelf.data || !myShelf.ready) {
		return (
			<Screen {...screenProps} scroll>
				<QueryFallback
					error={theirShelf.error ?? friendList.error ?? myShelf.error}
					onRetry={() =>
						Promise.all([theirShelf.refetch(), friendList.refetch()])
					}
					skeleton={<FriendShelfSkeleton />}
				/>
			</Screen>
		);
	}

	return (
		<Screen
			{...screenProps}
			actions={
				<>
					<IconButton
						icon={isSearchOpen ? "close" : "magnify"}
						label={isSearchOpen ? "Close search" : "Search"}
						onPress={toggleSearch}
						className="-mr-2"
					/>
					<ShareOverlapButton friend={friend} theirGames={theirShelf.data} />
					<FriendMenu friend={friend} />
				</>
			}
		>
			{isSearchOpen && (
				<SearchField
					label="Search these games"
					value={view.query}
					onChangeText={(query) => updateView({ query })}
					autoFocus={view.query === ""}
				/>
			)}
			<FriendShelf
				friend={friend}
				theirGames={theirShelf.data}
				isSearchOpen={isSearchOpen}
				view={view}
				updateView={updateView}
			/>
		</Screen>
	);
}
