import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { moderationRoutes } from "@lidlift/core/moderation/routes";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ListRow } from "@lidlift/ui/list-row";
import { Screen } from "@lidlift/ui/screen";
import { ScreenList } from "@lidlift/ui/screen-list";
import { getFirstName } from "@/features/people/first-name";
import { FRIEND_LIST_KEY } from "@/features/people/friend-queries";
import { ProfileAvatar } from "@/features/people/player-avatar";
import { useFriendMutation } from "@/features/people/use-friend-mutation";
import { api } from "@/lib/api";
import { RequestFallback } from "@/lib/request-fallback";

function BlockedPersonRow({ person }: { person: PublicProfile }): ReactNode {
	const unblock = useFriendMutation(async () => {
		const params = { id: person.id };
		await api.call(moderationRoutes.unblockPerson, { params });
		return `Unblocked ${getFirstName(person)}`;
	});
	return (
		<ListRow
			leading={<ProfileAvatar profile={person} />}
			title={person.displayName}
			subtitle={`@${person.handle}`}
			actions={
				<Button
					label="Unblock"
					aria-label={`Unblock: ${person.displayName}`}
					size="small"
					busy={unblock.isPending}
					onPress={() => unblock.mutate()}
				/>
			}
		/>
	);
}

export function BlockedPeopleScreen(): ReactNode {
	const { data, error, refetch } = useQuery({
		// With this prefix, `useFriendMutation` invalidates it.
		queryKey: [...FRIEND_LIST_KEY, "blocked"],
		queryFn: () => api.call(moderationRoutes.listBlockedPeople, {}),
	});
	return (
		<Screen title="Blocked people" backTo="/settings" width="narrow">
			<ScreenList
				data={data?.people}
				renderItem={({ item }) => (
					<BlockedPersonRow key={item.id} person={item} />
				)}
				ListEmptyComponent={
					data ? (
						<EmptyState
							icon="account-cancel-outline"
							title="You haven't blocked anyone"
							message="To block or report someone, open the menu on their profile, request, play or game night."
						/>
					) : (
						<RequestFallback error={error} onRetry={refetch} />
					)
				}
			/>
		</Screen>
	);
}
