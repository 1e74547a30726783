import type { ReactNode } from "react";
import { Badge } from "@lidlift/ui/badge";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { FriendLinkButton } from "@/features/links/friend-link-button";
import { useNotificationItems } from "@/features/notifications/use-notification-items";
import { useFriendList } from "@/features/people/friend-queries";
import { RequestFallback } from "@/lib/request-fallback";
import { PendingSection } from "./tab/pending-section";

/** What's new: the requests that wait for an answer, then overdue loans and notifications. */
export function NotificationsScreen(): ReactNode {
	const { items, newIds, isLoaded, error, refetch } = useNotificationItems();
	const friendList = useFriendList();
	const list = friendList.data;

	function refetchAll() {
		refetch();
		void friendList.refetch();
	}

	function renderFooter() {
		if (!isLoaded || !list)
			return (
				<RequestFallback
					error={error ?? friendList.error}
					onRetry={refetchAll}
				/>
			);
		const hasRequests = [...list.requests, ...list.offers].some(
			({ isMine }) => !isMine,
		);
		if (hasRequests || items.length > 0) return null;
		return (
			<EmptyState
				icon="bell-outline"
				title="Nothing new"
				message="Friend requests, plays you're tagged in, game night invitations and overdue loans show up here."
			>
				<FriendLinkButton
					label="Invite a friend"
					icon="share-variant-outline"
				/>
			</EmptyState>
		);
	}

	return (
		<Screen title="What's new" backTo="/friends" width="narrow">
			<ScreenList
				data={items}
				renderItem={({ item: { id, ...rowProps } }) => (
					<ListRow
						{...rowProps}
						trailing={
							newIds.has(id) ? <Badge label="New" tone="accent" /> : undefined
						}
					/>
				)}
				ListHeaderComponent={
					list && <PendingSection list={list} direction="received" />
				}
				ListFooterComponent={renderFooter()}
			/>
		</Screen>
	);
}
