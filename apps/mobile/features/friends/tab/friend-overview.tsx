import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import type { FriendList } from "@lidlift/core/friends/schemas";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import { countGames } from "@lidlift/core/shelf/game-groups";
import { plural } from "@lidlift/core/words";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SectionLabel } from "@lidlift/ui/section-label";
import { FriendLinkButton } from "@/features/links/friend-link-button";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { OverlapIllustration } from "../overlap/overlap-illustration";
import { SplitLayout, useSplitLayout } from "../split-layout";
import { useSharedPlayTallies } from "../use-shared-play-tallies";
import { FriendRow } from "./friend-row";
import { PendingSection } from "./pending-section";
import { TonightLink } from "./tonight-link";

interface FriendOverviewProps {
	list: FriendList;
	onRefresh: () => Promise<unknown>;
}

function NoFriends(): ReactNode {
	const { handle } = useSession().profile;
	return (
		<EmptyState
			art={<OverlapIllustration />}
			title="See what you both own"
			message={`Find a friend by their handle, or let them find @${handle}. Friends see your owned games, never your wishlist, ratings or private notes.`}
		>
			<FriendLinkButton
				label="Invite a friend"
				icon="share-variant-outline"
				variant="primary"
			/>
		</EmptyState>
	);
}

export function FriendOverview({
	list,
	onRefresh,
}: FriendOverviewProps): ReactNode {
	const isSplit = useSplitLayout();
	const sharedPlays = useSharedPlayTallies();
	const shelf = useLibrary((library) => library.shelf);
	const games = useLibrary((library) => library.games);
	const myGameCount = countGames(
		listShelfCopies({ shelf, games }, "owned"),
	).games;
	const refresh = useMutation({ mutationFn: () => onRefresh() });

	const actionItems = (
		<>
			<TonightLink />
			<PendingSection list={list} direction="received" />
		</>
	);
	const sentItems = <PendingSection list={list} direction="sent" />;

	return (
		<SplitLayout
			sidebar={
				isSplit && (
					<>
						{actionItems}
						{sentItems}
					</>
				)
			}
		>
			<ScreenList
				data={list.friends}
				renderItem={({ item }) => (
					<FriendRow
						friend={item}
						myGameCount={myGameCount}
						sharedPlays={sharedPlays.get(item.id)}
					/>
				)}
				ListHeaderComponent={
					<View className="gap-5">
						{!isSplit && actionItems}
						{list.friends.length > 0 && (
							<SectionLabel>
								{plural(list.friends.length, "friend")}
							</SectionLabel>
						)}
					</View>
				}
				ListEmptyComponent={NoFriends}
				ListFooterComponent={
					isSplit ? null : <View className="pt-5">{sentItems}</View>
				}
				{...(Platform.OS !== "web" && {
					refreshing: refresh.isPending,
					onRefresh: () => refresh.mutate(),
				})}
			/>
		</SplitLayout>
	);
}
