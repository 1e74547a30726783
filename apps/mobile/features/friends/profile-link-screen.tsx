import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { FriendList } from "@lidlift/core/friends/schemas";
import {
	handle as handleShape,
	type PublicProfile,
} from "@lidlift/core/profile/schemas";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { goBack } from "@lidlift/ui/lib/go-back";
import { Screen } from "@lidlift/ui/screen";
import { PersonMenu } from "@/features/moderation/person-menu";
import {
	getPeopleSearchQuery,
	useFriendList,
} from "@/features/people/friend-queries";
import { useOnline } from "@/lib/library/use-online";
import { openTab } from "@/lib/open-tab";
import { useSession } from "@/lib/session";
import { FriendshipButtons } from "./friendship-buttons";
import { OverlapIllustration } from "./overlap/overlap-illustration";
import { QueryFallback } from "./query-fallback";

function describeFriendship(
	{ id, handle }: PublicProfile,
	{ friends, requests }: FriendList,
	viewerId: string,
): string {
	if (id === viewerId)
		return `This is your link. Whoever opens it can send @${handle} a friend request.`;
	if (friends.some((friend) => friend.id === id))
		return `You and @${handle} are friends.`;
	const request = requests.find(({ person }) => person.id === id);
	if (request?.isMine) return `Your request is waiting for @${handle}.`;
	if (request) return `@${handle} would like to be your friend.`;
	return `Add @${handle} to see which games you both own, and to tag each other in plays.`;
}

/** The target of a shared link, /u/[handle]. */
export function ProfileLinkScreen(): ReactNode {
	const params = useLocalSearchParams<{ handle: string }>();
	const handle = handleShape.safeParse(params.handle).data ?? "";
	const viewerId = useSession().profile.id;
	const isOnline = useOnline();
	const list = useFriendList();
	const search = useQuery(getPeopleSearchQuery(handle));
	const person = search.data?.find((result) => result.handle === handle);

	function renderContent() {
		if (!isOnline || !list.data)
			return <QueryFallback error={list.error} onRetry={list.refetch} />;
		if (!search.data)
			return <QueryFallback error={search.error} onRetry={search.refetch} />;

		if (!person) {
			return (
				<EmptyState
					icon="account-question-outline"
					title="Nobody has this handle"
					message="It may have changed since the link was shared."
				>
					<Button
						label="Find a friend"
						icon="magnify"
						href="/friends"
						follow={openTab}
					/>
				</EmptyState>
			);
		}
		return (
			<EmptyState
				art={<OverlapIllustration />}
				title={person.displayName}
				message={describeFriendship(person, list.data, viewerId)}
			>
				<FriendshipButtons person={person} list={list.data} isMainAction />
			</EmptyState>
		);
	}

	return (
		<Screen
			title="Add friend"
			backTo="/friends"
			width="narrow"
			scroll
			actions={
				person &&
				person.id !== viewerId && (
					<PersonMenu
						person={person}
						subject={{ kind: "profile" }}
						onBlocked={() => goBack("/friends")}
					/>
				)
			}
		>
			{renderContent()}
		</Screen>
	);
}
